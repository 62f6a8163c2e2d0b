/** A session as a value: what it asks, and what each answer means for the schedule. */
import { reviewQueue } from "../scheduling/queue";
import { automaticGrade, reschedule } from "../scheduling/reschedule";
import { EXERCISES, type Attempt, type Exercise, type Grade } from "../user-data/attempt";
import type { Direction, Settings } from "../user-data/settings";
import type { StudyItem } from "../user-data/study-item";
import { makeQuestion } from "./question";
import { inRandomOrder } from "./random";
import type { Answer, Material, Outcome, Question } from "./types";

export const SESSION_KINDS = ["review", ...EXERCISES] as const;
export type SessionKind = (typeof SESSION_KINDS)[number];

/** A review takes these in turn. */
const REVIEW_EXERCISES: Record<Direction, readonly Exercise[]> = {
  heRu: ["heRu", "identify", "listen"],
  ruHe: ["ruHe", "write"],
  both: ["heRu", "ruHe", "identify", "write", "listen"],
};

export interface Result {
  question: Question;
  answer: Answer;
  outcome: Outcome;
  attempt: Attempt;
  /** Set on a review item: the verb's schedule before the answer, from which a grade counts. */
  before: StudyItem | null;
}

export interface Session {
  id: string;
  length: number;
  exercises: readonly Exercise[];
  /** The verbs to ask about, the next one first. */
  verbIds: readonly string[];
  /** A verb that was asked about goes to the end of `verbIds`. */
  repeats: boolean;
  /** Null once the session is over. */
  question: Question | null;
  shownAt: Date;
  results: readonly Result[];
}

/** The result of the question on the screen, once it is answered. */
export function currentResult({ question, results }: Session): Result | undefined {
  const last = results[results.length - 1];
  return last?.question === question ? last : undefined;
}

function startingFrom<Item>(items: readonly Item[], turn: number): Item[] {
  const start = turn % items.length;
  return [...items.slice(start), ...items.slice(0, start)];
}

/** Verbs that have left the list, or that cannot be asked about, are dropped. */
export function nextQuestion(session: Session, material: Material, now: Date): Session {
  const { exercises, results, repeats } = session;
  const over = { ...session, question: null };
  if (results.length >= session.length) return over;
  const asked = results.map(({ question }) => question.target);
  const listed = session.verbIds.filter((verbId) => material.items.has(verbId));
  for (const [index, verbId] of listed.entries()) {
    for (const exercise of startingFrom(exercises, results.length)) {
      const question = makeQuestion(material, exercise, verbId, asked);
      if (!question) continue;
      const rest = listed.slice(index + 1);
      const next = { ...session, question, shownAt: now };
      if (repeats) return { ...next, verbIds: [...rest, verbId] };
      const length = Math.min(session.length, results.length + 1 + rest.length);
      return { ...next, verbIds: rest, length };
    }
  }
  return over;
}

/** A review asks once about each verb of the queue. An exercise goes on through the whole list. */
export function planSession(
  id: string,
  kind: SessionKind,
  { sessionSize: length, direction }: Pick<Settings, "sessionSize" | "direction">,
  material: Material,
  now: Date,
): Session {
  const { items, random } = material;
  const queue = reviewQueue(items.values(), now);
  const due = queue.map(({ verbId }) => verbId);
  const plan =
    kind === "review"
      ? {
          // Each review of a verb starts further on, so that short queues meet every exercise too.
          exercises: startingFrom(REVIEW_EXERCISES[direction], queue[0]?.reps ?? 0),
          verbIds: due,
          repeats: false,
        }
      : {
          exercises: [kind],
          verbIds: [...new Set([...due, ...inRandomOrder(items.keys(), random)])],
          repeats: true,
        };
  const session = { id, length, ...plan, question: null, shownAt: now, results: [] };
  return nextQuestion(session, material, now);
}

/** Only the session's first answer on a verb that is in the queue is graded. */
export function makeResult(
  { id, results, shownAt }: Session,
  given: Pick<Result, "question" | "answer" | "outcome">,
  items: Material["items"],
  now: Date,
): Result {
  const { exercise, target } = given.question;
  const verbId = target.verb.id;
  const correct = given.outcome === "correct";
  const isFirst = results.every(({ attempt }) => attempt.verbId !== verbId);
  const queue = isFirst ? reviewQueue(items.values(), now) : [];
  const before = queue.find((item) => item.verbId === verbId) ?? null;
  const attempt: Attempt = {
    id: `${id}-${results.length}`,
    verbId,
    formId: target.formId,
    exercise,
    correct,
    grade: before && automaticGrade(correct),
    at: now.toISOString(),
    ms: Math.max(now.getTime() - shownAt.getTime(), 0),
    sessionId: id,
  };
  return { ...given, attempt, before };
}

export function withGrade(result: Result, grade: Grade): Result {
  return result.before ? { ...result, attempt: { ...result.attempt, grade } } : result;
}

/** The verb's new schedule, or null if the answer leaves it as it is. */
export function itemAfter({ before, attempt }: Result): StudyItem | null {
  return before && attempt.grade && reschedule(before, attempt.grade, new Date(attempt.at));
}

/** False once the verb was removed, added anew or answered elsewhere: a new grade must not undo that. */
export function standsInSchedule(result: Result, items: Material["items"]): boolean {
  const written = itemAfter(result);
  const listed = items.get(result.attempt.verbId);
  return written !== null && listed?.dueAt === written.dueAt && listed.reps === written.reps;
}

export interface Score {
  correct: number;
  total: number;
  rescheduled: number;
}

export function scoreOf({ results }: Session): Score {
  return {
    correct: results.filter(({ attempt }) => attempt.correct).length,
    total: results.length,
    rescheduled: results.filter(({ before }) => before).length,
  };
}
