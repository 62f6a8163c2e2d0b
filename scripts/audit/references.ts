/** Reads the public reference tables. docs/accuracy.md says what they are. */
import { readFileSync } from "node:fs";
import path from "node:path";

import { CELL_FEATURES, CELLS } from "@/lib/core/conjugation/grammar";
import type { Slot } from "@/lib/core/conjugation/pattern";

/** A table's rows without its header. */
export function readTable(folder: string, name: string): string[][] {
  const lines = readFileSync(path.join(folder, name), "utf8").trimEnd().split("\n");
  return lines.slice(1).map((line) => line.split("\t"));
}

const SLOTS = new Map<string, Slot>([
  ["infinitive", "infinitive"],
  ...CELLS.map((cell): [string, Slot] => {
    const { tense, person, number, gender } = CELL_FEATURES[cell];
    return [[tense, person, number, gender].join("."), cell];
  }),
]);

export interface WiktionaryVerb {
  lemma: string;
  cells: Map<Slot, string>;
}

export function readWiktionary(folder: string): WiktionaryVerb[] {
  const verbs = new Map<string, WiktionaryVerb>();
  for (const [lemma = "", name = "", form = ""] of readTable(folder, "wiktionary-pointed.tsv")) {
    const verb = verbs.get(lemma) ?? { lemma, cells: new Map<Slot, string>() };
    const slot = SLOTS.get(name);
    if (slot) verb.cells.set(slot, form);
    verbs.set(lemma, verb);
  }
  return [...verbs.values()];
}

/** Tomer's paradigms: each is a verb's forms, unlabelled. */
export function readTomer(folder: string): string[][] {
  return readTable(folder, "tomer-forms.tsv").map(([forms = ""]) => forms.split(" "));
}
