import { create } from "zustand";
import { isOutcome, judge } from "@/lib/core/exercises/judge";
import {
  currentResult,
  itemAfter,
  makeResult,
  nextQuestion,
  planSession,
  standsInSchedule,
  withGrade,
} from "@/lib/core/exercises/session";
import type { Result, Session, SessionKind } from "@/lib/core/exercises/session";
import type { Answer, Material, Retry } from "@/lib/core/exercises/types";
import type { Grade } from "@/lib/core/user-data/attempt";
import { dictionary } from "@/lib/device/bundled-dictionary";
import { vibrateForAnswer } from "@/lib/device/haptics";
import { randomId } from "@/lib/device/random-id";
import { recordAttempt } from "@/lib/stores/attempts";
import { hasClip } from "@/lib/stores/audio";
import { useSettings } from "@/lib/stores/settings";
import { knownItems, putStudyItem } from "@/lib/stores/study-list";

interface SessionState {
  session: Session | null;
  /** How the learner likes to answer. These last from question to question. */
  typesWhatIsHeard: boolean;
  usesSystemKeyboard: boolean;
}

export const useSession = create<SessionState>(() => ({
  session: null,
  typesWhatIsHeard: false,
  usesSystemKeyboard: false,
}));

export function studyMaterial(): Material {
  return { dictionary, items: knownItems(), hasClip, random: Math.random };
}

export function startSession(kind: SessionKind): void {
  const settings = useSettings.getState();
  const session = planSession(randomId(), kind, settings, studyMaterial(), new Date());
  useSession.setState({ session });
}

/** Nothing is lost: each answer was saved as it was given. */
export function closeSession(): void {
  useSession.setState({ session: null });
}

function record(session: Session, earlier: readonly Result[], result: Result): void {
  useSession.setState({ session: { ...session, results: [...earlier, result] } });
  recordAttempt(result.attempt);
  const item = itemAfter(result);
  if (item) putStudyItem(item);
}

/** Records the answer, or tells why it has to be given again. A second answer is ignored. */
export function submitAnswer(answer: Answer): Retry | null {
  const { session } = useSession.getState();
  if (!session?.question || currentResult(session)) return null;
  const { question } = session;
  const outcome = judge(dictionary, question, answer);
  if (!isOutcome(outcome)) return outcome;
  const result = makeResult(session, { question, answer, outcome }, knownItems(), new Date());
  record(session, session.results, result);
  vibrateForAnswer(result.attempt.correct);
  return null;
}

export function changeGrade(grade: Grade): void {
  const { session } = useSession.getState();
  const result = session && currentResult(session);
  if (!result || !standsInSchedule(result, knownItems())) return;
  record(session, session.results.slice(0, -1), withGrade(result, grade));
}

export function goToNextQuestion(): void {
  const { session } = useSession.getState();
  if (!session || !currentResult(session)) return;
  useSession.setState({ session: nextQuestion(session, studyMaterial(), new Date()) });
}
