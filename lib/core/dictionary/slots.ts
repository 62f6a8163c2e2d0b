/** Every word that a verb can have gets a number, its slot, which the bundle and the index share. */
import { CELLS } from "../conjugation/grammar";
import type { Cell, VariantLabel } from "../conjugation/grammar";
import type { WrittenWord } from "../hebrew/written-word";
import { DERIVED_TYPES } from "./types";
import type { DerivedType, Entry } from "./types";

/** Where a word stands on the verb's card. */
export type Place =
  | { kind: "infinitive" }
  | { kind: "cell"; cell: Cell; variant: boolean }
  /** `formIndex` is the word's index in `Derived.forms`. */
  | { kind: "derived"; type: DerivedType; formIndex: number };

export const PLACES: readonly Place[] = [
  { kind: "infinitive" },
  ...CELLS.flatMap((cell) =>
    [false, true].map((variant): Place => ({ kind: "cell", cell, variant })),
  ),
  ...DERIVED_TYPES.flatMap((type) =>
    (type === "noun" ? [0] : [0, 1, 2, 3]).map((formIndex): Place => ({
      kind: "derived",
      type,
      formIndex,
    })),
  ),
];

export const SLOT_COUNT = PLACES.length;

export function placeOf(slot: number): Place {
  const place = PLACES[slot];
  if (!place) throw new RangeError(`there is no slot ${slot}`);
  return place;
}

export type SlotWord = WrittenWord & { variantLabel?: VariantLabel };

/** An entry's words by slot, with `undefined` where the verb has none. */
export function wordsBySlot({ verb, forms, derived }: Entry): (SlotWord | undefined)[] {
  return PLACES.map((place) => {
    switch (place.kind) {
      case "infinitive":
        return verb.hasInfinitive ? verb.headword : undefined;
      case "cell":
        return forms.find(({ cell, variant = false }) => {
          return cell === place.cell && variant === place.variant;
        });
      case "derived":
        return derived.find(({ type }) => type === place.type)?.forms[place.formIndex];
    }
  });
}
