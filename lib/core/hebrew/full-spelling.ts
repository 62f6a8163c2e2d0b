/** The Academy of the Hebrew Language's rules for spelling without vowel marks. */
import { finalShape, GERESH } from "./letter";
import type { Letter } from "./letter";

/** The ו or י that full spelling adds after a letter to show its vowel. */
function vowelLetter(letter: Letter, at: number, letters: readonly Letter[]): string {
  const [previous, next, afterNext] = [letters[at - 1], letters[at + 1], letters[at + 2]];
  if (!next) return "";
  switch (letter.vowel) {
    case "qubuts":
      return next.silent && next.char === "ו" ? "" : "ו";
    case "qamatsQatan":
      // The second o of הָעָבְרָה only echoes the first.
      return previous?.vowel === "qamatsQatan" ? "" : "ו";
    case "holam":
      // A prefix's o is shown by the silent א alone (יאכל), a stem's is not (למצוא).
      return next.silent && (next.char === "ו" || letter.role === "prefix") ? "" : "ו";
    case "hiriq": {
      const closed = next.vowel === "sheva" && !next.doubled;
      // סיום, חייתי and יירה, but קנייה.
      const besideYod =
        next.char === "י" && (letter.char === "י" || (afterNext?.silent && afterNext.char !== "ה"));
      return (letter.fullYod ?? !(next.silent || closed || besideYod)) ? "י" : "";
    }
    default:
      return letter.fullYod && !next.silent ? "י" : "";
  }
}

/** Inside a word a consonant ו is written twice, and so is a י with no vowel letter beside it. */
function isWrittenTwice(letter: Letter, before: string, after: string, next?: Letter): boolean {
  if (letter.silent || !next) return false;
  return letter.char === "ו" || (letter.char === "י" && !before && !after && !next.silent);
}

/** What each letter contributes to the word's full spelling. */
export function spellLettersInFull(letters: readonly Letter[]): string[] {
  const added = letters.map(vowelLetter);
  let word = "";
  return letters.map((letter, at) => {
    const previous = letters[at - 1];
    const next = letters[at + 1];
    const shape = next ? letter.char : finalShape(letter);
    const own = shape.charAt(0) + (shape.endsWith(GERESH) ? GERESH : "");
    const before = previous?.silent ? previous.char : (added[at - 1] ?? "");
    const after = added[at] ?? "";
    const twice = previous !== undefined && isWrittenTwice(letter, before, after, next);

    // A doubled ו or י is written once where that would make three in a row.
    const crowded = word.endsWith(own) || after === own || next?.char === own;
    const piece = own + (twice && !crowded ? own : "") + after;
    word += piece;
    return piece;
  });
}
