import type { Binyan } from "../conjugation/grammar";
import type { Slot } from "../conjugation/pattern";
import type { Step } from "../conjugation/steps";
import type { LessonId } from "./lesson-id";

/** A word letter by letter, each with its marks, its role and whether it fills a root slot. */
export type MarkedLetters = Step["letters"];

/** One form of the lesson's pattern, on a model root such as ק־ט־ל. */
export interface LessonStep {
  heading: string;
  /** The pointed model word: קָטַל. */
  template: string;
  letters: MarkedLetters;
  transcription: string;
  root: string[];
  explanationRu: string;
}

export interface Lesson {
  id: LessonId;
  /** Null in a lesson on a kind of root. */
  binyan: Binyan | null;
  title: string;
  /** One line for the list. */
  summary: string;
  introduction: string;
  steps: LessonStep[];
  /** What the worked example starts with. */
  example: { verbId: string; slot: Slot };
}
