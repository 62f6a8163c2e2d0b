/** The categories of the Hebrew verb, and the 27 cells of a full table. */

export const BINYANIM = ["paal", "nifal", "piel", "pual", "hifil", "hufal", "hitpael"] as const;
export type Binyan = (typeof BINYANIM)[number];

export const TENSES = ["past", "present", "future", "imperative"] as const;
export type Tense = (typeof TENSES)[number];

export type Person = "1" | "2" | "3" | "none";
export type GrammaticalNumber = "sg" | "pl";
export type Gender = "m" | "f" | "none";

/** Cell names are part of form ids, which stored attempts hold: they never change. */
export const CELLS = [
  "past.1s", "past.2ms", "past.2fs", "past.3ms", "past.3fs",
  "past.1p", "past.2mp", "past.2fp", "past.3p",
  "present.ms", "present.fs", "present.mp", "present.fp",
  "future.1s", "future.2ms", "future.2fs", "future.3ms", "future.3fs",
  "future.1p", "future.2mp", "future.2fp", "future.3mp", "future.3fp",
  "imperative.2ms", "imperative.2fs", "imperative.2mp", "imperative.2fp",
] as const; // prettier-ignore
export type Cell = (typeof CELLS)[number];

export interface CellFeatures {
  tense: Tense;
  person: Person;
  number: GrammaticalNumber;
  gender: Gender;
}

function readCell(cell: Cell): CellFeatures {
  const [tense, subject] = cell.split(".") as [Tense, string];
  return {
    tense,
    person: (/[123]/.exec(subject)?.[0] ?? "none") as Person,
    number: subject.endsWith("s") ? "sg" : "pl",
    gender: (/[mf]/.exec(subject)?.[0] ?? "none") as Gender,
  };
}

export const CELL_FEATURES = Object.fromEntries(
  CELLS.map((cell) => [cell, readCell(cell)]),
) as Record<Cell, CellFeatures>;

/** Why a cell has a second form: the ־נָה plural, the spoken כָּתַבְתֶּם, or another standard form. */
export const VARIANT_LABELS = ["literary", "spoken", "alternative"] as const;
export type VariantLabel = (typeof VARIANT_LABELS)[number];

/** Kinds of root, the one that changes a table most coming first. */
export const ROOT_TYPES = [
  "irregular", "hollow", "lamed-he", "pe-yod", "pe-nun", "doubled",
  "lamed-alef", "pe-alef", "swap", "four-letter", "guttural", "regular",
] as const; // prettier-ignore
export type RootType = (typeof ROOT_TYPES)[number];
