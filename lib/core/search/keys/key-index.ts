/** Keys, each with the verbs that it belongs to. */
import { indexOfNumber, numberAt } from "../../dictionary/packed";
import type { Numbers } from "../../dictionary/packed";
import { locate } from "./automaton";
import type { Automaton, KeyRange } from "./automaton";

/** `detail` says what the key is to the verb. Each index gives it a meaning of its own. */
export interface Posting {
  verb: number;
  detail: number;
}

/** The lower, the better the posting answers a query. */
export type Cost = (posting: Posting) => number;

export interface PostingTable {
  keys: Automaton;
  /** Null where every key has a list of its own. */
  listOfKey: Numbers | null;
  starts: Numbers;
  verbs: Numbers;
  details: Numbers;
}

export interface KeyIndex {
  whole: PostingTable;
  /** The ranked completions of every prefix that has more than `MAX_KEYS_TO_RANK` keys. */
  prefixes: PostingTable;
}

export const MAX_KEYS_TO_RANK = 24;

/** One posting for each verb, best first. */
export interface Completions {
  count: number;
  at: (position: number) => Posting;
  /** -1 if the verb is not among them. */
  positionOf: (verb: number) => number;
}

function listOf({ listOfKey }: PostingTable, key: number): number {
  return listOfKey ? numberAt(listOfKey, key) : key;
}

function postingAt({ verbs, details }: PostingTable, at: number): Posting {
  return { verb: numberAt(verbs, at), detail: numberAt(details, at) };
}

/** The postings of consecutive keys. A list that several of them share is read once. */
export function postingsIn(table: PostingTable, first: number, count: number): Posting[] {
  const postings: Posting[] = [];
  const seen: number[] = [];
  for (let key = first; key < first + count; key++) {
    const list = listOf(table, key);
    if (table.listOfKey && seen.includes(list)) continue;
    seen.push(list);
    const end = numberAt(table.starts, list + 1);
    for (let at = numberAt(table.starts, list); at < end; at++) postings.push(postingAt(table, at));
  }
  return postings;
}

export function postingsOf({ whole }: KeyIndex, key: string): Posting[] {
  const range = locate(whole.keys, key);
  return range?.isKey ? postingsIn(whole, range.first, 1) : [];
}

export function keysFrom({ whole }: KeyIndex, prefix: string): KeyRange | null {
  return prefix === "" ? null : locate(whole.keys, prefix);
}

/** Each verb's cheapest posting, cheapest first. */
export function bestOfEachVerb(postings: readonly Posting[], costOf: Cost): Posting[] {
  const best = new Map<number, { posting: Posting; cost: number }>();
  for (const posting of postings) {
    const cost = costOf(posting);
    if (cost < (best.get(posting.verb)?.cost ?? Infinity))
      best.set(posting.verb, { posting, cost });
  }
  return [...best.values()]
    .sort((a, b) => a.cost - b.cost || a.posting.verb - b.posting.verb)
    .map(({ posting }) => posting);
}

export function listCompletions(postings: readonly Posting[], costOf: Cost): Completions {
  const ranked = bestOfEachVerb(postings, costOf);
  return {
    count: ranked.length,
    at: (position) => ranked[position] ?? { verb: 0, detail: 0 },
    positionOf: (verb) => ranked.findIndex((posting) => posting.verb === verb),
  };
}

function storedCompletions(prefixes: PostingTable, prefix: string): Completions | null {
  const range = locate(prefixes.keys, prefix);
  if (!range?.isKey) return null;
  const list = listOf(prefixes, range.first);
  const start = numberAt(prefixes.starts, list);
  const end = numberAt(prefixes.starts, list + 1);
  return {
    count: end - start,
    at: (position) => postingAt(prefixes, start + position),
    positionOf: (verb) => indexOfNumber(prefixes.verbs, verb, start, end),
  };
}

/** The verbs with a key that starts with `prefix`. `costOf` is what the index was packed with. */
export function completionsOf(index: KeyIndex, prefix: string, costOf: Cost): Completions | null {
  const range = keysFrom(index, prefix);
  if (!range) return null;
  return range.count > MAX_KEYS_TO_RANK
    ? storedCompletions(index.prefixes, prefix)
    : listCompletions(postingsIn(index.whole, range.first, range.count), costOf);
}
