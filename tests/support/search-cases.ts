import { readFileSync } from "node:fs";
import path from "node:path";

import type { Dictionary } from "@/lib/core/dictionary/dictionary";

/** One of the headwords is expected among the first `within` results; with 0, no result at all. */
export interface SearchCase {
  query: string;
  headwords: string[];
  within: number;
  kind: string;
}

/** Reads a model-labelled table from tests/fixtures. Queries may hold `\uXXXX` escapes. */
export function readSearchCases(name: string): SearchCase[] {
  const text = readFileSync(path.join(__dirname, "../fixtures", name), "utf8");
  return text
    .trimEnd()
    .split("\n")
    .slice(1)
    .map((line) => {
      const [escaped = "", headwords = "", within = "", kind = ""] = line.split("\t");
      const query = escaped.replace(/\\u(\w{4})/g, (_, code: string) =>
        String.fromCharCode(parseInt(code, 16)),
      );
      return { query, headwords: headwords.split("/"), within: Number(within), kind };
    });
}

export function firstHeadwords(dictionary: Dictionary, query: string, limit: number): string[] {
  const { count, rowAt } = dictionary.search(query);
  return Array.from({ length: Math.min(count, limit) }, (_, at) => rowAt(at).verb.infinitivePlain);
}

export function passes(dictionary: Dictionary, { query, headwords, within }: SearchCase): boolean {
  if (within === 0) return dictionary.search(query).count === 0;
  return firstHeadwords(dictionary, query, within).some((word) => headwords.includes(word));
}
