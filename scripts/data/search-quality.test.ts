import { dictionary } from "@/lib/device/bundled-dictionary";
import { firstHeadwords, passes, readSearchCases } from "@/tests/support/search-cases";

function finds(query: string, id: string): boolean {
  const { count, idAt } = dictionary.search(query);
  for (let index = 0; index < count; index++) if (idAt(index) === id) return true;
  return false;
}

/** The queries that do not find their verb, over the whole dictionary. */
function misses(queriesOf: (id: string, rank: number) => string[]): string[] {
  return dictionary.listVerbIds().flatMap((id, rank) => {
    const missed = [...new Set(queriesOf(id, rank))].filter((query) => !finds(query, id));
    return missed.map((query) => `${query} → ${id}`);
  });
}

it.each(readSearchCases("search-cases.tsv"))("$kind: $query", (searchCase) => {
  const found = firstHeadwords(dictionary, searchCase.query, 5);
  expect({ found, passes: passes(dictionary, searchCase) }).toEqual({ found, passes: true });
});

// Their labels are a guess at the best answer, so a few may lose to a new gloss or rank.
it("answers 97% of the further queries", () => {
  const cases = readSearchCases("search-queries.tsv");
  const failed = cases.filter((one) => !passes(dictionary, one)).map(({ query }) => query);
  expect(failed.length > cases.length * 0.03 ? failed : []).toEqual([]);
});

it("finds every verb by each of its words, and by a rotating sample pointed and by sound", () => {
  const missed = misses((id, rank) => {
    const derived = dictionary.getRelated(id).derived.flatMap(({ forms }) => forms);
    const words = [dictionary.getVerb(id)?.headword ?? [], dictionary.getForms(id), derived].flat();
    const sample = words.filter((_, at) => (at + rank) % 16 === 0);
    return [
      ...words.map(({ plain }) => plain),
      ...sample.flatMap(({ text, transcription }) => [text, transcription]),
    ];
  });
  expect(missed).toEqual([]);
}, 180_000);

it("finds every verb by its root, and by each sense in both aspects", () => {
  const missed = misses((id) => {
    const { root = [], senses = [], translations = [] } = dictionary.getVerb(id) ?? {};
    const phrases = senses.flatMap(({ text, perfective }) => [text, perfective ?? text]);
    return [root.join("-"), ...phrases, ...translations];
  });
  expect(missed).toEqual([]);
});
