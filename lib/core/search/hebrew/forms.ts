/** The ways in which one typed word can be a form of a verb. */
import { CELL_FEATURES } from "../../conjugation/grammar";
import type { Bundle } from "../../dictionary/bundle";
import { placeOf } from "../../dictionary/slots";
import type { Place } from "../../dictionary/slots";
import { unpackSpelling } from "../../dictionary/unpack";
import { formCost, isShortSpelling, SHORT_SPELLING_COST, slotOf } from "../form-cost";
import {
  completionsOf,
  keysFrom,
  listCompletions,
  postingsIn,
  postingsOf,
} from "../keys/key-index";
import type { Completions, Posting } from "../keys/key-index";
import { groupRewrites, interchangeable, keysOneTypoAway, rewrittenKeys } from "../keys/near-keys";
import type { Hit } from "../ranking";
import { closest, markMismatch, readMarks } from "./marks";
import { canFollow, splitProclitics } from "./proclitics";
import type { Split } from "./proclitics";
import type { Subject, TypedWord } from "./query";

const WRONG_SUBJECT_COST = 6;
const PROCLITIC_LETTER_COST = 0.7;
/** Under a prefix with more keys than this, checking each one would take too long. */
const MAX_KEYS_TO_NARROW = 200;

/** After a preposition, מכירה is "sale" before it is "she knows". */
const PARTICIPLE_AFTER_PREPOSITION_COST = 3.5;

const SEVERAL_CHANGES = 3;
const ALIKE_LETTERS = interchangeable(["טת", "כק", "כח", "אעה", "סש", "בו"], 1);
const ALIKE = groupRewrites(ALIKE_LETTERS);
const SPELT_BY_EAR = groupRewrites([...interchangeable(["ו ", "י "], 1), ...ALIKE_LETTERS]);
const CHANGE_BY_EAR_COST = 2.8;
const TYPO_COST = 3.5;
const UNLIKELY_TYPO_COST = 2.5;
/** A loose guess that costs more than this is likelier to be random letters. */
const MAX_GUESS_COST = 17;

function agrees(subject: Subject, place: Place): boolean {
  if (place.kind !== "cell") return true;
  const { person, number, gender } = CELL_FEATURES[place.cell];
  return (
    number === subject.number &&
    (person === "none" || person === subject.person) &&
    (gender === "none" || subject.gender === "none" || gender === subject.gender)
  );
}

function hitsOf(bundle: Bundle, word: TypedWord, split: Split, changeCost = 0): Hit[] {
  const { proclitic, key } = split;
  const reason = { kind: "form", proclitic, approximate: changeCost > 0 } as const;
  const hits: Hit[] = [];
  for (const posting of postingsOf(bundle.hebrew.forms, key)) {
    const { verb, detail } = posting;
    const place = placeOf(slotOf(detail));
    if (!canFollow(proclitic, place)) continue;
    let cost = formCost(posting) + changeCost + proclitic.length * PROCLITIC_LETTER_COST;
    if (word.subject && !agrees(word.subject, place)) cost += WRONG_SUBJECT_COST;
    if (place.kind === "cell" && /[בלכמ]$/.test(proclitic))
      cost += PARTICIPLE_AFTER_PREPOSITION_COST;
    // With marks, the short spelling is the usual one.
    if (word.pointed && isShortSpelling(detail)) cost -= SHORT_SPELLING_COST;
    hits.push({ verb, detail, cost, reason, key });
  }
  return hits;
}

function mismatchWith(bundle: Bundle, pointed: string): (posting: Posting, skip: number) => number {
  const typed = readMarks(pointed);
  return ({ verb, detail }, skip) =>
    markMismatch(typed.slice(skip), unpackSpelling(bundle, verb, slotOf(detail)).text);
}

/** The forms that the word spells, alone or after a proclitic, as far as its marks allow. */
export function wholeForms(bundle: Bundle, word: TypedWord): Hit[] {
  const hits = hitsOf(bundle, word, { proclitic: "", key: word.key });
  for (const split of splitProclitics(word.key)) hits.push(...hitsOf(bundle, word, split));
  if (!word.pointed) return hits;
  const mismatch = mismatchWith(bundle, word.pointed);
  return closest(hits, (hit) => mismatch(hit, hit.reason.proclitic?.length ?? 0));
}

/**
 * The forms that begin with the split's key, narrowed by its proclitic and the word's marks. If the
 * marks fit none, `loosely` gives those that they fit best.
 */
export function completeForms(
  bundle: Bundle,
  word: TypedWord,
  { proclitic, key }: Split,
  loosely: boolean,
): Completions | null {
  const { forms } = bundle.hebrew;
  const range = word.pointed || proclitic ? keysFrom(forms, key) : null;
  if (!range || range.count > MAX_KEYS_TO_NARROW) {
    return loosely || !word.pointed ? completionsOf(forms, key, formCost) : null;
  }
  let postings = postingsIn(forms.whole, range.first, range.count).filter(({ detail }) =>
    canFollow(proclitic, placeOf(slotOf(detail))),
  );
  if (word.pointed) {
    const mismatch = mismatchWith(bundle, word.pointed);
    const mismatchOf = (posting: Posting): number => mismatch(posting, proclitic.length);
    postings = loosely
      ? closest(postings, mismatchOf)
      : postings.filter((posting) => mismatchOf(posting) === 0);
  }
  return postings.length > 0 ? listCompletions(postings, formCost) : null;
}

/** Forms with one letter that sounds alike or, with `vowelLetters`, one ו or י more or fewer. */
export function formsByEar(bundle: Bundle, word: TypedWord, vowelLetters: boolean): Hit[] {
  const rewrites = vowelLetters ? SPELT_BY_EAR : ALIKE;
  return rewrittenKeys(bundle.hebrew.forms.whole.keys, word.key, rewrites, 1)
    .filter(({ whole, cost }) => whole && cost > 0 && word.key.length > 2)
    .flatMap(({ key }) => hitsOf(bundle, word, { proclitic: "", key }, CHANGE_BY_EAR_COST));
}

/** Forms with more or fewer ו and י, several alike letters or one typo, also after a proclitic. */
export function distantForms(bundle: Bundle, word: TypedWord): Hit[] {
  const { keys } = bundle.hebrew.forms.whole;
  return [{ proclitic: "", key: word.key }, ...splitProclitics(word.key)].flatMap((split) => {
    // A guess stacked on a proclitic or on other guesses has to give a likely word.
    const guess = (key: string, cost: number, stacked: boolean): Hit[] =>
      hitsOf(bundle, word, { ...split, key }, cost).filter(
        (hit) => !(stacked || split.proclitic) || hit.cost <= MAX_GUESS_COST,
      );
    const budget = Math.min(SEVERAL_CHANGES, split.key.length - 2);
    return [
      ...rewrittenKeys(keys, split.key, SPELT_BY_EAR, budget)
        .filter(({ whole, cost }) => whole && cost > 0)
        .flatMap(({ key, cost }) => guess(key, cost * CHANGE_BY_EAR_COST, cost > 2)),
      ...keysOneTypoAway(keys, split.key).flatMap(({ key, cost }) =>
        guess(key, TYPO_COST + cost * UNLIKELY_TYPO_COST, false),
      ),
    ];
  });
}
