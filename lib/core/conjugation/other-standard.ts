/** Kinds of verb that standard Hebrew conjugates in two ways. */
import { isGuttural, needsPatah } from "../hebrew/letter";
import type { VariantLabel } from "./grammar";
import { isHollow } from "./pattern";
import type { ClassWord, Pattern } from "./pattern";
import { takesHataf } from "./rules/gutturals";

export interface OtherStandard {
  label: VariantLabel;
  pattern: Pattern;
}

function reclassify(pattern: Pattern, removed: ClassWord[], added: ClassWord[]): Pattern {
  const kept = [...pattern.classes].filter((word) => !removed.includes(word));
  return { ...pattern, classes: new Set([...kept, ...added]) };
}

/** The verb's second way, if it has one. A cell shows it only where it differs from the first. */
export function otherStandard(pattern: Pattern): OtherStandard | null {
  const { root, binyan, classes } = pattern;
  const alternative = (removed: ClassWord[], added: ClassWord[]): OtherStandard => ({
    label: "alternative",
    pattern: reclassify(pattern, removed, added),
  });

  // הֻעֲבַר beside הָעֳבַר.
  if (binyan === "hufal" && root.slice(0, 1).some(isGuttural)) {
    return { label: "spoken", pattern: reclassify(pattern, [], ["u-prefix"]) };
  }
  // הַבְטֵחַ beside הַבְטַח.
  if (binyan === "hifil" && root.slice(-1).some(needsPatah)) return alternative([], ["long-e"]);
  // יִנְטֹשׁ beside יִטֹּשׁ.
  if (classes.has("keep")) return alternative(["drop"], []);
  // יִדְחַף beside יִדְחֹף.
  if (classes.has("o-future") && !isHollow(pattern)) return alternative(["o-future"], []);
  // יַחְזֹר beside יַחֲזֹר.
  if (root[0]?.char === "ח" && (binyan === "paal" || binyan === "nifal")) {
    return alternative(["hataf", "sheva"], [takesHataf(pattern) ? "sheva" : "hataf"]);
  }
  return null;
}
