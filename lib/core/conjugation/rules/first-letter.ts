/** Roots whose first letter is weak, and what hitpael's ת does beside it. */
import type { Draft } from "../draft";
import { hasWeakLast, startsWithYod } from "../pattern";
import { hasInfinitiveInT, paalVowel } from "../stems";

/** Whether the first root letter closes the prefix's syllable, the place where it is weak. */
function closesPrefix(draft: Draft): boolean {
  return draft.first.vowel === "sheva" && draft.before(draft.first) !== undefined;
}

function takesA(draft: Draft): boolean {
  return paalVowel(draft.pattern, draft.form) === "a";
}

/** יֵשֵׁב, שֵׁב, לָשֶׁבֶת; סַע, לָקַחַת. */
export function firstLetterDrops(draft: Draft): void {
  const { form, first } = draft;
  if (draft.binyan !== "paal") return;
  const prefix = draft.before(first);
  if (form === "future" && draft.has("e-future") && prefix) {
    prefix.vowel = "tsere";
    draft.remove(first);
  } else if (form === "imperative") {
    const likeFuture = draft.has("drop") && takesA(draft) && !draft.has("keep");
    if (draft.has("e-future") || likeFuture) draft.remove(first);
  } else if (form === "infinitive" && hasInfinitiveInT(draft.pattern)) {
    draft.remove(first);
  }
}

/** לִנְסֹעַ, לִנְטוֹת and לִיצֹר keep the letter that their future loses. */
function infinitiveKeepsFirst(draft: Draft): boolean {
  if (draft.binyan !== "paal" || draft.form !== "infinitive") return false;
  return (
    draft.has("keep") || draft.first.char === "י" || takesA(draft) || hasWeakLast(draft.pattern)
  );
}

/** יִפֹּל, הִגִּיד, הִצִּיג: the first letter merges into the second, which is doubled. */
export function firstLetterMerges(draft: Draft): void {
  if (!draft.has("drop") || !closesPrefix(draft) || infinitiveKeepsFirst(draft)) return;
  const prefix = draft.before(draft.first);
  if (prefix && draft.binyan === "hifil") prefix.fullYod = false;
  draft.remove(draft.first);
  draft.theme.doubled = true;
}

function keepsYod(draft: Draft): boolean {
  return draft.binyan === "paal" || draft.has("ei");
}

/** יִישַׁן, הֵיטִיב. */
export function yodIsSilent(draft: Draft): void {
  const prefix = draft.before(draft.first);
  if (!prefix || !startsWithYod(draft.pattern) || !keepsYod(draft) || !closesPrefix(draft)) return;
  prefix.vowel = draft.has("ei") ? "tsere" : "hiriq";
  Object.assign(draft.first, { vowel: null, silent: true });
}

/** הוֹרִיד, הוּרַד, נוֹלַד, יִוָּלֵד. */
export function yodToVav(draft: Draft): void {
  const { first } = draft;
  const prefix = draft.before(first);
  if (!prefix || !startsWithYod(draft.pattern) || keepsYod(draft)) return;
  if (first.vowel === "sheva") {
    prefix.vowel = draft.binyan === "hufal" ? "qubuts" : "holam";
    Object.assign(first, { char: "ו", vowel: null, silent: true });
  } else {
    prefix.vowel = "hiriq";
    if (!draft.has("strong")) first.char = "ו";
  }
}

/** יֹאכַל; אֹכַל has one א. */
export function firstAlefIsSilent(draft: Draft): void {
  const { first } = draft;
  const prefix = draft.before(first);
  if (!prefix || draft.binyan !== "paal" || !draft.has("o-prefix") || draft.form !== "future")
    return;
  prefix.vowel = "holam";
  if (prefix.char === "א") draft.remove(first);
  else Object.assign(first, { vowel: null, silent: true });
}

const SWAPPED_TAV: Record<string, string> = { ס: "ת", ש: "ת", צ: "ט", ז: "ד" };

/** The letter that hitpael's ת becomes when it swaps places with this one, if it does. */
export function swappedTav(char: string): string | undefined {
  return SWAPPED_TAV[char.charAt(0)];
}

/** הִשְׁתַּמֵּשׁ, הִצְטַלֵּם, הִזְדַּקֵּן. */
export function tavSwaps(draft: Draft): void {
  const { first } = draft;
  const tav = draft.before(first);
  const char = swappedTav(first.char);
  if (draft.binyan !== "hitpael" || !tav || !char) return;
  draft.remove(tav);
  draft.insertAfter(first, { char, vowel: first.vowel, role: "infix" });
  first.vowel = "sheva";
}

/** הִטַּהֵר, הִדַּרְדֵּר. */
export function tavMerges(draft: Draft): void {
  const tav = draft.before(draft.first);
  if (!tav || !draft.has("merge")) return;
  draft.remove(tav);
  draft.first.doubled = true;
}
