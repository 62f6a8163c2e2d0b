/**
 * How unlikely it is that a word is a given form of a given verb. Costs are on the scale of a
 * natural logarithm: each unit is about three times rarer.
 */
import type { Cell } from "../conjugation/grammar";
import { PLACES, SLOT_COUNT } from "../dictionary/slots";
import type { Place } from "../dictionary/slots";
import type { Posting } from "./keys/key-index";

/** A form's posting holds its slot, plus these flags. */
export const SHORT_SPELLING = SLOT_COUNT;
/** A derived word that is also in the table of a relative: מְדֻבָּר under לְדַבֵּר. */
export const IN_ANOTHER_TABLE = SLOT_COUNT * 2;

// prettier-ignore
const CELL_COSTS: Record<Cell, number> = {
  "past.1s": 1.3, "past.2ms": 2, "past.2fs": 2.5, "past.3ms": 0.3, "past.3fs": 1.2,
  "past.1p": 2, "past.2mp": 3.5, "past.2fp": 4.5, "past.3p": 1.2,
  "present.ms": 0.3, "present.fs": 1.1, "present.mp": 1.1, "present.fp": 2,
  "future.1s": 2.6, "future.2ms": 2.2, "future.2fs": 3, "future.3ms": 2, "future.3fs": 2.5,
  "future.1p": 3.2, "future.2mp": 3.2, "future.2fp": 4.5, "future.3mp": 2.5, "future.3fp": 4,
  "imperative.2ms": 4, "imperative.2fs": 4.5, "imperative.2mp": 4.5, "imperative.2fp": 5.5,
};
const INFINITIVE_COST = -1;
const VARIANT_COST = 2;
const DERIVED_COSTS = [2.6, 3.3, 3.3, 4];
export const SHORT_SPELLING_COST = 2.3;
const IN_ANOTHER_TABLE_COST = 6;

function placeCost(place: Place): number {
  switch (place.kind) {
    case "infinitive":
      return INFINITIVE_COST;
    case "cell":
      return CELL_COSTS[place.cell] + (place.variant ? VARIANT_COST : 0);
    case "derived":
      return DERIVED_COSTS[place.formIndex] ?? 0;
  }
}

const SLOT_COSTS = PLACES.map(placeCost);

export function slotOf(detail: number): number {
  return detail % SLOT_COUNT;
}

export function isShortSpelling(detail: number): boolean {
  return detail % IN_ANOTHER_TABLE >= SHORT_SPELLING;
}

/** Zipf's law, flattened at the top. */
export function verbCost(verb: number): number {
  return 1.3 * Math.log(verb + 10);
}

export function formCost({ verb, detail }: Posting): number {
  return (
    verbCost(verb) +
    (SLOT_COSTS[slotOf(detail)] ?? 0) +
    (isShortSpelling(detail) ? SHORT_SPELLING_COST : 0) +
    (detail >= IN_ANOTHER_TABLE ? IN_ANOTHER_TABLE_COST : 0)
  );
}
