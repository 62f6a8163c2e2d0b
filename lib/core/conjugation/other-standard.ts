/** Kinds of verb that standard Hebrew conjugates in two ways. */
import { isGuttural, needsPatah } from "../hebrew/letter";
import { hasWeakLast, isHollow, reclassify } from "./pattern";
import type { ClassWord, Pattern } from "./pattern";
import { takesHataf } from "./rules/gutturals";

/** The verb's second way, if it has one. A cell shows it only where it differs from the first. */
export function otherStandard(pattern: Pattern): Pattern | null {
  const { root, binyan, classes } = pattern;
  const alternative = (removed: ClassWord[], added: ClassWord[]): Pattern =>
    reclassify(pattern, removed, added);
  const toggled = (word: ClassWord): Pattern =>
    classes.has(word) ? alternative([word], []) : alternative([], [word]);

  // מֻפְנָה beside מֻפְנֵית.
  if (binyan === "hufal" && hasWeakLast(pattern)) return toggled("a-feminine");
  // מְיֻעָד beside מְיֹעָד.
  if (binyan === "pual" && root.length === 3 && /^[אהע]$/.test(root[1]?.char ?? ""))
    return toggled("short");
  // טִאְטֵא beside טִאטֵא.
  if (classes.has("silent-alef")) return toggled("silent-alef");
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
