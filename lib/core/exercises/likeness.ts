/** The ways in which a second answer could be right too: by meaning, by sound or by spelling. */
import type { Cell } from "../conjugation/grammar";
import type { Dictionary } from "../dictionary/dictionary";
import { PLACES, wordsBySlot, type Place } from "../dictionary/slots";
import type { Verb } from "../dictionary/types";
import { stripMarks } from "../hebrew/typed-text";
import type { WrittenWord } from "../hebrew/written-word";

/** Whole-word matches come before those that only begin with the word, and are far fewer. */
const ROWS_TO_READ = 40;

function meaningsOf({ senses }: Verb): string[] {
  return senses
    .flatMap(({ text, perfective }) => (perfective ? [text, perfective] : [text]))
    .map((meaning) => meaning.toLowerCase().replaceAll("ё", "е"));
}

/** Hints are ignored, and either aspect counts: «сказать» meets «говорить/сказать». */
export function shareMeaning(a: Verb, b: Verb): boolean {
  const meanings = meaningsOf(a);
  return meaningsOf(b).some((meaning) => meanings.includes(meaning));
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

/** `letters` has no marks, and may be in either spelling. */
export function spells(letters: string, word: WrittenWord): boolean {
  return letters === word.plain || letters === stripMarks(word.text);
}

export interface PlacedWord {
  verb: Verb;
  place: Place;
  word: WrittenWord;
}

/** A `cell` of null is the infinitive. */
export function standsIn({ place }: PlacedWord, cell: Cell | null): boolean {
  return place.kind === "cell" ? place.cell === cell : place.kind === "infinitive" && cell === null;
}

/** Every word on the verb's card. */
export function wordsOf(dictionary: Dictionary, verb: Verb): PlacedWord[] {
  const { derived } = dictionary.getRelated(verb.id);
  const words = wordsBySlot({ verb, forms: dictionary.getForms(verb.id), derived });
  return PLACES.flatMap((place, slot) => {
    const word = words[slot];
    return word ? [{ verb, place, word }] : [];
  });
}

/** Every word of the dictionary that these letters spell, found through the search index. */
export function wordsSpelt(dictionary: Dictionary, letters: string): PlacedWord[] {
  const found = dictionary.search(letters);
  return Array.from({ length: Math.min(found.count, ROWS_TO_READ) }, (_, row) => found.rowAt(row))
    .filter(({ match }) => !match?.unfinished && !match?.approximate)
    .flatMap(({ verb }) => dictionary.getVerb(verb.id) ?? [])
    .flatMap((verb) => wordsOf(dictionary, verb))
    .filter(({ word }) => spells(letters, word));
}

/** All that a word could be taken for on the screen, itself included. */
export function readingsOf(dictionary: Dictionary, shown: WrittenWord): PlacedWord[] {
  return [...new Set([shown.plain, stripMarks(shown.text)])]
    .flatMap((letters) => wordsSpelt(dictionary, letters))
    .filter(({ word }) => lookAlike(word, shown));
}
