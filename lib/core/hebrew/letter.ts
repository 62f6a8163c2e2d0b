import type { Role } from "./written-word";

/**
 * `sheva` closes a syllable. `mobileSheva` is what remains of a vowel: it is written the same way,
 * but leaves the next letter soft and may be heard. `furtive` is the patah of שׁוֹמֵעַ.
 */
export const VOWEL_MARKS = {
  patah: "\u05B7",
  qamats: "\u05B8",
  segol: "\u05B6",
  tsere: "\u05B5",
  hiriq: "\u05B4",
  holam: "\u05B9",
  qubuts: "\u05BB",
  sheva: "\u05B0",
  hatafPatah: "\u05B2",
  hatafSegol: "\u05B1",
  hatafQamats: "\u05B3",
  qamatsQatan: "\u05B8",
  mobileSheva: "\u05B0",
  furtive: "\u05B7",
} as const;
export type Vowel = keyof typeof VOWEL_MARKS;

export const DAGESH = "\u05BC";
export const RAFE = "\u05BF";
export const SHIN_DOT = "\u05C1";
export const SIN_DOT = "\u05C2";
export const GERESH = "\u05F3";
/** A ה that is a consonant even at the end of a word. */
export const SOUNDED_HE = `ה${DAGESH}`;

export interface Consonant {
  /** A letter in its non-final shape, with sin's dot, a geresh or the dot of `SOUNDED_HE`. */
  char: string;
  /** Fixes the sound of ב, כ or פ, which otherwise follows from the letter before. */
  hardness?: "hard" | "soft";
}

/** A vowel always belongs to the consonant that it follows, even where it is written on a ו. */
export interface Letter extends Consonant {
  vowel: Vowel | null;
  role: Role;
  /** A root letter, or the ו or י that stands for one. */
  radical?: boolean;
  doubled?: boolean;
  /** Written but not a consonant: the ו of וֹ, the א of מָצָא. */
  silent?: boolean;
  stressed?: boolean;
  /** Overrides whether full spelling writes this letter's vowel with a י. */
  fullYod?: boolean;
}

const FINAL_SHAPES: Record<string, string> = { כ: "ך", מ: "ם", נ: "ן", פ: "ף", צ: "ץ" };
const MEDIAL_SHAPES: Record<string, string> = { ך: "כ", ם: "מ", ן: "נ", ף: "פ", ץ: "צ" };

/** The shape that a letter has at the end of a word. A hard פ keeps its medial shape. */
export function finalShape({ char, hardness }: Consonant): string {
  const base = char.charAt(0);
  return base === "פ" && hardness === "hard" ? char : (FINAL_SHAPES[base] ?? base) + char.slice(1);
}

export function withoutFinalShapes(text: string): string {
  return text.replace(/[ךםןףץ]/g, (final) => MEDIAL_SHAPES[final] ?? final);
}

export function isGuttural({ char }: Consonant): boolean {
  return "אהחע".includes(char.charAt(0));
}

/** The last letters that must follow an *a*: ח, ע and a sounded ה. */
export function needsPatah({ char }: Consonant): boolean {
  return char === "ח" || char === "ע" || char === SOUNDED_HE;
}

export function isSheva(vowel: Vowel | null | undefined): boolean {
  return vowel === "sheva" || vowel === "mobileSheva";
}

/** Whether a letter carries a dot: it is doubled, or one of בגדכפת with no vowel before it. */
export function hasDagesh(letter: Letter, previous: Letter | undefined): boolean {
  if (letter.hardness) return letter.hardness === "hard";
  if (letter.doubled) return true;
  return /^[בגדכפת]$/.test(letter.char) && (!previous || previous.vowel === "sheva");
}
