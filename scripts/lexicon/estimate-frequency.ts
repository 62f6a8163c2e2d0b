/**
 * How often each verb occurs in a list of word counts. A spelling may belong to several verbs, or
 * mostly to a noun (חבר), so its count is shared out, and is believed only as far as the verb's
 * other forms support it.
 */
import type { Entry } from "@/lib/core/dictionary/types";

interface Occurrence {
  verb: number;
  /** The binyan and cell: all verbs of a binyan are taken to use their cells in like proportions. */
  kind: string;
  isNounLike: boolean;
  spelling: string;
}

const ROUNDS = 100;
/** One form may be this many times commoner than its cell usually is, up to a share of the verb. */
const FORM_EXCESS = 4;
const FORM_SHARE = 0.45;
/** These cells are often spelt like nouns, adjectives or prepositions, and share one more limit. */
const NOUN_LIKE = /^(headword|present|imperative|past.3[mf]s)/;
const NOUN_LIKE_SHARE = 0.85;
const SEED = 1;

function listOccurrences(entries: Entry[]): Occurrence[] {
  return entries.flatMap(({ verb, forms }, index) => {
    const cells = forms
      .filter((form) => !form.variant)
      .map(({ plain, cell }): [string, string] => [plain, cell]);
    // One occurrence for each spelling, under the first cell that has it.
    const spellings = new Map([...cells, [verb.infinitivePlain, "headword"] as const].reverse());
    return [...spellings].map(([spelling, cell]) => ({
      verb: index,
      kind: `${verb.binyan} ${cell}`,
      isNounLike: NOUN_LIKE.test(cell),
      spelling,
    }));
  });
}

function sumBy(
  occurrences: Occurrence[],
  key: (item: Occurrence) => string,
  values: number[],
): Map<string, number> {
  const sums = new Map<string, number>();
  occurrences.forEach((item, at) =>
    sums.set(key(item), (sums.get(key(item)) ?? 0) + (values[at] ?? 0)),
  );
  return sums;
}

/** Each entry's share of all the verbs in `counts`. */
export function estimateFrequencies(entries: Entry[], counts: Map<string, number>): number[] {
  const occurrences = listOccurrences(entries).filter(({ spelling }) => counts.has(spelling));
  const binyanOf = ({ kind }: Occurrence): string => kind.slice(0, kind.indexOf(" "));
  let totals = entries.map(() => SEED);
  let credited = occurrences.map(() => 1);

  for (let round = 0; round < ROUNDS; round++) {
    // Square roots keep a few very common verbs from setting the proportions for all.
    const damped = credited.map(
      (count, at) => count / Math.sqrt(totals[occurrences[at]?.verb ?? 0] ?? SEED),
    );
    const byKind = sumBy(occurrences, ({ kind }) => kind, damped);
    const byBinyan = sumBy(occurrences, binyanOf, damped);
    const usual = occurrences.map(
      (item) => (byKind.get(item.kind) ?? 0) / (byBinyan.get(binyanOf(item)) ?? 1),
    );
    const expected = occurrences.map(({ verb }, at) => (totals[verb] ?? 0) * (usual[at] ?? 0));
    const bySpelling = sumBy(occurrences, ({ spelling }) => spelling, expected);

    const nounLike = entries.map(() => 0);
    const others = entries.map(() => 0);
    credited = occurrences.map(({ verb, spelling, isNounLike }, at) => {
      const share =
        ((counts.get(spelling) ?? 0) * (expected[at] ?? 0)) / (bySpelling.get(spelling) ?? 1);
      const limit =
        (totals[verb] ?? 0) * Math.min(FORM_SHARE, FORM_EXCESS * (usual[at] ?? 0)) + SEED;
      const count = Math.min(share, limit);
      const sums = isNounLike ? nounLike : others;
      sums[verb] = (sums[verb] ?? 0) + count;
      return count;
    });
    totals = totals.map(
      (total, verb) =>
        SEED + (others[verb] ?? 0) + Math.min(nounLike[verb] ?? 0, NOUN_LIKE_SHARE * total),
    );
  }
  const all = totals.reduce((sum, total) => sum + total, 0);
  return totals.map((total) => total / all);
}
