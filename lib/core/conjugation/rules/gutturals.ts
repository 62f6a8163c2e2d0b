/** א, ה, ח and ע take neither doubling nor a mobile sheva, and ר takes no doubling. */
import { isGuttural } from "../../hebrew/letter";
import type { Letter, Vowel } from "../../hebrew/letter";
import type { Draft } from "../draft";
import { hasWeakLast } from "../pattern";
import type { Pattern } from "../pattern";
import { paalVowel } from "../stems";

const LENGTHENED: Partial<Record<Vowel, Vowel>> = {
  hiriq: "tsere",
  segol: "tsere",
  patah: "qamats",
  qubuts: "holam",
};

const HATAFS: Partial<Record<Vowel, Vowel>> = {
  patah: "hatafPatah",
  segol: "hatafSegol",
  qamatsQatan: "hatafQamats",
};

function lengthensVowel(draft: Draft, letter: Letter): boolean {
  if (letter.char === "ר" || letter === draft.first) return true;
  if (draft.has("short")) return false;
  return letter.char === "א" || (draft.binyan === "pual" && letter.char !== "ח");
}

/** בֵּרֵךְ, מְבָרֵךְ, יֵעָלֵם; שִׂחֵק keeps its short vowel. */
export function noDoubling(draft: Draft): void {
  for (const letter of draft.letters) {
    if (!letter.doubled || !(letter.char === "ר" || isGuttural(letter))) continue;
    letter.doubled = false;
    const previous = draft.before(letter);
    const longer = previous?.vowel && LENGTHENED[previous.vowel];
    if (!previous || !longer || !lengthensVowel(draft, letter)) continue;
    previous.vowel = longer;
    previous.fullYod = longer === "tsere";
  }
}

function prefixVowel(draft: Draft): Vowel {
  const { first, form, pattern } = draft;
  switch (draft.binyan) {
    case "paal": {
      if (first.char === "א") return "segol";
      if (form === "infinitive") return "patah";
      const takesE =
        draft.subject === "1s" || draft.has("e-prefix") || paalVowel(pattern, form) === "a";
      return takesE ? "segol" : "patah";
    }
    case "nifal":
      return first.char === "ע" && hasWeakLast(pattern) ? "patah" : "segol";
    case "hifil":
      return form === "past" ? "segol" : "patah";
    default:
      return takesHataf(pattern) && draft.has("o-prefix") ? "qamatsQatan" : "qubuts";
  }
}

/** Whether a first guttural takes a hataf, not a plain sheva, after a prefix. */
export function takesHataf({ root, classes }: Pattern): boolean {
  return classes.has("hataf") || (root[0]?.char !== "ח" && !classes.has("sheva"));
}

/** יַעֲמֹד, יַחְשֹׁב, נֶעֱלַם, הֶחְלִיט; before another sheva the hataf is a full vowel: יַעַמְדוּ. */
export function firstGuttural(draft: Draft): void {
  const { first } = draft;
  const prefix = draft.before(first);
  if (!prefix || !isGuttural(first) || first.vowel !== "sheva" || draft.has("i-prefix")) return;
  const vowel = prefixVowel(draft);
  prefix.vowel = vowel;
  if (!takesHataf(draft.pattern)) return;
  const echo = vowel === "qubuts" ? "patah" : vowel;
  first.vowel = draft.after(first)?.vowel === "mobileSheva" ? echo : (HATAFS[echo] ?? null);
  first.fullYod = false;
}

/** A guttural inside a long root, where the lexicon asks for it: הִשְׁתַּחֲוָה, הִשְׁתַּחַוְתָה, טִאטֵא. */
export function middleGuttural(draft: Draft): void {
  const middle = draft.before(draft.theme);
  if (draft.stemKind !== "long-stem" || !middle) return;
  if (draft.has("silent-alef")) Object.assign(middle, { vowel: null, silent: true });
  if (draft.has("hataf"))
    middle.vowel = draft.theme.vowel === "mobileSheva" ? "patah" : "hatafPatah";
}

/** שׁוֹאֲלִים, עֲמֹד, אֱכֹל, אֲדַבֵּר. */
export function shevaToHataf(draft: Draft): void {
  for (const letter of draft.letters) {
    if (letter.vowel !== "mobileSheva" || !isGuttural(letter)) continue;
    const takesE = letter.char === "א" && letter === draft.first && draft.form === "imperative";
    letter.vowel = takesE ? "hatafSegol" : "hatafPatah";
  }
}
