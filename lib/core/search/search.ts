import type { Bundle } from "../dictionary/bundle";
import { numberAt } from "../dictionary/packed";
import { unpackId, unpackSummary, verbCount } from "../dictionary/unpack";
import { cleanTyped, stripMarks } from "../hebrew/typed-text";
import { MAX_QUERY_LENGTH } from "./types";
import type { SearchOptions, SearchResult, SearchRow } from "./types";

export function search(bundle: Bundle, query: string, options: SearchOptions): SearchResult {
  const tooLong = query.length > MAX_QUERY_LENGTH;
  const text = stripMarks(cleanTyped(query)).toLowerCase();
  const found: { verb: number; row: SearchRow }[] = [];
  let hiddenCount = 0;
  for (let at = 0; !tooLong && at < verbCount(bundle); at++) {
    const byRank = text !== "" || options.order === "frequency";
    const verb = byRank ? at : numberAt(bundle.verbs.alphabetical, at);
    const summary = unpackSummary(bundle, verb);
    const words = [summary.infinitivePlain, summary.root.join(""), ...summary.translations];
    if (!words.some((word) => word.startsWith(text))) continue;
    const { binyanim = [], ids } = options;
    if (
      (binyanim.length > 0 && !binyanim.includes(summary.binyan)) ||
      ids?.has(summary.id) === false
    )
      hiddenCount++;
    else found.push({ verb, row: { verb: summary, match: null } });
  }
  function at(index: number): { verb: number; row: SearchRow } {
    const hit = found[index];
    if (!hit) throw new RangeError(`there is no row ${index}`);
    return hit;
  }
  return {
    status: tooLong ? "tooLong" : "ok",
    count: found.length,
    hiddenCount,
    rowAt: (index) => at(index).row,
    idAt: (index) => unpackId(bundle, at(index).verb),
  };
}
