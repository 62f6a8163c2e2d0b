/** The keys under which Russian glosses are found. */
import { DERIVED_TYPES } from "../../dictionary/types";
import type { Entry, Verb } from "../../dictionary/types";
import * as cost from "../russian/sense-cost";
import { isLightWord, russianWords, significantWords } from "../russian/words";
import { addPosting } from "./pack-key-index";
import type { KeyPostings } from "./pack-key-index";

export interface WordForms {
  /** The word in other persons, tenses, cases and numbers. */
  inflected: string[];
  /** A verb's participles, or a participle's verb. */
  kindred: string[];
}

/** Takes a word in lower case with е for ё, and whether it heads a verb's sense. */
export type Morphology = (word: string, isVerb: boolean) => WordForms;

interface Phrase extends cost.GlossPart {
  words: string[];
}

const COMMON_VERBS = 1500;
const EVERYDAY_VERBS = 500;

/** «ложиться» is only a side sense of לשכב, yet more wanted than a rare verb's main sense. */
function standingOf({ senses, style }: Verb, number: number, gloss: number): number {
  const sense = senses[gloss - cost.MAIN_SENSE];
  if (!sense) return cost.DERIVED_WORD;
  const isAmong = (count: number): boolean => number < count && style !== "literary";
  if (gloss === cost.MAIN_SENSE)
    return isAmong(COMMON_VERBS) ? cost.COMMON_MAIN_SENSE : cost.RARE_MAIN_SENSE;
  return isAmong(EVERYDAY_VERBS) && !sense.hint ? cost.EVERYDAY_SIDE_SENSE : cost.SIDE_SENSE;
}

function phrasesOf({ verb, derived }: Entry, number: number): Phrase[] {
  const phrase = (gloss: number, text: string): Phrase => {
    const words = significantWords(text);
    return { gloss, words, length: words.length, standing: standingOf(verb, number, gloss) };
  };
  const hint = (gloss: number, text: string): Phrase => {
    const words = russianWords(text).filter((word) => !isLightWord(word));
    return { ...phrase(gloss, text), words, length: cost.HINT };
  };
  return [
    ...verb.senses.flatMap((sense, at) => [
      phrase(cost.MAIN_SENSE + at, sense.text),
      phrase(cost.MAIN_SENSE + at, sense.perfective ?? ""),
      hint(cost.MAIN_SENSE + at, sense.hint ?? ""),
    ]),
    ...derived.flatMap(({ type, translation }) => {
      const gloss = DERIVED_TYPES.indexOf(type);
      const items = translation.replace(/\(.*?\)/g, "").split(/[,;]/);
      const hints = translation.match(/\(.*?\)/g) ?? [];
      return [...items.map((item) => phrase(gloss, item)), hint(gloss, hints.join(" "))];
    }),
  ];
}

/** Every perfective that any gloss pairs with an imperfective: «учить» has «выучить» and «научить». */
function collectPerfectives(entries: readonly Entry[]): Map<string, Set<string>> {
  const perfectives = new Map<string, Set<string>>();
  for (const { text, perfective } of entries.flatMap(({ verb }) => verb.senses)) {
    const partners = russianWords(perfective ?? "");
    russianWords(text).forEach((word, at) => {
      const partner = partners[at];
      if (!partner || partner === word) return;
      perfectives.set(word, (perfectives.get(word) ?? new Set<string>()).add(partner));
    });
  }
  return perfectives;
}

export function senseKeys(entries: readonly Entry[], formsOf: Morphology): KeyPostings {
  const perfectives = collectPerfectives(entries);
  const keys: KeyPostings = new Map();
  entries.forEach((entry, verb) => {
    const best = new Map<string, { key: string; detail: number }>();
    for (const phrase of phrasesOf(entry, verb)) {
      const { gloss, words, length } = phrase;
      const add = (forms: readonly string[], relation: cost.Relation): void => {
        const detail = cost.senseDetail(phrase, relation);
        for (const key of forms) {
          const rival = best.get(`${key} ${gloss}`)?.detail ?? detail;
          if (cost.senseCost({ verb, detail }) > cost.senseCost({ verb, detail: rival })) continue;
          best.set(`${key} ${gloss}`, { key, detail });
        }
      };
      for (const word of words) {
        const isSense = gloss >= cost.MAIN_SENSE && length !== cost.HINT;
        const { inflected, kindred } = formsOf(word, isSense);
        add([word], cost.AS_WRITTEN);
        add(inflected, cost.INFLECTED);
        if (!isSense) continue;
        add(kindred, cost.KINDRED);
        for (const partner of perfectives.get(word) ?? []) {
          add([partner, ...formsOf(partner, true).inflected], cost.KINDRED);
        }
      }
    }
    for (const { key, detail } of best.values()) addPosting(keys, key, { verb, detail });
  });
  return keys;
}
