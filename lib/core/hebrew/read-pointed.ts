/** Reads a pointed word that the lexicon spells out, because no rule makes it. */
import {
  DAGESH,
  GERESH,
  isGuttural,
  isSheva,
  needsPatah,
  SIN_DOT,
  SOUNDED_HE,
  VOWEL_MARKS,
  withoutFinalShapes,
} from "./letter";
import type { Letter, Vowel } from "./letter";
import type { Role } from "./written-word";

const QAMATS_QATAN = "\u05C7";
const METEG = "\u05BD";
const LETTER = /[א-ת][\u05B0-\u05BD\u05C1\u05C2\u05C7\u05F3+]*/g;
const VOWELS = Object.keys(VOWEL_MARKS) as Vowel[];

function readVowel(cluster: string): Vowel | null {
  if (cluster.includes(QAMATS_QATAN)) return "qamatsQatan";
  return VOWELS.find((vowel) => cluster.includes(VOWEL_MARKS[vowel])) ?? null;
}

function appendLetter(letters: Letter[], cluster: string, role: Role): void {
  const previous = letters[letters.length - 1];
  const base = withoutFinalShapes(cluster.charAt(0));
  const vowel = readVowel(cluster);
  const dotted = cluster.includes(DAGESH);
  const stressed = cluster.includes(METEG);

  if (base === "ו" && previous?.vowel === null && (vowel ? vowel === "holam" && !dotted : dotted)) {
    previous.vowel = vowel ?? "qubuts";
    if (stressed) previous.stressed = true;
    letters.push({ char: base, vowel: null, role, silent: true });
    return;
  }
  const sign = [SIN_DOT, GERESH].find((mark) => cluster.includes(mark)) ?? "";
  const letter: Letter = { char: base + sign, vowel, role, stressed };
  if (cluster.includes("+")) letter.fullYod = true;
  if (base === "ה" && dotted) letter.char = SOUNDED_HE;
  else letter.doubled = dotted && previous !== undefined && !isSheva(previous.vowel);
  if (/^[בגדכפת]$/.test(letter.char)) letter.hardness = dotted ? "hard" : "soft";
  letters.push(letter);
}

/** Tells vowel letters from consonants, and the two shevas and patahs apart. */
function interpret(letter: Letter, at: number, letters: Letter[]): void {
  const previous = letters[at - 1];
  const isLast = at === letters.length - 1;
  if (letter.vowel === null) {
    const afterFrontVowel = /^(hiriq|tsere|segol)$/.test(previous?.vowel ?? "");
    letter.silent ??= letter.char === "י" ? afterFrontVowel : /^[אה]$/.test(letter.char);
    if (!letter.silent && !isLast) throw new Error(`the letter ${letter.char} has no vowel mark`);
  } else if (letter.vowel === "sheva" && !isLast && letters[at + 1]?.hardness !== "hard") {
    letter.vowel =
      letter.doubled ||
      previous?.silent ||
      isSheva(previous?.vowel) ||
      letter.char === letters[at + 1]?.char
        ? "mobileSheva"
        : "sheva";
  } else if (letter.vowel === "patah" && isLast && needsPatah(letter)) {
    letter.vowel = "furtive";
  }
}

/** The last syllable, or the one before it in words like כֶּסֶף, כַּעַס, נֶצַח and צַיִד. */
function usualStress(letters: Letter[]): Letter | undefined {
  const voiced = letters.filter(({ vowel }) => vowel && vowel !== "furtive" && !isSheva(vowel));
  const last = voiced[voiced.length - 1];
  const closing = letters[letters.length - 1];
  const before = letters[letters.length - 3];
  if (!last || !closing || !before || closing.silent || last.doubled || !voiced.includes(before))
    return last;
  const helping =
    last.vowel === "segol" ||
    (last.vowel === "hiriq" && last.char === "י") ||
    (last.vowel === "patah" &&
      (isGuttural(last) || needsPatah(closing)) &&
      before.vowel !== "qamats");
  return helping && letters[letters.length - 2] === last ? before : last;
}

/**
 * `prefix-stem-ending`, or the word alone if it is all stem. A meteg marks an unusual stress,
 * U+05C7 a qamats qatan, and `+` a tsere that full spelling writes with י.
 */
export function readPointed(word: string): Letter[] {
  const parts = word.split("-");
  if (
    (parts.length !== 1 && parts.length !== 3) ||
    parts.some((part) => part.replace(LETTER, ""))
  ) {
    throw new Error(`"${word}" is not a pointed word, whole or as prefix-stem-ending`);
  }
  const roles: Role[] = parts.length === 1 ? ["stem"] : ["prefix", "stem", "suffix"];
  const letters: Letter[] = [];
  roles.forEach((role, at) => {
    for (const cluster of parts[at]?.match(LETTER) ?? []) appendLetter(letters, cluster, role);
  });
  letters.forEach(interpret);

  const stressed = letters.find((letter) => letter.stressed) ?? usualStress(letters);
  if (!stressed) throw new Error(`"${word}" has no vowel`);
  stressed.stressed = true;
  return letters;
}
