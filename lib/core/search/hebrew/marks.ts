/** Compares the vowel marks that were typed with those of a word in the dictionary. */
import { DAGESH, SHIN_DOT, SIN_DOT, VOWEL_MARKS, withoutFinalShapes } from "../../hebrew/letter";

export interface MarkedLetter {
  char: string;
  vowel: string;
  dagesh: boolean;
  /** Shin's or sin's dot, or "". */
  dot: string;
}

const { holam, qubuts, qamats, patah, hatafPatah, tsere, segol, hatafSegol } = VOWEL_MARKS;
const { sheva, hatafQamats } = VOWEL_MARKS;
const ALIKE_VOWELS = [
  qamats + patah + hatafPatah,
  tsere + segol + hatafSegol,
  sheva + hatafPatah + hatafSegol,
  qamats + holam + hatafQamats,
];
/** A slip that changes nothing in speech counts for less than a different sound. */
const SLIP = 1;
const CONFLICT = 3;

/** Moves the vowel of וֹ and וּ to the letter before, so that כֹּ and כּוֹ compare as equal. */
export function readMarks(word: string): MarkedLetter[] {
  const letters: MarkedLetter[] = [];
  const unified = withoutFinalShapes(word)
    .replace(/\u05C7/g, qamats)
    .replace(/\u05BA/g, holam);
  for (const cluster of unified.match(/[א-ת][^א-ת]*/g) ?? []) {
    const letter = {
      char: cluster.charAt(0),
      vowel: /[\u05B0-\u05BB]/.exec(cluster)?.[0] ?? "",
      dagesh: cluster.includes(DAGESH),
      dot: [SHIN_DOT, SIN_DOT].find((dot) => cluster.includes(dot)) ?? "",
    };
    const previous = letters[letters.length - 1];
    const isVowel = letter.dagesh ? letter.vowel === "" : letter.vowel === holam;
    if (letter.char === "ו" && isVowel && previous?.vowel === "") {
      previous.vowel = letter.vowel || qubuts;
      letters.push({ ...letter, vowel: "", dagesh: false });
    } else {
      letters.push(letter);
    }
  }
  return letters;
}

function letterMismatch(typed: MarkedLetter, actual: MarkedLetter): number {
  let mismatch = typed.dagesh && !actual.dagesh ? SLIP : 0;
  if (typed.dot && typed.dot !== (actual.dot || SHIN_DOT)) mismatch += CONFLICT;
  if (typed.vowel && typed.vowel !== (actual.vowel || sheva)) {
    const alike = ALIKE_VOWELS.some(
      (group) => actual.vowel && group.includes(typed.vowel) && group.includes(actual.vowel),
    );
    mismatch += alike ? SLIP : CONFLICT;
  }
  return mismatch;
}

/**
 * 0 when every typed mark is in the word. Either may have a ו or י that the other lacks, and the
 * typed letters may stop short.
 */
export function markMismatch(typed: readonly MarkedLetter[], word: string): number {
  const actual = readMarks(word);
  function from(inTyped: number, inActual: number): number {
    const letter = typed[inTyped];
    const other = actual[inActual];
    if (!letter) return 0;
    let least = Infinity;
    if (letter.char === other?.char) {
      least = letterMismatch(letter, other) + from(inTyped + 1, inActual + 1);
    }
    if (least > 0 && "וי".includes(letter.char)) {
      least = Math.min(least, (letter.vowel ? CONFLICT : 0) + from(inTyped + 1, inActual));
    }
    return least;
  }
  return from(0, 0);
}

/** The items with the least mismatch. */
export function closest<T>(items: readonly T[], mismatchOf: (item: T) => number): T[] {
  const mismatches = items.map(mismatchOf);
  const least = Math.min(...mismatches);
  return items.filter((_, at) => mismatches[at] === least);
}
