/** How a form is built, for the lessons. */
import type { Letter } from "../hebrew/letter";
import { pointLetters } from "../hebrew/pointing";
import { writeWord } from "../hebrew/write-word";
import type { Role, WrittenWord } from "../hebrew/written-word";
import { mainLetters } from "./conjugate";
import type { RuleName } from "./derive";
import type { Pattern, Slot } from "./pattern";

export interface Step {
  rule: RuleName;
  /** The word after this step. Only the last step's is a real word. */
  word: WrittenWord;
  /** The same word letter by letter, each with its marks. */
  letters: { text: string; role: Role; radical: boolean }[];
}

function sameLetter(letter: Letter, copy: Letter | undefined): boolean {
  let key: keyof Letter;
  for (key in letter) if (letter[key] !== copy?.[key]) return false;
  return true;
}

/** The steps that change how a slot's main form is written. The last one is the table's form. */
export function buildSteps(pattern: Pattern, slot: Slot): Step[] {
  const steps: Step[] = [];
  let seen: Letter[] = [];
  mainLetters(pattern, slot, (rule, letters) => {
    // Most rules leave a form alone, and writing a word costs far more than comparing it.
    if (letters.length === seen.length && letters.every((one, at) => sameLetter(one, seen[at])))
      return;
    seen = letters.map((letter) => ({ ...letter }));
    const word = writeWord(letters);
    const pointed = pointLetters(letters);
    const shown = letters.map(({ role, radical = false }, at) => ({
      text: pointed[at] ?? "",
      role,
      radical,
    }));
    const previous = steps[steps.length - 1];
    // A rule that changes only the stress or the full spelling is no step of its own.
    if (previous?.word.text === word.text) Object.assign(previous, { word, letters: shown });
    else steps.push({ rule, word, letters: shown });
  });
  return steps;
}
