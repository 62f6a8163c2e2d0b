import { addDays } from "date-fns/addDays";
import { set } from "date-fns/set";
import type { StudyItem } from "../user-data/study-item";
import { workload } from "./queue";

/** iOS keeps at most 64 scheduled notifications. */
const REMINDER_DAYS = 30;

/** `time`, which is "HH:mm", on the given day. */
export function atTime(day: Date, time: string): Date {
  const [hours, minutes] = time.split(":").map(Number);
  return set(day, { hours, minutes, seconds: 0, milliseconds: 0 });
}

/**
 * `time` on each of the next days on which something will be due by then, if the app is not opened
 * again. What is due stays due, so these days follow one another.
 */
export function reminderTimes(items: Iterable<StudyItem>, time: string, now: Date): Date[] {
  const { nextDueAt } = workload(items, now);
  if (!nextDueAt) return [];
  const sameDay = atTime(nextDueAt, time);
  const firstDay = sameDay >= nextDueAt && sameDay > now ? 0 : 1;
  return Array.from({ length: REMINDER_DAYS }, (_, day) =>
    atTime(addDays(nextDueAt, firstDay + day), time),
  );
}
