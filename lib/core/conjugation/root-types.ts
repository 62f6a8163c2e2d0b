import { isGuttural } from "../hebrew/letter";
import { ROOT_TYPES } from "./grammar";
import type { RootType } from "./grammar";
import { hasWeakLast, isHeavy, isHollow, startsWithYod } from "./pattern";
import type { Pattern } from "./pattern";
import { swappedTav } from "./rules/first-letter";

function hasGuttural(pattern: Pattern): boolean {
  const { root, binyan, classes } = pattern;
  const sounded = /^[אה]$/.test(root[root.length - 1]?.char ?? "") ? root.slice(0, -1) : root;
  const doubledAt =
    binyan === "nifal"
      ? 0
      : isHeavy(pattern) && root.length === 3 && !classes.has("polel")
        ? 1
        : -1;
  // In piel, pual and hitpael a first guttural always has a full vowel, and changes nothing.
  return sounded.slice(isHeavy(pattern) ? 1 : 0).some(isGuttural) || root[doubledAt]?.char === "ר";
}

/** The kinds of root that show in this verb's table, in the order of `ROOT_TYPES`. */
export function rootTypesOf(pattern: Pattern): RootType[] {
  const { root, binyan, classes } = pattern;
  const letters = root.map(({ char }) => char);
  const [first = "", second, third] = letters;
  const tests: Record<RootType, boolean> = {
    irregular: pattern.exceptions.size > 0 || classes.has("irregular"),
    hollow: isHollow(pattern),
    "lamed-he": hasWeakLast(pattern),
    "pe-yod": startsWithYod(pattern) || classes.has("e-future"),
    "pe-nun": classes.has("drop") && first !== "י",
    doubled: root.length === 3 && second === third && !hasWeakLast(pattern),
    "lamed-alef": letters[letters.length - 1] === "א",
    "pe-alef": first === "א" && binyan === "paal" && !isHollow(pattern),
    swap: binyan === "hitpael" && (swappedTav(first) !== undefined || classes.has("merge")),
    "four-letter": root.length > 3,
    guttural: hasGuttural(pattern),
    regular: false,
  };
  const types = ROOT_TYPES.filter((type) => tests[type]);
  return types.length > 0 ? types : ["regular"];
}
