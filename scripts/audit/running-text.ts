/** How well search finds the verbs of real text, as they are written there. */
import { hebrewKey } from "@/lib/core/search/hebrew/query";
import { dictionary } from "@/lib/device/bundled-dictionary";
import { readTable } from "./references";

const TOP = 5;

export interface Token {
  written: string;
  lemma: string;
  binyan: string;
  count: number;
  /** Where the right verb is among the first five results, from 1, or null. */
  place: number | null;
}

/** Each verb under its binyan and past 3ms, in full and in short spelling. */
function verbsByLemma(): Map<string, { id: string; shortLemma: string }[]> {
  const verbs = new Map<string, { id: string; shortLemma: string }[]>();
  for (const id of dictionary.listVerbIds()) {
    const binyan = dictionary.getSummary(id)?.binyan;
    for (const { cell, text, plain } of dictionary.getForms(id)) {
      if (cell !== "past.3ms") continue;
      for (const lemma of new Set([hebrewKey(plain), hebrewKey(text)])) {
        const key = `${lemma} ${binyan}`;
        verbs.set(key, [...(verbs.get(key) ?? []), { id, shortLemma: hebrewKey(text) }]);
      }
    }
  }
  return verbs;
}

/** The tokens whose lemma and binyan are in Tomer's index, whether or not the dictionary has them. */
function placeTokens(folder: string): Token[] {
  const verbs = verbsByLemma();
  const listed = new Set(
    readTable(folder, "tomer-verbs.tsv").map(
      ([lemma = "", binyan]) => `${hebrewKey(lemma)} ${binyan}`,
    ),
  );
  return readTable(folder, "running-text.tsv").flatMap((row) => {
    const [written = "", , lemma = "", binyan = "", count] = row;
    const key = hebrewKey(lemma);
    // Tomer writes lemmas short, and the treebanks in full.
    const shortened = key.replace(/^(.{1,3}?)[וי]/, "$1");
    const right = verbs.get(`${key} ${binyan}`) ?? verbs.get(`${shortened} ${binyan}`) ?? [];
    const spellings = [key, shortened, ...right.map(({ shortLemma }) => shortLemma)];
    if (!spellings.some((spelling) => listed.has(`${spelling} ${binyan}`))) return [];
    const result = dictionary.search(written);
    const ids = Array.from({ length: Math.min(result.count, TOP) }, (_, at) => result.idAt(at));
    const at = ids.findIndex((id) => right.some((verb) => verb.id === id));
    return [{ written, lemma, binyan, count: Number(count), place: at < 0 ? null : at + 1 }];
  });
}

/** One printable line. The bundled dictionary must be built (`ensureData`). */
export function measureRunningText(folder: string): string {
  const tokens = placeTokens(folder);
  const sum = (some: Token[]): number => some.reduce((total, { count }) => total + count, 0);
  const share = (some: Token[]): string => `${((100 * sum(some)) / sum(tokens)).toFixed(1)}%`;
  const first = tokens.filter(({ place }) => place === 1);
  const near = tokens.filter(({ place }) => place !== null);
  return `Running text, ${sum(tokens)} tokens: the right verb is first for ${share(first)}, in the first five for ${share(near)}`;
}
