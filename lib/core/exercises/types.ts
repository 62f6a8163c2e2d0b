import type { Binyan, Cell } from "../conjugation/grammar";
import type { Dictionary } from "../dictionary/dictionary";
import type { Verb } from "../dictionary/types";
import type { WrittenWord } from "../hebrew/written-word";
import type { StudyItem } from "../user-data/study-item";
import type { Random } from "./random";

/** What questions are made from. */
export interface Material {
  dictionary: Dictionary;
  /** The study list, by verb id. */
  items: ReadonlyMap<string, StudyItem>;
  hasClip: (audioKey: string) => boolean;
  random: Random;
}

/** A word that can be asked about or offered. */
export interface Target {
  verb: Verb;
  /** Null for the infinitive, as is `formId`. */
  cell: Cell | null;
  formId: string | null;
  word: WrittenWord;
}

export type ChoiceExercise = "heRu" | "ruHe" | "listen";

export type Question =
  /** `options` holds `target` itself. */
  | { exercise: ChoiceExercise; target: Target; options: Target[] }
  | { exercise: "write" | "identify"; target: Target };

export type Answer =
  | { kind: "option"; option: Target }
  | { kind: "typed"; text: string }
  | { kind: "analysis"; cell: Cell; binyan: Binyan };

/** These end a question. `finalLetter` is wrong too, but only in the shape of a letter. */
export type Outcome = "correct" | "wrong" | "finalLetter";

/** These leave it open, with no penalty. */
export type Retry = "empty" | "notHebrew" | "otherVerb";

export type Verdict = Outcome | Retry;
