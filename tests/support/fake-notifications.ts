/** The part of expo-notifications that the app calls. */
import type { DateTriggerInput, NotificationRequestInput } from "expo-notifications";

function defaults() {
  return {
    /** What the user answers, or has set in the phone's settings. */
    permission: "granted" as "granted" | "denied",
    /** The user has switched off the reminders' channel in Android's settings. */
    channelOff: false,
    scheduled: [] as { at: Date; title: string }[],
    /** Makes scheduling fail. */
    broken: false,
    /** A reminder was tapped and the app has not dealt with it. */
    tapped: false,
    listeners: new Set<() => void>(),
  };
}

export const notifications = defaults();

export function resetNotifications() {
  Object.assign(notifications, defaults());
}

export function tapReminder() {
  notifications.tapped = true;
  notifications.listeners.forEach((listener) => listener());
}

const permission = () => Promise.resolve({ status: notifications.permission });

export const fakeNotifications = {
  AndroidImportance: { NONE: 2, DEFAULT: 5 },
  PermissionStatus: { GRANTED: "granted" },
  SchedulableTriggerInputTypes: { DATE: "date" },
  getPermissionsAsync: permission,
  requestPermissionsAsync: permission,
  setNotificationChannelAsync: () => Promise.resolve(null),
  getNotificationChannelAsync: () =>
    Promise.resolve({ importance: notifications.channelOff ? 2 : 5 }),
  cancelAllScheduledNotificationsAsync() {
    notifications.scheduled = [];
    return Promise.resolve();
  },
  scheduleNotificationAsync({ content, trigger }: NotificationRequestInput) {
    if (notifications.broken) return Promise.reject(new Error("Failed to schedule"));
    const at = new Date((trigger as DateTriggerInput).date);
    return Promise.resolve(String(notifications.scheduled.push({ at, title: content.title! })));
  },
  getLastNotificationResponse: () => (notifications.tapped ? {} : null),
  clearLastNotificationResponse() {
    notifications.tapped = false;
  },
  addNotificationResponseReceivedListener(listener: () => void) {
    const { listeners } = notifications;
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};
