/** Pairs the dictionary's verbs with the references' and compares them cell by cell. */
import type { Slot } from "@/lib/core/conjugation/pattern";
import type { Entry, Verb } from "@/lib/core/dictionary/types";
import { skeleton, stripMarks } from "@/lib/core/hebrew/typed-text";

import type { WiktionaryVerb } from "./references";

export interface Comparison {
  source: "Wiktionary" | "Tomer";
  verb: Verb;
  slot: Slot;
  /** The cell's main form, then any second. Empty where our verb lacks the cell. */
  ours: string[];
  /** For Tomer, the form of his paradigm that is nearest to ours. */
  theirs: string;
  right: boolean;
  /** Whether the other reference has `theirs` too. */
  confirmed: boolean;
}

function cellsOf({ verb, forms }: Entry): Map<Slot, string[]> {
  const cells = new Map<Slot, string[]>(
    verb.hasInfinitive ? [["infinitive", [verb.infinitive]]] : [],
  );
  for (const { cell, text } of forms) cells.set(cell, [...(cells.get(cell) ?? []), text]);
  return cells;
}

function indexBy<T>(items: T[], keys: (item: T) => string[]): Map<string, T[]> {
  const index = new Map<string, T[]>();
  for (const item of items) {
    for (const key of new Set(keys(item))) index.set(key, [...(index.get(key) ?? []), item]);
  }
  return index;
}

/**
 * The candidate whose forms are most like `forms`. Half of them must have the same letters, whatever
 * the marks, so that a verb pointed differently in every cell counts as wrong and not as absent.
 */
function closest<T>(
  candidates: T[],
  formsOf: (item: T) => string[],
  forms: string[],
): T | undefined {
  const scored = candidates.map((item) => {
    const own = formsOf(item);
    const letters = new Set(own.map(stripMarks));
    const alike = forms.filter((form) => letters.has(stripMarks(form))).length;
    return { item, alike, score: alike + forms.filter((form) => own.includes(form)).length };
  });
  const [best] = scored.sort((a, b) => b.score - a.score);
  return best && best.alike >= forms.length / 2 ? best.item : undefined;
}

function likeness(a: string, b: string): number {
  const marks = [...b];
  const common = [...a].filter(
    (mark) => marks.includes(mark) && marks.splice(marks.indexOf(mark), 1),
  );
  const sameLetters = Number(skeleton(a) === skeleton(b)) + Number(stripMarks(a) === stripMarks(b));
  return (
    sameLetters +
    Number(a.slice(-2) === b.slice(-2)) / 2 +
    common.length / Math.max(a.length, b.length)
  );
}

export interface Comparisons {
  cells: Comparison[];
  /** Wiktionary's verbs that the dictionary lacks. */
  missing: string[];
}

export function compare(
  entries: Entry[],
  wiktionary: WiktionaryVerb[],
  tomer: string[][],
): Comparisons {
  const tables = entries.map((entry) => ({ verb: entry.verb, cells: cellsOf(entry) }));
  const ourVerbs = indexBy(tables, ({ cells }) => (cells.get("past.3ms") ?? []).map(skeleton));
  const paradigms = indexBy(tomer, (forms) => forms.slice(0, 12).map(skeleton));
  const inWiktionary = new Set(wiktionary.flatMap(({ cells }) => [...cells.values()]));

  /** Tomer lists a verb once for each way to inflect it, so this joins all that fit. */
  function tomerForms(lemma: string, forms: string[]): Set<string> {
    const candidates = paradigms.get(skeleton(lemma)) ?? [];
    const best = closest(candidates, (paradigm) => paradigm, forms);
    // His paradigms are unlabelled: one with few of these forms is the root's other binyan.
    if (!best || forms.filter((form) => best.includes(form)).length < forms.length / 5)
      return new Set();
    return new Set(candidates.filter((paradigm) => paradigm[3] === best[3]).flat());
  }

  const result: Comparisons = { cells: [], missing: [] };
  for (const { lemma, cells } of wiktionary) {
    const match = closest(
      ourVerbs.get(skeleton(lemma)) ?? [],
      (table) => [...table.cells.values()].flat(),
      [...cells.values()],
    );
    if (!match) {
      result.missing.push(lemma);
      continue;
    }
    const confirming = tomerForms(lemma, [...cells.values()]);
    for (const [slot, theirs] of cells) {
      const ours = match.cells.get(slot) ?? [];
      const [right, confirmed] = [ours.includes(theirs), confirming.has(theirs)];
      result.cells.push({
        source: "Wiktionary",
        verb: match.verb,
        slot,
        ours,
        theirs,
        right,
        confirmed,
      });
    }
  }

  for (const { verb, cells } of tables) {
    const forms = tomerForms(
      cells.get("past.3ms")?.[0] ?? "",
      [...cells.values()].map(([main = ""]) => main),
    );
    for (const [slot, all] of forms.size > 0 ? cells : []) {
      if (slot === "infinitive") continue;
      // The everyday feminine plural is the masculine, which has its own cell.
      const ours = /^(future|imperative).*fp$/.test(slot) ? all.slice(-1) : all;
      const [main = ""] = ours;
      const theirs =
        ours.find((form) => forms.has(form)) ??
        [...forms].sort((a, b) => likeness(main, b) - likeness(main, a))[0] ??
        "";
      const [right, confirmed] = [ours.includes(theirs), inWiktionary.has(theirs)];
      result.cells.push({ source: "Tomer", verb, slot, ours, theirs, right, confirmed });
    }
  }
  return result;
}
