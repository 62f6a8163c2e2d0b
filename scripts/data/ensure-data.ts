import { existsSync, mkdirSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { LexiconError } from "@/lib/core/lexicon/lexicon";
import { digestFiles, ROOT, writeWhole } from "../files";

export const DATA_FOLDER = path.join(ROOT, "assets/generated/dictionary");
/** The digest of the last build's inputs, then the files that it wrote. */
const STAMP_FILE = path.join(DATA_FOLDER, "inputs.txt");

const INPUT_FILES = ["data/frequency-order.txt", "node_modules/az/package.json"];
const INPUT_FOLDERS = [
  "data/lessons",
  "data/lexicon",
  "lib/core/conjugation",
  "lib/core/dictionary",
  "lib/core/hebrew",
  "lib/core/lessons",
  "lib/core/lexicon",
  "lib/core/search",
  "scripts/data",
  "scripts/lexicon",
];

function digestInputs(): string {
  const inFolders = INPUT_FOLDERS.flatMap((folder) =>
    readdirSync(path.join(ROOT, folder), { recursive: true, encoding: "utf8" })
      .filter((name) => /(?<!\.test)\.(ts|txt|yaml)$/.test(name))
      .map((name) => path.join(folder, name)),
  );
  return digestFiles([...INPUT_FILES, ...inFolders.sort()]);
}

function isBuiltFrom(digest: string): boolean {
  if (!existsSync(STAMP_FILE)) return false;
  const [builtFrom, ...files] = readFileSync(STAMP_FILE, "utf8").split("\n");
  return builtFrom === digest && files.every((file) => existsSync(path.join(DATA_FOLDER, file)));
}

/** A file of ASCII loads several times faster, so a few other characters are worth escaping. */
function toJson(section: unknown): string {
  const json = JSON.stringify(section);
  const escaped = json.replace(/[^ -~]/g, (char) => {
    return `\\u${char.charCodeAt(0).toString(16).padStart(4, "0")}`;
  });
  return escaped.length < json.length * 2 ? escaped : json;
}

async function build(digest: string): Promise<void> {
  const { buildBundle } = await import("./build-bundle");
  const sections = Object.entries(await buildBundle());
  mkdirSync(DATA_FOLDER, { recursive: true });
  for (const [name, section] of sections) {
    writeWhole(path.join(DATA_FOLDER, `${name}.json`), toJson(section));
  }
  writeWhole(STAMP_FILE, [digest, ...sections.map(([name]) => `${name}.json`)].join("\n"));
}

/**
 * Builds the bundled dictionary if it is missing or stale, and writes nothing on standard output.
 * Bad lexicon lines are printed as `file:line: cause`, and end the process with status 1.
 */
export async function ensureData(): Promise<void> {
  const digest = digestInputs();
  if (isBuiltFrom(digest)) return;
  console.error("Building the dictionary…");
  try {
    await build(digest);
  } catch (error) {
    if (!(error instanceof LexiconError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
