/** The glosses that Russian words belong to. */
import type { Bundle } from "../../dictionary/bundle";
import { unpackSummary } from "../../dictionary/unpack";
import { postingsOf } from "../keys/key-index";
import type { Posting } from "../keys/key-index";
import {
  groupRewrites,
  interchangeable,
  isOneLetterRepeated,
  keysOneTypoAway,
  rewrittenKeys,
} from "../keys/near-keys";
import type { NearKey } from "../keys/near-keys";
import type { Hit, Reason } from "../ranking";
import { glossOf, HINT, lengthOf, MAIN_SENSE, senseCost } from "./sense-cost";
import { adjectiveHeadwords, russianWords, simplerVerbs } from "./words";

/** Letters that are confused because they sound alike when unstressed or devoiced. */
const SPELT_BY_EAR = groupRewrites(interchangeable(["ао", "еия", "зс", "ъь"], 1));
const MIN_LENGTH_BY_EAR = 6;
const MAX_LETTERS_BY_EAR = 2;

export function wordPostings(bundle: Bundle, word: string): Posting[] {
  const own = postingsOf(bundle.russian, word);
  return own.concat(postingsOfAll(bundle, adjectiveHeadwords(word)));
}

function postingsOfAll(bundle: Bundle, keys: readonly string[]): Posting[] {
  return keys.flatMap((key) => postingsOf(bundle.russian, key));
}

/** Those that are a verb's whole sense, not a word of a phrase, a hint or a derived word. */
export function wholeSenses(postings: readonly Posting[]): Posting[] {
  return postings.filter(({ detail }) => glossOf(detail) >= MAIN_SENSE && lengthOf(detail) === 1);
}

/** What a word that is not in the dictionary may have been meant as, the likelier group first. */
export function guessedPostings(bundle: Bundle, word: string): Posting[][] {
  if (isOneLetterRepeated(word)) return [];
  const { keys } = bundle.russian.whole;
  const budget = word.length < MIN_LENGTH_BY_EAR ? 1 : MAX_LETTERS_BY_EAR;
  const byEar = rewrittenKeys(keys, word, SPELT_BY_EAR, budget).filter(({ whole }) => whole);
  const typos = keysOneTypoAway(keys, word);
  const postingsOfNear = (near: NearKey[]): Posting[] =>
    postingsOfAll(
      bundle,
      near.map(({ key }) => key),
    );
  return [
    postingsOfNear(byEar),
    wholeSenses(postingsOfNear(typos.filter(({ cost }) => cost === 0))),
    wholeSenses(postingsOfAll(bundle, simplerVerbs(word))),
    postingsOfNear(typos),
  ];
}

export function senseHits(postings: readonly Posting[], reason: Reason, matched = 1): Hit[] {
  return postings.map((posting) => {
    const { verb, detail } = posting;
    return { verb, detail, cost: senseCost(posting, matched), reason, key: "" };
  });
}

function glossId({ verb, detail }: Posting): string {
  return `${verb} ${glossOf(detail)}`;
}

/** The postings, outside hints, of the glosses that have every word in their text or their hint. */
export function inOneGloss(words: readonly Posting[][]): Posting[] {
  const glosses = words.map((postings) => new Set(postings.map(glossId)));
  return words
    .flat()
    .filter((posting) => lengthOf(posting.detail) !== HINT)
    .filter((posting) => glosses.every((ids) => ids.has(glossId(posting))));
}

/** Those whose sense goes on with a word that begins with `prefix`. */
export function continuedBy(
  bundle: Bundle,
  postings: readonly Posting[],
  prefix: string,
): Posting[] {
  return postings.filter(({ verb, detail }) => {
    const sense = unpackSummary(bundle, verb).translations[glossOf(detail) - MAIN_SENSE] ?? "";
    return russianWords(sense).some((word, at) => at > 0 && word.startsWith(prefix));
  });
}
