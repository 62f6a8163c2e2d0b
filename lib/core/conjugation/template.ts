/**
 * The notation of stems and endings. Consonants: `1 2 3` are root letters, `P` is the future's
 * personal prefix, `h l m n t` are themselves and `H` is a silent ה. `|` ends the prefix. After a
 * consonant, `:` doubles it and a vowel may follow:
 *
 *   a patah   A qamats   e segol   E tsere   i hiriq   o holam   u qubuts
 *   I, O, U   hiriq, holam and shuruk with their י or ו
 *   . a sheva that closes a syllable   , a mobile sheva
 *
 * `~` after a vowel lets it fade when the stress moves two syllables away.
 */
import type { Consonant, Letter, Vowel } from "../hebrew/letter";
import type { Role } from "../hebrew/written-word";

// prettier-ignore
const VOWEL_CODES: Record<string, Vowel> = {
  a: "patah", A: "qamats", e: "segol", E: "tsere", i: "hiriq", o: "holam", u: "qubuts",
  I: "hiriq", O: "holam", U: "qubuts", ".": "sheva", ",": "mobileSheva",
};
const VOWEL_LETTERS: Record<string, string> = { I: "י", O: "ו", U: "ו" };
const AFFIX_LETTERS: Record<string, string> = { h: "ה", H: "ה", l: "ל", m: "מ", n: "נ", t: "ת" };
const UNIT = /([123PhHlmnt])(:?)([aAeEiouIOU.,]?)(~?)/g;

export interface TemplateLetter extends Letter {
  fades?: boolean;
}

/** What `1`, `2`, `3` and `P` stand for. Several letters in one place are joined by shevas. */
export type Fillings = Record<string, readonly Consonant[] | undefined>;

export function fillTemplate(template: string, role: Role, fillings: Fillings): TemplateLetter[] {
  const letters: TemplateLetter[] = [];
  for (const [, code = "", doubling, vowelCode = "", fading] of template.matchAll(UNIT)) {
    const consonants = fillings[code] ?? [{ char: AFFIX_LETTERS[code] ?? "" }];
    const radical = /\d/.test(code);
    consonants.forEach((consonant, at) => {
      const isLast = at === consonants.length - 1;
      letters.push({
        char: consonant.char,
        hardness: consonant.hardness,
        role,
        radical,
        vowel: isLast ? (VOWEL_CODES[vowelCode] ?? null) : "sheva",
        doubled: doubling === ":" && consonants.length === 1,
        silent: code === "H",
        fades: isLast && fading === "~",
      });
    });
    const vowelLetter = VOWEL_LETTERS[vowelCode];
    if (vowelLetter) letters.push({ char: vowelLetter, vowel: null, role, silent: true });
  }
  return letters;
}
