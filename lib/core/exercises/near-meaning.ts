/** Verbs that share no translation, yet are too close for one to be a wrong answer for the other. */
import type { Dictionary } from "../dictionary/dictionary";
import type { Verb } from "../dictionary/types";
import { significantWords, simplerVerbs } from "../search/russian/words";
import { meaningsOf } from "./likeness";
import { GLOSS_SENSES } from "./targets";

/** How many search results for one sense are looked through for synonyms. */
const SYNONYMS_PER_SENSE = 8;

function shownSenses({ senses }: Verb): Verb["senses"] {
  return senses.slice(0, GLOSS_SENSES);
}

/** What the glosses say of verbs that share one of this verb's first senses. */
function meaningsNextTo(dictionary: Dictionary, verb: Verb): Set<string> {
  const own = meaningsOf(shownSenses(verb));
  const ids = shownSenses(verb).flatMap(({ text }) => {
    const { count, idAt } = dictionary.search(text);
    return Array.from({ length: Math.min(count, SYNONYMS_PER_SENSE) }, (_, index) => idAt(index));
  });
  const glosses = [...new Set(ids)]
    .flatMap((id) => dictionary.getVerb(id) ?? [])
    .map((found) => meaningsOf(shownSenses(found)));
  return new Set(glosses.filter((gloss) => gloss.some((it) => own.includes(it))).flat());
}

function wordsOf(verb: Verb): string[] {
  return shownSenses(verb).flatMap(({ text }) => significantWords(text));
}

/** «учиться» is built on «учить», and «принимать душ» on «принимать». */
function isBuiltOn(words: readonly string[], bases: readonly string[]): boolean {
  return words.some((word) => [word, ...simplerVerbs(word)].some((it) => bases.includes(it)));
}

/**
 * Tells whether another verb is of the same family, is glossed with a kindred Russian word, or is
 * glossed as one of the verb's synonyms is: «беседовать» meets «говорить» through «разговаривать».
 */
export function nearnessTest(dictionary: Dictionary, verb: Verb): (other: Verb) => boolean {
  const words = wordsOf(verb);
  const nearby = meaningsNextTo(dictionary, verb);
  return (other) => {
    if (other.family === verb.family) return true;
    if (meaningsOf(shownSenses(other)).some((meaning) => nearby.has(meaning))) return true;
    const otherWords = wordsOf(other);
    return isBuiltOn(words, otherWords) || isBuiltOn(otherWords, words);
  };
}
