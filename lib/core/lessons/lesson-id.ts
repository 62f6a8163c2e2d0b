/** Which lessons there are, and which of them explain a verb. */
import { BINYANIM } from "../conjugation/grammar";
import type { RootType } from "../conjugation/grammar";
import { parsePattern } from "../conjugation/pattern";
import type { Verb } from "../dictionary/types";
import { isGuttural } from "../hebrew/letter";

// prettier-ignore
const ROOT_LESSON_IDS = [
  "guttural", "pe-nun", "pe-yod", "pe-alef", "hollow",
  "lamed-he", "lamed-alef", "doubled", "four-letter", "swap",
] as const satisfies readonly RootType[];
export type RootLessonId = (typeof ROOT_LESSON_IDS)[number];

/** In the order of the Education list. */
export const LESSON_IDS = [...BINYANIM, ...ROOT_LESSON_IDS] as const;
export type LessonId = (typeof LESSON_IDS)[number];

export function isRootLesson(id: string): id is RootLessonId {
  return ROOT_LESSON_IDS.some((rootLesson) => rootLesson === id);
}

/** מָדַד is doubled and הִבְהִיר has a guttural, yet both follow their binyan's plain pattern. */
function shapesTable(type: RootLessonId, verb: Pick<Verb, "pattern">): boolean {
  const { root, binyan, classes } = parsePattern(verb.pattern);
  if (type === "doubled") return classes.has("contracted") || classes.has("polel");
  if (type === "guttural" && binyan === "hifil") {
    return root.some((letter, at) => at !== 1 && isGuttural(letter));
  }
  return true;
}

/** The lesson on the kind of root that changes the verb's table most, or else on its binyan. */
export function lessonIdFor(verb: Pick<Verb, "binyan" | "rootTypes" | "pattern">): LessonId {
  return verb.rootTypes.filter(isRootLesson).find((type) => shapesTable(type, verb)) ?? verb.binyan;
}
