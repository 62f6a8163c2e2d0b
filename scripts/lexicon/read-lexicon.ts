import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import type { Entry } from "@/lib/core/dictionary/types";
import { buildLexicon } from "@/lib/core/lexicon/lexicon";

const ROOT = path.join(__dirname, "../..");
const LEXICON_FOLDER = "data/lexicon";
export const FREQUENCY_ORDER_FILE = path.join(ROOT, "data/frequency-order.txt");
export const RELEASED_IDS_FILE = path.join(ROOT, "data/released-ids.txt");

/** The ids in a file that has one on each line that is not a comment. */
export function readIds(file: string): string[] {
  return readFileSync(file, "utf8").match(/^[a-z]\S*/gm) ?? [];
}

/** Every verb of data/lexicon, conjugated, commonest first. Throws a `LexiconError` on bad lines. */
export function readLexicon(): Entry[] {
  const files = readdirSync(path.join(ROOT, LEXICON_FOLDER))
    .filter((name) => name.endsWith(".txt"))
    .map((name) => `${LEXICON_FOLDER}/${name}`)
    .map((name) => ({ name, text: readFileSync(path.join(ROOT, name), "utf8") }));
  return buildLexicon(files, readIds(FREQUENCY_ORDER_FILE));
}
