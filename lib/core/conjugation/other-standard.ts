/** Kinds of verb that standard Hebrew conjugates in two ways. */
import { isGuttural, needsPatah } from "../hebrew/letter";
import { isHollow } from "./pattern";
import type { ClassWord, Pattern } from "./pattern";
import { takesHataf } from "./rules/gutturals";

/** The verb's second way, if it has one. A cell shows it only where it differs from the first. */
export function otherStandard(pattern: Pattern): Pattern | null {
  const { root, binyan, classes } = pattern;
  const alternative = (removed: ClassWord[], added: ClassWord[]): Pattern => ({
    ...pattern,
    classes: new Set([...[...classes].filter((word) => !removed.includes(word)), ...added]),
  });

  // הָעֳבַר beside הֻעֲבַר.
  if (binyan === "hufal" && root.slice(0, 1).some(isGuttural)) return alternative([], ["o-prefix"]);
  // הַבְטֵחַ beside הַבְטַח.
  if (binyan === "hifil" && root.slice(-1).some(needsPatah)) return alternative([], ["long-e"]);
  // יִנְטֹשׁ beside יִטֹּשׁ.
  if (classes.has("keep")) return alternative(["drop"], []);
  // יִדְחַף beside יִדְחֹף.
  if (classes.has("o-future") && !isHollow(pattern)) return alternative(["o-future"], []);
  // שִׁעְמֵם beside שִׁעֲמֵם.
  if (root.length > 3 && classes.has("hataf") && !classes.has("irregular"))
    return alternative(["hataf"], []);
  // יַחְזֹר beside יַחֲזֹר.
  if (root[0]?.char === "ח" && (binyan === "paal" || binyan === "nifal")) {
    return alternative(["hataf", "sheva"], [takesHataf(pattern) ? "sheva" : "hataf"]);
  }
  return null;
}
