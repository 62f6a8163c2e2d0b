/** The words that a verb card marks when it opens, and how its address names them. */
import { CELLS } from "../conjugation/grammar";
import type { Cell } from "../conjugation/grammar";
import type { Place } from "./slots";
import { DERIVED_TYPES } from "./types";
import type { DerivedType } from "./types";

/** `cell` lists cells with commas, the one to scroll to first. */
export interface CardParams {
  cell?: string;
  derived?: string;
}

export interface CardTarget {
  cells: Cell[];
  derived: DerivedType | null;
}

/** `places` are the readings of one word, the likeliest first. */
export function cardParams(places: readonly Place[]): CardParams {
  const [first] = places;
  if (!first || first.kind === "infinitive") return {};
  if (first.kind === "derived") return { derived: first.type };
  const cells = places.flatMap((place) => (place.kind === "cell" ? [place.cell] : []));
  return { cell: [...new Set(cells)].join(",") };
}

/** Ignores whatever is not a name. A parameter that an address repeats comes as an array. */
export function readCardParams(params: Partial<Record<string, string | string[]>>): CardTarget {
  const names = String(params.cell ?? "").split(",");
  return {
    cells: names.flatMap((name) => CELLS.filter((cell) => cell === name)),
    derived: DERIVED_TYPES.find((type) => type === params.derived) ?? null,
  };
}
