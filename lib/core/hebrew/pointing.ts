import { DAGESH, finalShape, GERESH, hasDagesh, SHIN_DOT, SOUNDED_HE, VOWEL_MARKS } from "./letter";
import type { Letter } from "./letter";

function isVowelVav(letter: Letter | undefined): boolean {
  return letter?.char === "ו" && letter.silent === true;
}

function pointLetter(letter: Letter, previous?: Letter, next?: Letter): string {
  if (isVowelVav(letter)) return `ו${previous?.vowel === "holam" ? VOWEL_MARKS.holam : DAGESH}`;
  if (letter.char === SOUNDED_HE && next)
    return pointLetter({ ...letter, char: "ה" }, previous, next);

  const shape = next ? letter.char : finalShape(letter);
  const dotted = hasDagesh(letter, previous);
  // A last letter shows its sheva only in ךְ and תְּ: כָּתַבְתְּ, but קָנִית.
  const dropsSheva = !next && letter.vowel === "sheva" && !dotted;
  const vowel = (dropsSheva ? null : letter.vowel) ?? (shape === "ך" ? "sheva" : null);
  const marks =
    (shape === "ש" ? SHIN_DOT : "") +
    (dotted ? DAGESH : "") +
    (vowel && !isVowelVav(next) ? VOWEL_MARKS[vowel] : "");
  const pointed = shape.endsWith(GERESH) ? shape.charAt(0) + marks + GERESH : shape + marks;
  return pointed.normalize("NFC");
}

/** Each letter with its marks, in classical spelling. */
export function pointLetters(letters: readonly Letter[]): string[] {
  return letters.map((letter, at) => pointLetter(letter, letters[at - 1], letters[at + 1]));
}
