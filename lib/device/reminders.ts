/** Local notifications. The app schedules none but reminders. */
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

const CHANNEL_ID = "reminders";

export const REMINDERS_AVAILABLE = true;

export interface ReminderText {
  /** What Android's settings call these notifications. */
  channel: string;
  title: string;
  body: string;
}

async function nameChannel(name: string): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

/** Android lets the user switch off one channel, and leave the app's permission as it is. */
async function isChannelOff(): Promise<boolean> {
  if (Platform.OS !== "android") return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

/** On Android, `granted` stays true after notifications are switched off; `status` does not. */
async function allows({ status }: Notifications.NotificationPermissionsStatus): Promise<boolean> {
  return status === Notifications.PermissionStatus.GRANTED && !(await isChannelOff());
}

export async function hasReminderPermission(): Promise<boolean> {
  return allows(await Notifications.getPermissionsAsync());
}

export async function askReminderPermission({ channel }: ReminderText): Promise<boolean> {
  // Android shows its prompt only once the app has a channel.
  await nameChannel(channel);
  return allows(await Notifications.requestPermissionsAsync());
}

export async function replaceReminders(times: readonly Date[], text: ReminderText): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  if (times.length > 0) await nameChannel(text.channel);
  for (const date of times) {
    await Notifications.scheduleNotificationAsync({
      content: { title: text.title, body: text.body, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date,
        channelId: CHANNEL_ID,
      },
    });
  }
}

/** Also calls back for the tap that started the app. Returns a function that stops listening. */
export function onReminderTap(listener: () => void): () => void {
  function handle(): void {
    Notifications.clearLastNotificationResponse();
    listener();
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(handle);
  if (Notifications.getLastNotificationResponse()) handle();
  return () => subscription.remove();
}
