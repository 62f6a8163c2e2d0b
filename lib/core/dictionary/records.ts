/** Forms and derived words, with the fields that follow from their place in a verb's entry. */
import { CELL_FEATURES } from "../conjugation/grammar";
import type { Cell, VariantLabel } from "../conjugation/grammar";
import type { WrittenWord } from "../hebrew/written-word";
import type { Derived, DerivedType, VerbForm } from "./types";

export function makeForm(
  verbId: string,
  cell: Cell,
  word: WrittenWord,
  variantLabel?: VariantLabel,
): VerbForm {
  const form = { id: `${verbId}:${cell}`, verbId, cell, ...CELL_FEATURES[cell], ...word };
  return variantLabel ? { ...form, id: `${form.id}:variant`, variant: true, variantLabel } : form;
}

export function makeDerived(
  verbId: string,
  type: DerivedType,
  translation: string,
  forms: WrittenWord[],
): Derived {
  const [word] = forms;
  if (!word) throw new Error(`the verb has no ${type}`);
  const kind = type === "noun" ? "verbalNoun" : "participle";
  return { id: `${verbId}:${type}`, verbId, kind, type, translation, ...word, forms };
}
