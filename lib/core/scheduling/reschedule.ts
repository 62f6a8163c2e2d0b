/** The SM-2 variant: what one graded answer does to a study item. */
import { addDays } from "date-fns/addDays";
import { addMinutes } from "date-fns/addMinutes";
import { minutesInDay } from "date-fns/constants";
import { setHours } from "date-fns/setHours";
import { startOfDay } from "date-fns/startOfDay";
import type { Grade } from "../user-data/attempt";
import { EASE, MAX_INTERVAL_DAYS } from "../user-data/study-item";
import type { StudyItem, StudyState } from "../user-data/study-item";

const STEP_DAYS = 10 / minutesInDay;
const FIRST_INTERVAL_DAYS = { good: 1, easy: 4 } as const;
const HARD_FACTOR = 1.2;
const EASY_BONUS = 1.3;
const EASE_CHANGE: Record<Grade, number> = { again: -0.2, hard: -0.15, good: 0, easy: 0.15 };
const DUE_HOUR = 4;

export function automaticGrade(correct: boolean): Grade {
  return correct ? "good" : "again";
}

function nextState(state: StudyState, grade: Grade): StudyState {
  if (grade === "good" || grade === "easy") return "review";
  if (state === "new") return "learning";
  return grade === "again" && state === "review" ? "relearning" : state;
}

function nextInterval({ state, intervalDays, ease }: StudyItem, grade: Grade): number {
  // A backup may hold an interval of 0, which no factor would grow.
  const interval = Math.max(intervalDays, state === "review" ? 1 : STEP_DAYS);
  if (grade === "again") return STEP_DAYS;
  if (grade === "hard") return state === "new" ? STEP_DAYS : interval * HARD_FACTOR;
  if (state !== "review") return FIRST_INTERVAL_DAYS[grade];
  return interval * ease * (grade === "easy" ? EASY_BONUS : 1);
}

function nextEase(ease: number, grade: Grade): number {
  const rounded = Math.round((ease + EASE_CHANGE[grade]) * 1e6) / 1e6;
  return Math.min(Math.max(rounded, EASE.min), EASE.max);
}

/** Days are calendar days, so a verb answered late at night is due the next morning. */
function dueAfter(intervalDays: number, now: Date): Date {
  if (intervalDays < 1) return addMinutes(now, Math.round(intervalDays * minutesInDay));
  return setHours(startOfDay(addDays(now, Math.round(intervalDays))), DUE_HOUR);
}

export function reschedule(item: StudyItem, grade: Grade, now: Date): StudyItem {
  const intervalDays = Math.min(nextInterval(item, grade), MAX_INTERVAL_DAYS);
  return {
    ...item,
    ...(item.state === "new" && { introducedAt: now.toISOString() }),
    state: nextState(item.state, grade),
    ease: nextEase(item.ease, grade),
    intervalDays,
    dueAt: dueAfter(intervalDays, now).toISOString(),
    lapses: item.lapses + (grade === "again" ? 1 : 0),
    reps: item.reps + 1,
  };
}
