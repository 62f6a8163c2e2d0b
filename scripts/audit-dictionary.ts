/** Compares the dictionary with the public references, and fails if it misses a target. */
import { program } from "commander";

import { compare } from "./audit/compare";
import type { Comparison } from "./audit/compare";
import { explain } from "./audit/explanations";
import { checkSpelling } from "./audit/hspell";
import { readTomer, readWiktionary } from "./audit/references";
import { measureRunningText } from "./audit/running-text";
import { ensureData } from "./data/ensure-data";
import { readLexicon } from "./lexicon/read-lexicon";

const MUST_BE_EXPLAINED = 1000;
const SPELL_CHECKED = 2000;
const EXAMPLES = 3;

function printFigure(name: string, right: number, all: number, target?: number): void {
  const percent = (100 * right) / all;
  const missed = target !== undefined && percent < target;
  const goal = target === undefined ? "" : `, target ${target}%${missed ? " MISSED" : ""}`;
  console.log(`${name}: ${percent.toFixed(2)}% (${right} of ${all}${goal})`);
  if (missed) process.exitCode = 1;
}

function printCells(name: string, cells: Comparison[], target?: number): void {
  printFigure(name, cells.filter(({ right }) => right).length, cells.length, target);
}

/** One line for each verb, with its first difference. */
function describeVerbs(differences: Comparison[]): string[] {
  const firstOfVerb = new Map(
    [...differences].reverse().map((difference) => [difference.verb.id, difference]),
  );
  return [...firstOfVerb.values()]
    .sort((a, b) => a.verb.frequencyRank - b.verb.frequencyRank)
    .map(
      ({ verb, slot, ours, theirs, source }) =>
        `    ${verb.id} (rank ${verb.frequencyRank}) ${slot}: ours ${ours.join(" / ") || "none"}, ${source} ${theirs}`,
    );
}

function printDifferences(differences: Comparison[]): void {
  console.log("\nDifferences by class");
  const reasons = differences.map(explain);
  for (const reason of new Set(reasons)) {
    if (!reason) continue;
    const cells = differences.filter((_, at) => reasons[at] === reason);
    const verbs = describeVerbs(cells);
    console.log(`  ${reason} (${cells.length} cells, ${verbs.length} verbs)`);
    console.log(verbs.slice(0, EXAMPLES).join("\n"));
  }
  const unexplained = differences.filter((_, at) => !reasons[at]);
  const common = unexplained.filter(({ verb }) => verb.frequencyRank <= MUST_BE_EXPLAINED);
  console.log(
    `  In no class: ${unexplained.length} cells, ${common.length} of them in the ${MUST_BE_EXPLAINED} commonest verbs`,
  );
  console.log(describeVerbs(unexplained).join("\n"));
  if (common.length > 0) process.exitCode = 1;
}

async function audit(folder: string): Promise<void> {
  await ensureData();
  const entries = readLexicon();
  const reference = readWiktionary(folder);
  const { cells, missing } = compare(entries, reference, readTomer(folder));
  const wiktionary = cells.filter(({ source }) => source === "Wiktionary");
  const { checked, rejected } = checkSpelling(entries.slice(0, SPELL_CHECKED));

  console.log(
    `${entries.length} verbs, ${entries.reduce((sum, { forms }) => sum + forms.length, 0)} forms`,
  );
  printCells(
    "Cells on which Wiktionary and Tomer agree",
    wiktionary.filter(({ confirmed }) => confirmed),
    99.7,
  );
  printCells("All Wiktionary cells", wiktionary, 98.5);
  printCells(
    "Cells found in Tomer's table of the verb",
    cells.filter(({ source }) => source === "Tomer"),
  );
  printFigure(
    "Wiktionary's verbs present",
    reference.length - missing.length,
    reference.length,
    95,
  );
  printFigure(
    `Spellings of the ${SPELL_CHECKED} commonest verbs that hspell accepts`,
    checked - rejected.length,
    checked,
    98,
  );
  console.log(measureRunningText(folder));
  console.log(`Absent: ${missing.join(", ")}`);
  printDifferences(cells.filter(({ right }) => !right));
}

void program.argument("<reference folder>").action(audit).parseAsync();
