import { startOfDay } from "date-fns/startOfDay";
import { subDays } from "date-fns/subDays";
import { EXERCISES, type Attempt, type Exercise } from "../user-data/attempt";

const CHART_DAYS = 30;

/** In a backup whose attempts name no session, a pause this long starts a new one. */
const SESSION_GAP_MS = 30 * 60 * 1000;

export interface Count {
  attempts: number;
  correct: number;
}

export interface VerbCount extends Count {
  /** In milliseconds. */
  lastSeen: number | null;
}

export interface ExerciseCount extends Count {
  sessions: number;
}

export interface DayCount extends Count {
  day: Date;
}

interface ExerciseTally {
  total: Count;
  sessionIds: Set<string>;
  /** The session of the last attempt that named none. */
  unnamed: { id: string; at: number } | null;
  /** By local midnight, in milliseconds. */
  days: Map<number, Count>;
}

const NONE: Count = { attempts: 0, correct: 0 };

function sum(a: Count, b: Count): Count {
  return { attempts: a.attempts + b.attempts, correct: a.correct + b.correct };
}

/** A whole percentage, or null with no attempts. */
export function accuracyOf({ attempts, correct }: Count): number | null {
  return attempts === 0 ? null : Math.round((100 * correct) / attempts);
}

function sessionOf(tally: ExerciseTally, { id, sessionId }: Attempt, at: number): string {
  if (sessionId !== undefined) return sessionId;
  const last = tally.unnamed;
  tally.unnamed = { id: last && Math.abs(at - last.at) < SESSION_GAP_MS ? last.id : id, at };
  return tally.unnamed.id;
}

/** Running totals, so that the history is read once and need not stay in memory. */
export class Tally {
  private readonly verbs = new Map<string, VerbCount>();
  private readonly exercises = Object.fromEntries(
    EXERCISES.map((exercise): [Exercise, ExerciseTally] => [
      exercise,
      { total: NONE, sessionIds: new Set(), unnamed: null, days: new Map() },
    ]),
  ) as Record<Exercise, ExerciseTally>;
  private readonly chartStart: number;

  /** It counts by day only what a chart could show from `now` on. */
  constructor(now: Date) {
    this.chartStart = startOfDay(subDays(now, CHART_DAYS)).getTime();
  }

  add(attempt: Attempt): void {
    const at = Date.parse(attempt.at);
    const one: Count = { attempts: 1, correct: attempt.correct ? 1 : 0 };
    const verb = this.ofVerb(attempt.verbId);
    const lastSeen = Math.max(verb.lastSeen ?? at, at);
    this.verbs.set(attempt.verbId, { ...sum(verb, one), lastSeen });

    const tally = this.exercises[attempt.exercise];
    tally.total = sum(tally.total, one);
    tally.sessionIds.add(sessionOf(tally, attempt, at));
    if (at < this.chartStart) return;
    const day = startOfDay(at).getTime();
    tally.days.set(day, sum(tally.days.get(day) ?? NONE, one));
  }

  ofVerb(verbId: string): VerbCount {
    return this.verbs.get(verbId) ?? { ...NONE, lastSeen: null };
  }

  /** A review is a session of each exercise that it used. */
  ofExercise(exercise: Exercise): ExerciseCount {
    const { total, sessionIds } = this.exercises[exercise];
    return { ...total, sessions: sessionIds.size };
  }

  /** Local calendar days, today last. */
  byDay(exercises: readonly Exercise[], now: Date): DayCount[] {
    return Array.from({ length: CHART_DAYS }, (_, index) => {
      const day = startOfDay(subDays(now, CHART_DAYS - 1 - index));
      const counts = exercises.map((name) => this.exercises[name].days.get(day.getTime()) ?? NONE);
      return { day, ...counts.reduce(sum, NONE) };
    });
  }
}
