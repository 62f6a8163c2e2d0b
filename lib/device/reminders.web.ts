/** A web page cannot schedule a notification. */
export const REMINDERS_AVAILABLE = false;

export function hasReminderPermission(): Promise<boolean> {
  return Promise.resolve(false);
}

export const askReminderPermission = hasReminderPermission;

export function replaceReminders(): Promise<void> {
  return Promise.resolve();
}

export function onReminderTap(): () => void {
  return () => undefined;
}
