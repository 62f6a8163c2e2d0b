/** The ways in which a second answer could be right too: by meaning, by sound or by spelling. */
import type { Cell } from "../conjugation/grammar";
import type { Dictionary } from "../dictionary/dictionary";
import type { PlacedWord } from "../dictionary/find-words";
import type { Sense, Verb } from "../dictionary/types";
import { stripMarks } from "../hebrew/typed-text";
import type { WrittenWord } from "../hebrew/written-word";

/** Both aspects of each sense, without its hint. */
export function meaningsOf(senses: readonly Sense[]): string[] {
  return senses
    .flatMap(({ text, perfective }) => (perfective ? [text, perfective] : [text]))
    .map((meaning) => meaning.toLowerCase().replaceAll("ё", "е"));
}

/** Hints are ignored, and either aspect counts: «сказать» meets «говорить/сказать». */
export function shareMeaning(a: Verb, b: Verb): boolean {
  const meanings = meaningsOf(a.senses);
  return meaningsOf(b.senses).some((meaning) => meanings.includes(meaning));
}

/** Many Israelis say neither ה nor a glottal stop, so those tell no words apart. */
export function soundAlike(a: WrittenWord, b: WrittenWord): boolean {
  const heard = ({ audioKey }: WrittenWord): string => audioKey.replace(/[?h]/g, "");
  return heard(a) === heard(b);
}

/** With vowel marks on or off. */
export function lookAlike(a: WrittenWord, b: WrittenWord): boolean {
  return a.text === b.text || a.plain === b.plain;
}

/** A `cell` of null is the infinitive. */
export function standsIn({ place }: PlacedWord, cell: Cell | null): boolean {
  return place.kind === "cell" ? place.cell === cell : place.kind === "infinitive" && cell === null;
}

/** All that a word could be taken for on the screen, itself included. */
export function readingsOf(dictionary: Dictionary, shown: WrittenWord): PlacedWord[] {
  return [...new Set([shown.plain, stripMarks(shown.text)])]
    .flatMap((letters) => dictionary.findWords(letters))
    .filter(({ word }) => lookAlike(word, shown));
}
