import type { Dictionary } from "../dictionary/dictionary";
import type { PlacedWord } from "../dictionary/find-words";
import { withoutFinalShapes } from "../hebrew/letter";
import { cleanTyped, stripMarks } from "../hebrew/typed-text";
import { shareMeaning, soundAlike, standsIn } from "./likeness";
import type { Answer, Outcome, Question, Verdict } from "./types";

const HEBREW_LETTER = /[א-ת]/;
const LATIN_OR_CYRILLIC = /[A-Za-z\u00C0-\u024F\u0400-\u052F]/;

function lettersOf(typed: string): string {
  return stripMarks(cleanTyped(typed)).trim();
}

/** Spaces, marks and invisible characters alone are no answer. */
export function isEmptyAnswer(typed: string): boolean {
  return lettersOf(typed) === "";
}

export function isInOtherScript(typed: string): boolean {
  return LATIN_OR_CYRILLIC.test(lettersOf(typed));
}

function judgeTyped(dictionary: Dictionary, question: Question, typed: string): Verdict {
  const { exercise, target } = question;
  const letters = lettersOf(typed);
  if (letters === "") return "empty";
  if (isInOtherScript(typed) || !HEBREW_LETTER.test(letters)) return "notHebrew";

  const fitsPrompt = (placed: PlacedWord): boolean =>
    exercise === "listen"
      ? soundAlike(placed.word, target.word)
      : standsIn(placed, target.cell) && shareMeaning(placed.verb, target.verb);
  const isOwn = ({ verb }: PlacedWord): boolean => verb.id === target.verb.id;
  const fitting = dictionary.findWords(letters).filter(fitsPrompt);
  if (fitting.length > 0) return fitting.some(isOwn) ? "correct" : "otherVerb";

  const variants = dictionary.getForms(target.verb.id).filter(({ cell }) => cell === target.cell);
  const shapeless = [target.word, ...(exercise === "write" ? variants : [])]
    .flatMap(({ plain, text }) => [plain, stripMarks(text)])
    .map(withoutFinalShapes);
  return shapeless.includes(withoutFinalShapes(letters)) ? "finalLetter" : "wrong";
}

export function judge(dictionary: Dictionary, question: Question, answer: Answer): Verdict {
  const { target } = question;
  switch (answer.kind) {
    case "option":
      return answer.option === target ? "correct" : "wrong";
    case "analysis":
      return answer.cell === target.cell && answer.binyan === target.verb.binyan
        ? "correct"
        : "wrong";
    case "typed":
      return judgeTyped(dictionary, question, answer.text);
  }
}

export function isOutcome(verdict: Verdict): verdict is Outcome {
  return verdict === "correct" || verdict === "wrong" || verdict === "finalLetter";
}
