/** Names, in Russian, the letters and vowels of a step and what changed since the step before. */
import { DAGESH, SIN_DOT, VOWEL_MARKS, withoutFinalShapes } from "../../hebrew/letter";
import { stripMarks } from "../../hebrew/typed-text";
import type { MarkedLetters } from "../types";

const VOWEL_NAMES: [mark: string, name: string][] = [
  [VOWEL_MARKS.patah, "патах («а»)"],
  [VOWEL_MARKS.qamats, "камац («а»)"],
  [VOWEL_MARKS.segol, "сеголь («е»)"],
  [VOWEL_MARKS.tsere, "цере («е»)"],
  [VOWEL_MARKS.hiriq, "хирик («и»)"],
  [VOWEL_MARKS.holam, "холам («о»)"],
  [VOWEL_MARKS.qubuts, "кубуц («у»)"],
  [VOWEL_MARKS.sheva, "шва"],
  [VOWEL_MARKS.hatafPatah, "хатаф-патах («а»)"],
  [VOWEL_MARKS.hatafSegol, "хатаф-сеголь («е»)"],
  [VOWEL_MARKS.hatafQamats, "хатаф-камац («о»)"],
];

const VOWELS_ON_VAV: Record<string, string> = {
  [`ו${VOWEL_MARKS.holam}`]: "холам («о»)",
  [`ו${DAGESH}`]: "шурук («у»)",
};

const HARD_AND_SOFT: Record<string, [hard: string, soft: string]> = {
  ב: ["б", "в"],
  כ: ["к", "х"],
  פ: ["п", "ф"],
};

/** A letter as a root is written: with no marks but sin's dot, and in its usual shape. */
export function letterName(pointed = ""): string {
  return withoutFinalShapes(stripMarks(pointed)) + (pointed.includes(SIN_DOT) ? SIN_DOT : "");
}

/** The vowel that follows a letter, also where a ו carries it. Empty if there is none. */
export function vowelAt(letters: MarkedLetters, at: number): string {
  const own = VOWEL_NAMES.find(([mark]) => letters[at]?.text.includes(mark));
  return own?.[1] ?? VOWELS_ON_VAV[letters[at + 1]?.text ?? ""] ?? "";
}

export function sentences(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(" ");
}

/** «у буквы ב цере («е») меняется на патах («а»)», or empty. */
export function vowelChanges(before: MarkedLetters, after: MarkedLetters): string {
  const changes: string[] = [];
  for (const [at, { text, role }] of after.entries()) {
    const name = letterName(text);
    if (name !== letterName(before[at]?.text)) break;
    const [from, to] = [vowelAt(before, at), vowelAt(after, at)];
    if (!from || !to || from === to) continue;
    const owner = role === "prefix" ? "в приставке" : `у буквы ${name}`;
    changes.push(`${owner} ${from} меняется на ${to}`);
    // Past a lost letter the two words no longer line up.
    if (before.length !== after.length) break;
  }
  return changes.join(", а ");
}

/** For a step that changes one vowel, and may lose the ו or י that showed it. */
export function lostVowelLetter(before: MarkedLetters, after: MarkedLetters): string | undefined {
  if (before.length <= after.length) return undefined;
  const lost = before.find(({ text }, at) => letterName(text) !== letterName(after[at]?.text));
  return `Буква ${letterName(lost?.text)} больше не пишется.`;
}

/** ב, כ and פ of the root that gained or lost their dot, and with it changed their sound. */
export function soundChanges(before: MarkedLetters, after: MarkedLetters): string[] {
  const [earlier = [], later = []] = [before, after].map((letters) =>
    letters.filter(({ text, radical }) => radical && letterName(text) in HARD_AND_SOFT),
  );
  return later.flatMap(({ text }, at) => {
    const name = letterName(text);
    const [hard, soft] = HARD_AND_SOFT[name] ?? [];
    const dotted = text.includes(DAGESH);
    if (dotted === earlier[at]?.text.includes(DAGESH)) return [];
    return dotted
      ? `Буква ${name} с точкой читается «${hard}».`
      : `Буква ${name} теряет точку и читается «${soft}».`;
  });
}
