/** Rewrites data/frequency-order.txt from the public frequency lists. */
import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import { program } from "commander";

import { readTable } from "./audit/references";
import { estimateFrequencies } from "./lexicon/estimate-frequency";
import { FREQUENCY_ORDER_FILE, readLexicon } from "./lexicon/read-lexicon";

/** A list's counts by word. The word is its first column, and the count its last. */
function readCounts(folder: string, name: string): Map<string, number> {
  const counts = new Map<string, number>();
  for (const row of readTable(folder, name)) {
    const word = (row[0] ?? "").replaceAll("'", "׳");
    counts.set(word, (counts.get(word) ?? 0) + Number(row[row.length - 1]));
  }
  return counts;
}

function readCorrections(): Map<string, number> {
  const text = readFileSync(path.join(__dirname, "../data/frequency-corrections.txt"), "utf8");
  const rows = [...text.matchAll(/^([a-z]\S*) (\S+)/gm)];
  return new Map(rows.map(([, id = "", factor]) => [id, Number(factor)]));
}

function rankVerbs(folder: string): void {
  const corrections = readCorrections();
  const entries = readLexicon().sort((a, b) => (a.verb.id < b.verb.id ? -1 : 1));
  const spoken = estimateFrequencies(entries, readCounts(folder, "frequency-spoken.tsv"));
  const written = estimateFrequencies(entries, readCounts(folder, "frequency-written.tsv"));
  const ranked = entries
    .map(({ verb }, at) => {
      // A literary verb's count comes mostly from the everyday words that are spelt like its forms.
      const weight = corrections.get(verb.id) ?? (verb.style === "literary" ? 0.1 : 1);
      return { id: verb.id, score: weight * ((spoken[at] ?? 0) + (written[at] ?? 0)) };
    })
    .sort((a, b) => b.score - a.score);
  const heading = "# Verb ids, commonest first. Written by `npm run rank-verbs`.";
  writeFileSync(FREQUENCY_ORDER_FILE, [heading, ...ranked.map(({ id }) => id), ""].join("\n"));
  console.log(`Ranked ${ranked.length} verbs.`);
}

program.argument("<reference folder>").action(rankVerbs).parse();
