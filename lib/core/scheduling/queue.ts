import { endOfDay } from "date-fns/endOfDay";
import { startOfDay } from "date-fns/startOfDay";
import type { StudyItem } from "../user-data/study-item";

const NEW_PER_DAY = 10;

export interface Turn {
  item: StudyItem;
  /** When the item joins the queue, in milliseconds. */
  at: number;
}

/** Each item with its time, earliest first. New verbs beyond today's limit wait for midnight. */
export function turnsOf(items: Iterable<StudyItem>, now: Date): Turn[] {
  const today = startOfDay(now).getTime();
  const tomorrow = endOfDay(now).getTime() + 1;
  const turns = Array.from(items, (item): Turn => ({ item, at: Date.parse(item.dueAt) }));
  const byTime = (a: Turn, b: Turn): number => a.at - b.at;
  const introducedToday = turns.filter(({ item: { introducedAt } }) => {
    const at = introducedAt === undefined ? -Infinity : Date.parse(introducedAt);
    return at >= today && at < tomorrow;
  });
  const fresh = turns.filter(({ item }) => item.state === "new").sort(byTime);
  const allowed = NEW_PER_DAY - introducedToday.length;
  for (const [place, turn] of fresh.entries()) {
    // A verb added under a clock that ran ahead does not wait for that time to come.
    turn.at = place < allowed ? Math.min(turn.at, now.getTime()) : tomorrow;
  }
  return turns.sort(byTime);
}

/** What can be reviewed now: overdue items oldest first, then today's new ones. */
export function reviewQueue(items: Iterable<StudyItem>, now: Date): StudyItem[] {
  const due = turnsOf(items, now)
    .filter(({ at }) => at <= now.getTime())
    .map(({ item }) => item);
  return [
    ...due.filter(({ state }) => state !== "new"),
    ...due.filter(({ state }) => state === "new"),
  ];
}

export interface Workload {
  dueNow: number;
  /** Those due now, and those that will be by midnight. */
  dueToday: number;
  /** The first moment from now on at which the queue has something. Null for an empty list. */
  nextDueAt: Date | null;
}

export function workload(items: Iterable<StudyItem>, now: Date): Workload {
  const turns = turnsOf(items, now);
  const dueBy = (time: number): number => turns.filter(({ at }) => at <= time).length;
  const [first] = turns;
  return {
    dueNow: dueBy(now.getTime()),
    dueToday: dueBy(endOfDay(now).getTime()),
    nextDueAt: first ? new Date(Math.max(first.at, now.getTime())) : null,
  };
}
