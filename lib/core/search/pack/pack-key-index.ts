import { deduplicate, packNumbers, packStarts } from "../../dictionary/packed";
import { bestOfEachVerb, MAX_KEYS_TO_RANK } from "../keys/key-index";
import type { Cost, KeyIndex, Posting, PostingTable } from "../keys/key-index";
import { forEachBranch, packAutomaton } from "./pack-automaton";

export type KeyPostings = Map<string, Posting[]>;

export function addPosting(postings: KeyPostings, key: string, posting: Posting): void {
  const list = postings.get(key);
  if (list) list.push(posting);
  else postings.set(key, [posting]);
}

function packTable(
  keys: readonly string[],
  lists: Posting[][],
  listOfKey?: number[],
): PostingTable {
  const verbs: number[] = [];
  const details: number[] = [];
  for (const list of lists) {
    for (const { verb, detail } of list) {
      verbs.push(verb);
      details.push(detail);
    }
  }
  return {
    keys: packAutomaton(keys),
    listOfKey: listOfKey ? packNumbers(listOfKey) : null,
    starts: packStarts(lists),
    verbs: packNumbers(verbs),
    details: packNumbers(details),
  };
}

/** Stores equal lists once, at the price of one more number for each key. */
function packSharingLists(keys: readonly string[], lists: Posting[][]): PostingTable {
  const { indexes } = deduplicate(lists.map((list) => JSON.stringify(list)));
  const distinct: Posting[][] = [];
  lists.forEach((list, key) => (distinct[indexes[key] ?? 0] = list));
  return packTable(keys, distinct, indexes);
}

/**
 * `sharedLists` pays where many keys have the same postings, as the forms of a Russian word do.
 * A prefix under `shortestPrefix` letters that has many keys gets no completions.
 */
export function packKeyIndex(
  postings: KeyPostings,
  costOf: Cost,
  { sharedLists = false, shortestPrefix = 1 } = {},
): KeyIndex {
  const keys = [...postings.keys()].sort();
  const lists = keys.map((key) => postings.get(key) ?? []);
  const completions = new Map<string, Posting[]>();

  /** Each prefix is ranked from what its longer prefixes have kept. */
  function collect(prefix: string, first: number, end: number): Posting[] {
    const candidates = keys[first] === prefix ? [...(lists[first] ?? [])] : [];
    forEachBranch(keys, first, end, prefix.length, (char, start, stop) => {
      const below =
        stop - start > MAX_KEYS_TO_RANK
          ? [collect(prefix + char, start, stop)]
          : lists.slice(start, stop);
      for (const list of below) for (const posting of list) candidates.push(posting);
    });
    const ranked = bestOfEachVerb(candidates, costOf);
    if (prefix.length >= shortestPrefix) completions.set(prefix, ranked);
    return ranked;
  }

  collect("", 0, keys.length);
  const prefixes = [...completions.keys()].sort();
  const pack = sharedLists ? packSharingLists : packTable;
  return {
    whole: pack(keys, lists),
    prefixes: pack(
      prefixes,
      prefixes.map((prefix) => completions.get(prefix) ?? []),
    ),
  };
}
