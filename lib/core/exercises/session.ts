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

export function nextQuestion(session: Session, material: Material, now: Date): Session {
  const { exercises, verbIds, results } = session;
  const over = { ...session, question: null };
  if (results.length >= session.length) return over;
  const asked = results.map(({ question }) => question.target);
  const turn = results.length % exercises.length;
  for (const [index, verbId] of verbIds.entries()) {
    for (const exercise of [...exercises.slice(turn), ...exercises.slice(0, turn)]) {
      const question = makeQuestion(material, exercise, verbId, asked);
      if (!question) continue;
      // Verbs that could not be asked about are dropped, and this one goes to the end.
      return { ...session, question, shownAt: now, verbIds: [...verbIds.slice(index + 1), verbId] };
    }
  }
  return over;
}

/** A review asks once about each verb of the queue. An exercise goes on through the whole list. */
export function planSession(
  id: string,
  kind: SessionKind,
  { sessionSize, direction }: Pick<Settings, "sessionSize" | "direction">,
  material: Material,
  now: Date,
): Session {
  const { items, random } = material;
  const due = reviewQueue(items.values(), now).map(({ verbId }) => verbId);
  const plan =
    kind === "review"
      ? {
          length: Math.min(sessionSize, due.length),
          exercises: REVIEW_EXERCISES[direction],
          verbIds: due,
        }
      : {
          length: sessionSize,
          exercises: [kind],
          verbIds: [...new Set([...due, ...inRandomOrder(items.keys(), random)])],
        };
  return nextQuestion({ id, ...plan, question: null, shownAt: now, results: [] }, material, now);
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
