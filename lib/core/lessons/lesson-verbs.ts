/** Which verbs and forms a lesson's worked example can show. */
import { hasForm, headwordSlot } from "../conjugation/conjugate";
import type { RuleName } from "../conjugation/derive";
import { CELL_FEATURES, CELLS } from "../conjugation/grammar";
import type { Cell, Tense } from "../conjugation/grammar";
import { parsePattern } from "../conjugation/pattern";
import type { Slot } from "../conjugation/pattern";
import { buildSteps } from "../conjugation/steps";
import type { VerbCriteria } from "../dictionary/dictionary";
import type { Verb } from "../dictionary/types";
import { isRootLesson } from "./lesson-id";
import type { LessonId, RootLessonId } from "./lesson-id";
import type { Lesson } from "./types";

export const SLOTS: readonly Slot[] = ["infinitive", ...CELLS];

/** The rules that each kind of root is about. */
const TAUGHT_RULES: Record<RootLessonId, readonly RuleName[]> = {
  guttural: ["no-doubling", "first-guttural", "last-guttural", "sheva-to-hataf"],
  "pe-nun": ["first-letter-merges", "first-letter-drops"],
  "pe-yod": ["first-letter-merges", "first-letter-drops", "yod-is-silent", "yod-to-vav"],
  "pe-alef": ["first-alef-is-silent", "first-guttural"],
  hollow: ["hollow-stem", "polel-stem"],
  "lamed-he": ["he-is-silent", "he-to-ot", "he-to-yod", "he-to-tav", "he-drops"],
  "lamed-alef": ["last-alef-is-silent"],
  doubled: ["contracted-stem", "polel-stem"],
  "four-letter": ["long-stem", "polel-stem"],
  swap: ["tav-swaps", "tav-merges"],
};

/** Between them these forms show what any kind of root does. */
const TELLING_SLOTS: readonly Slot[] = ["past.3ms", "future.3ms", "past.3fs", "present.fs"];

export function verbCriteria(id: LessonId): VerbCriteria {
  return isRootLesson(id) ? { rootType: id } : { binyan: id };
}

export function acceptsVerb(id: LessonId, verb: Pick<Verb, "binyan" | "rootTypes">): boolean {
  return isRootLesson(id) ? verb.rootTypes.includes(id) : verb.binyan === id;
}

export function tenseOf(slot: Slot): Tense | "infinitive" {
  return slot === "infinitive" ? slot : CELL_FEATURES[slot].tense;
}

/** The forms that the verb has, in the order of its card. */
export function slotsOf(verb: Pick<Verb, "pattern">): Slot[] {
  const pattern = parsePattern(verb.pattern);
  return SLOTS.filter((slot) => hasForm(pattern, tenseOf(slot)));
}

/** The form to show first: the lesson's own, unless another shows its point and that one does not. */
export function openingSlot({ id, example }: Lesson, verb: Pick<Verb, "pattern">): Slot {
  const pattern = parsePattern(verb.pattern);
  const available = slotsOf(verb);
  const candidates = [example.slot, ...TELLING_SLOTS].filter((slot) => available.includes(slot));
  const telling = candidates.find((slot) =>
    buildSteps(pattern, slot).some(({ rule }) =>
      isRootLesson(id) ? TAUGHT_RULES[id].includes(rule) : rule !== "exception",
    ),
  );
  return telling ?? candidates[0] ?? headwordSlot(pattern);
}

/** The same person in another tense, or the nearest that the tense has. */
export function withTense(slot: Slot, tense: Tense | "infinitive"): Slot {
  if (tense === "infinitive") return tense;
  const from = CELL_FEATURES[slot === "infinitive" ? "past.3ms" : slot];
  const likeness = (cell: Cell): number => {
    const { number, person, gender } = CELL_FEATURES[cell];
    return (
      4 * Number(number === from.number) +
      2 * Number(person === from.person) +
      Number(gender === from.gender)
    );
  };
  return CELLS.filter((cell) => tenseOf(cell) === tense).reduce((best, cell) =>
    likeness(cell) > likeness(best) ? cell : best,
  );
}
