import fc from "fast-check";

import { addPosting, packKeyIndex } from "../pack/pack-key-index";
import type { KeyPostings } from "../pack/pack-key-index";
import { Ranking } from "../ranking";
import { bestOfEachVerb, completionsOf, postingsOf } from "./key-index";
import type { Posting } from "./key-index";
import { groupRewrites, interchangeable, keysOneTypoAway, rewrittenKeys } from "./near-keys";

const RUNS = { seed: 7, numRuns: 100 };
const LETTERS = [..."אבג"];
const word = (minLength: number) =>
  fc.string({ unit: fc.constantFrom(...LETTERS), minLength, maxLength: 5 });
const entries = fc.array(fc.tuple(word(1), fc.nat(300)), { maxLength: 300, size: "max" });
const costOf = ({ verb, detail }: Posting) => detail * 1000 + verb;

function pack(pairs: [string, number][], sharedLists = false) {
  const postings: KeyPostings = new Map();
  pairs.forEach(([key, verb], at) => addPosting(postings, key, { verb, detail: at }));
  return { postings, index: packKeyIndex(postings, costOf, { sharedLists }) };
}

it("gives every key its own postings, and any other text none", () => {
  fc.assert(
    fc.property(entries, word(1), fc.boolean(), (pairs, other, shared) => {
      const { postings, index } = pack(pairs, shared);
      for (const key of [other, ...postings.keys()]) {
        expect(postingsOf(index, key)).toEqual(postings.get(key) ?? []);
      }
    }),
    RUNS,
  );
});

it("completes a prefix as a scan would, and ranks each verb once", () => {
  const prefix = word(1).map((text) => text.slice(0, 2));
  const placed = fc.uniqueArray(fc.nat(300), { maxLength: 20, size: "max" });
  fc.assert(
    fc.property(entries, prefix, placed, placed, (pairs, start, before, after) => {
      const { postings, index } = pack(pairs);
      const begun = [...postings].flatMap(([key, list]) => (key.startsWith(start) ? list : []));
      const scanned = bestOfEachVerb(begun, costOf).map(({ verb }) => verb);

      const reason = { kind: "form" } as const;
      const hits = (verbs: number[]) =>
        verbs.map((verb, cost) => ({ verb, cost, detail: 0, key: "", reason }));
      const ranking = new Ranking();
      ranking.add(hits(before));
      const completions = completionsOf(index, start, costOf);
      if (completions) ranking.addCompletions(completions, reason);
      ranking.add(hits(after));

      const ranked = Array.from({ length: ranking.count }, (_, at) => ranking.at(at)?.verb);
      expect(ranked).toEqual([...new Set([...before, ...scanned, ...after])]);
    }),
    RUNS,
  );
});

it("finds exactly the keys one typo away", () => {
  fc.assert(
    fc.property(entries, word(4), (pairs, text) => {
      const { postings, index } = pack(pairs);
      const edits = [...text, ""].flatMap((char, at) => {
        const [head, tail] = [text.slice(0, at), text.slice(at + 1)];
        const changed = LETTERS.flatMap((letter) => [letter, letter + char]);
        return [
          ...["", ...changed].map((middle) => head + middle + tail),
          head + tail.charAt(0) + char + tail.slice(1),
        ];
      });
      const expected = new Set(edits.filter((edit) => edit !== text && postings.has(edit)));
      const found = keysOneTypoAway(index.whole.keys, text).map(({ key }) => key);
      expect(new Set(found)).toEqual(expected);
    }),
    RUNS,
  );
});

it("rewrites letters within a budget", () => {
  const { index } = pack(["כתב", "כתוב", "קטב", "קטוב"].map((key) => [key, 0]));
  const rewrites = groupRewrites([...interchangeable(["כק", "טת"], 2), ["", "ו", 1]]);
  const found = rewrittenKeys(index.whole.keys, "כתב", rewrites, 4).filter(({ whole }) => whole);
  expect(Object.fromEntries(found.map(({ key, cost }) => [key, cost]))).toEqual({
    כתב: 0,
    כתוב: 1,
    קטב: 4,
  });
});
