/** A verb's whole table, its headword and the words derived from it. */
import type { Letter } from "../hebrew/letter";
import { readPointed } from "../hebrew/read-pointed";
import { writeWord } from "../hebrew/write-word";
import type { WrittenWord } from "../hebrew/written-word";
import { derive } from "./derive";
import type { Observer } from "./derive";
import type { Target } from "./endings";
import { CELL_FEATURES, CELLS } from "./grammar";
import type { Cell, Tense, VariantLabel } from "./grammar";
import { otherStandard } from "./other-standard";
import { isPassive, reclassify } from "./pattern";
import type { Pattern, Slot } from "./pattern";
import type { Form } from "./stems";

export interface TableCell {
  cell: Cell;
  main: WrittenWord;
  variant: { label: VariantLabel; word: WrittenWord } | null;
}

/** The feminine plurals that everyday speech replaces with the masculine. */
const EVERYDAY_PLURALS: Partial<Record<Slot, Cell>> = {
  "future.2fp": "future.2mp",
  "future.3fp": "future.3mp",
  "imperative.2fp": "imperative.2mp",
};
const PARTICIPLE_SUBJECTS = ["ms", "fs", "mp", "fp"];

function targetOf(slot: Slot): Target {
  const [form, subject = ""] = slot.split(".");
  return { form: form as Form, subject };
}

export function hasForm(pattern: Pattern, form: Tense | "infinitive"): boolean {
  if (isPassive(pattern) && (form === "imperative" || form === "infinitive")) return false;
  return !pattern.classes.has(`no-${form}`);
}

function slotLetters(pattern: Pattern, slot: Slot, observe?: Observer): Letter[] {
  const listed = pattern.exceptions.get(slot)?.[0];
  if (!listed) return derive(pattern, targetOf(slot), observe);
  const letters = readPointed(listed);
  observe?.("exception", letters);
  return letters;
}

/** The letters of a slot's main form. */
export function mainLetters(pattern: Pattern, slot: Slot, observe?: Observer): Letter[] {
  return slotLetters(pattern, EVERYDAY_PLURALS[slot] ?? slot, observe);
}

function secondForm(
  pattern: Pattern,
  other: Pattern | null,
  cell: Cell,
): [VariantLabel, Letter[]] | null {
  if (cell in EVERYDAY_PLURALS) return ["literary", slotLetters(pattern, cell)];
  const isPastPlural = cell === "past.2mp" || cell === "past.2fp";
  const listed = pattern.exceptions.get(cell);
  if (listed)
    return listed[1] ? [isPastPlural ? "spoken" : "alternative", readPointed(listed[1])] : null;
  if (isPastPlural && (pattern.binyan === "paal" || pattern.binyan === "hifil"))
    return ["spoken", derive(pattern, { ...targetOf(cell), spoken: true })];
  return other && ["alternative", derive(other, targetOf(cell))];
}

/** Every cell that the verb has, in the order of `CELLS`. */
export function conjugate(pattern: Pattern): TableCell[] {
  const other = otherStandard(pattern);
  return CELLS.filter((cell) => hasForm(pattern, CELL_FEATURES[cell].tense)).map((cell) => {
    const main = writeWord(mainLetters(pattern, cell));
    const second = secondForm(pattern, other, cell);
    const variant = second && { label: second[0], word: writeWord(second[1]) };
    return { cell, main, variant: variant?.word.text === main.text ? null : variant };
  });
}

/** The infinitive, or past 3ms where there is none. */
export function headwordSlot(pattern: Pattern): Slot {
  return hasForm(pattern, "infinitive") ? "infinitive" : "past.3ms";
}

export function verbalNoun(pattern: Pattern): WrittenWord {
  return writeWord(derive(pattern, { form: "noun", subject: "" }));
}

/** The four forms of כָּתוּב, מְדֻבָּר or מֻזְמָן. */
export function passiveParticiple(pattern: Pattern): WrittenWord[] {
  const { binyan } = pattern;
  if (binyan !== "paal" && binyan !== "piel" && binyan !== "hifil") {
    throw new Error(`${binyan} has no passive participle`);
  }
  const source: Pattern = {
    ...reclassify(pattern, ["ei"], []),
    binyan: ({ paal: "paal", piel: "pual", hifil: "hufal" } as const)[binyan],
  };
  const form = binyan === "paal" ? "passive" : "present";
  return PARTICIPLE_SUBJECTS.map((subject) => writeWord(derive(source, { form, subject })));
}
