import type { Binyan, VariantLabel } from "../conjugation/grammar";
import type { Place } from "../dictionary/slots";
import type { VerbSummary } from "../dictionary/types";

export const MAX_QUERY_LENGTH = 200;

export type ListOrder = "alphabetical" | "frequency";

export interface SearchOptions {
  /** Keeps verbs of these binyanim. Empty or absent keeps all. */
  binyanim?: readonly Binyan[];
  /** Keeps only these verbs, as for "in my list". An empty set keeps none. */
  ids?: ReadonlySet<string>;
  /** The order for an empty query, alphabetical by default. Matches are always best first. */
  order?: ListOrder;
}

/** One way to read the matched word: כתבת is both כָּתַבְתָּ and כָּתַבְתְּ. */
export interface Reading {
  place: Place;
  text: string;
  plain: string;
  variantLabel: VariantLabel | null;
}

interface Closeness {
  /** The query is only the beginning of what it matched. */
  unfinished: boolean;
  /** It matched only after a letter was changed or a word was left out. */
  approximate: boolean;
}

export type Match = Closeness &
  (
    | {
        kind: "form";
        /** Never empty, and the likeliest first. */
        readings: Reading[];
        /** The letters typed before the word, such as וכש, or "". */
        proclitic: string;
      }
    | { kind: "root" }
    | {
        kind: "sense";
        /** The index in `translations`, or null for the translation of a derived word. */
        senseIndex: number | null;
        /** The translation that matched. */
        text: string;
        /** The derived word that `text` translates. */
        derived: Reading | null;
      }
    | { kind: "sound"; readings: Reading[]; transcription: string }
  );

export interface SearchRow {
  verb: VerbSummary;
  /** Null when the query is empty. */
  match: Match | null;
}

export interface SearchResult {
  /** A query over `MAX_QUERY_LENGTH` characters is `tooLong`, and has no rows. */
  status: "ok" | "tooLong";
  count: number;
  /** How many more verbs would show without the filters. */
  hiddenCount: number;
  /** Builds one row, for `0 <= index < count`. Asking again gives the same object. */
  rowAt: (index: number) => SearchRow;
  /** The row's verb id, without building the row. */
  idAt: (index: number) => string;
}
