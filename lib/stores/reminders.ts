import { AppState } from "react-native";
import { reminderTimes } from "@/lib/core/scheduling/reminder-times";
import { logError } from "@/lib/device/log";
import {
  askReminderPermission,
  hasReminderPermission,
  REMINDERS_AVAILABLE,
  replaceReminders,
  type ReminderText,
} from "@/lib/device/reminders";
import { i18n } from "@/lib/i18n/i18n";
import { updateSettings, useSettings } from "./settings";
import { knownItems, useStudyList } from "./study-list";
import { showToast } from "./toast";

/** Lets the screen draw first, and gathers the changes of an import into one. */
export const RESCHEDULE_DELAY_MS = 300;

function reminderText(): ReminderText {
  return {
    channel: i18n.t("study:reminders.heading"),
    title: i18n.t("study:reminders.title"),
    body: i18n.t("study:reminders.body"),
  };
}

function reportFailure(error: unknown): void {
  logError("Reminders", error);
  showToast(i18n.t("study:reminders.failed"));
}

/** Turns reminders on only if the phone allows notifications. Never rejects. */
export async function enableReminders(): Promise<"on" | "refused" | "failed"> {
  try {
    if (!(await askReminderPermission(reminderText()))) return "refused";
    updateSettings({ remindersOn: true });
    return "on";
  } catch (error) {
    reportFailure(error);
    return "failed";
  }
}

async function wantedTimes(): Promise<Date[]> {
  if (useSettings.getState().remindersOn && !(await hasReminderPermission())) {
    updateSettings({ remindersOn: false });
    showToast(i18n.t("study:reminders.revoked"));
  }
  const { remindersOn, reminderTime } = useSettings.getState();
  return remindersOn ? reminderTimes(knownItems().values(), reminderTime, new Date()) : [];
}

/** Keeps the phone's reminders in step with the list and the settings, until it is stopped. */
export function keepRemindersScheduled(): () => void {
  if (!REMINDERS_AVAILABLE) return () => undefined;
  let scheduled: string | null = null;
  let queue = Promise.resolve();
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function schedule(): Promise<void> {
    const times = await wantedTimes();
    const text = reminderText();
    const plan = JSON.stringify([times, text]);
    if (plan === scheduled) return;
    scheduled = null;
    await replaceReminders(times, text);
    scheduled = plan;
  }

  function scheduleNow(): void {
    clearTimeout(timer);
    queue = queue.then(schedule).catch(reportFailure);
  }

  function scheduleSoon(): void {
    clearTimeout(timer);
    timer = setTimeout(scheduleNow, RESCHEDULE_DELAY_MS);
  }

  // Timers stop in the background, and the day, time zone or permission may change there.
  const appState = AppState.addEventListener("change", scheduleNow);
  const stops = [useStudyList.subscribe(scheduleSoon), useSettings.subscribe(scheduleSoon)];
  scheduleSoon();
  return () => {
    clearTimeout(timer);
    appState.remove();
    stops.forEach((stop) => stop());
  };
}
