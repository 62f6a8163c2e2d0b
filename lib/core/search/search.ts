import { BINYANIM } from "../conjugation/grammar";
import type { Bundle } from "../dictionary/bundle";
import { numberAt } from "../dictionary/packed";
import { unpackId, unpackSummary, verbCount } from "../dictionary/unpack";
import { cleanTyped } from "../hebrew/typed-text";
import { explain } from "./explain";
import { findHebrew } from "./hebrew/find-hebrew";
import { Ranking } from "./ranking";
import type { Placed } from "./ranking";
import { findRussian } from "./russian/find-russian";
import { findSound } from "./sound/find-sound";
import { MAX_QUERY_LENGTH } from "./types";
import type { ListOrder, SearchOptions, SearchResult, SearchRow } from "./types";

/** The results before any filter. */
interface Listing {
  count: number;
  at: (index: number) => Placed | { verb: number } | undefined;
}

function listAll(bundle: Bundle, order: ListOrder = "alphabetical"): Listing {
  const { alphabetical } = bundle.verbs;
  return {
    count: verbCount(bundle),
    at: (index) => ({ verb: order === "frequency" ? index : numberAt(alphabetical, index) }),
  };
}

/** In text of both languages, the one that comes first decides. */
function listMatches(bundle: Bundle, text: string): Listing {
  const ranking = new Ranking();
  const hebrewAt = text.search(/[א-ת]/);
  const russianAt = text.search(/[а-яёА-ЯЁ]/);
  if (hebrewAt < 0 && russianAt < 0) findSound(bundle, text, ranking);
  else if (russianAt < 0 || (hebrewAt >= 0 && hebrewAt < russianAt))
    findHebrew(bundle, text, ranking);
  else {
    findRussian(bundle, text, ranking);
    if (hebrewAt >= 0 && ranking.count === 0) findHebrew(bundle, text, ranking);
  }
  return ranking;
}

/** The indexes in the listing that pass the filters, or null if there are no filters. */
function applyFilters(bundle: Bundle, listing: Listing, options: SearchOptions): number[] | null {
  const { binyanim = [], ids } = options;
  if (binyanim.length === 0 && !ids) return null;
  const wanted = BINYANIM.map((binyan) => binyanim.length === 0 || binyanim.includes(binyan));
  const kept: number[] = [];
  for (let index = 0, { count } = listing; index < count; index++) {
    const verb = listing.at(index)?.verb ?? 0;
    if (!wanted[numberAt(bundle.verbs.binyanim, verb)]) continue;
    if (!ids || ids.has(unpackId(bundle, verb))) kept.push(index);
  }
  return kept;
}

export function search(bundle: Bundle, query: string, options: SearchOptions): SearchResult {
  const tooLong = query.length > MAX_QUERY_LENGTH;
  const text = tooLong ? null : cleanTyped(query);
  const listing =
    text === null
      ? new Ranking()
      : text
        ? listMatches(bundle, text)
        : listAll(bundle, options.order);
  const kept = applyFilters(bundle, listing, options);
  const count = kept ? kept.length : listing.count;
  const rows = new Map<number, SearchRow>();

  function itemAt(index: number): Placed | { verb: number } {
    const item = index >= 0 && index < count ? listing.at(kept?.[index] ?? index) : undefined;
    if (!item) throw new RangeError(`there is no row ${index} among ${count}`);
    return item;
  }

  function rowAt(index: number): SearchRow {
    let row = rows.get(index);
    if (!row) {
      const item = itemAt(index);
      const verb = unpackSummary(bundle, item.verb);
      row = { verb, match: "reason" in item ? explain(bundle, item, verb) : null };
      rows.set(index, row);
    }
    return row;
  }

  return {
    status: tooLong ? "tooLong" : "ok",
    count,
    hiddenCount: listing.count - count,
    rowAt,
    idAt: (index) => unpackId(bundle, itemAt(index).verb),
  };
}
