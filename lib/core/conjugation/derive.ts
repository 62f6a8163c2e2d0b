/** Builds one form, rule by rule, and can tell which rules changed it. */
import type { Letter } from "../hebrew/letter";
import { Draft } from "./draft";
import type { Target } from "./endings";
import type { Pattern } from "./pattern";
import * as first from "./rules/first-letter";
import * as gutturals from "./rules/gutturals";
import * as last from "./rules/last-letter";
import * as vowels from "./rules/stem-vowels";
import type { StemKind } from "./stems";

/** In the order in which they apply. A rule that does not fit the form leaves it alone. */
const RULES = [
  ["prefix", (draft: Draft): void => draft.attachPrefix()],
  ["ending", (draft: Draft): void => draft.attachEnding()],
  ["linking-o", vowels.linkingO],
  ["vowel-to-a", vowels.vowelToA],
  ["vowel-shortens", vowels.vowelShortens],
  ["vowel-to-e", vowels.vowelToE],
  ["vowel-drops", vowels.vowelDrops],
  ["doubling-returns", vowels.doublingReturns],
  ["he-is-silent", last.heIsSilent],
  ["he-to-ot", last.heToOt],
  ["he-to-yod", last.heToYod],
  ["he-to-tav", last.heToTav],
  ["he-drops", last.heDrops],
  ["last-alef-is-silent", last.lastAlefIsSilent],
  ["last-guttural", last.lastGuttural],
  ["last-letter-merges", last.lastLetterMerges],
  ["first-vowel-fades", vowels.firstVowelFades],
  ["first-letter-drops", first.firstLetterDrops],
  ["first-letter-merges", first.firstLetterMerges],
  ["yod-is-silent", first.yodIsSilent],
  ["yod-to-vav", first.yodToVav],
  ["first-alef-is-silent", first.firstAlefIsSilent],
  ["tav-swaps", first.tavSwaps],
  ["tav-merges", first.tavMerges],
  ["no-doubling", gutturals.noDoubling],
  ["first-guttural", gutturals.firstGuttural],
  ["middle-guttural", gutturals.middleGuttural],
  ["two-shevas", vowels.twoShevas],
  ["sheva-to-hataf", gutturals.shevaToHataf],
] as const;

/** A kind of stem starts every derivation. `exception` ends one whose form the lexicon lists. */
export type RuleName = StemKind | (typeof RULES)[number][0] | "exception";

export type Observer = (rule: RuleName, letters: readonly Letter[]) => void;

export function derive(pattern: Pattern, target: Target, observe?: Observer): Letter[] {
  const draft = new Draft(pattern, target);
  observe?.(draft.stemKind, draft.letters);
  for (const [name, apply] of RULES) {
    apply(draft);
    observe?.(name, draft.letters);
  }
  return draft.letters;
}
