import { program } from "commander";

import { dictionary } from "@/lib/device/bundled-dictionary";
import { ensureData } from "./data/ensure-data";
import { describeResults } from "./lookup/describe";
import { printLine } from "./lookup/print-line";

const MAX_IDS = 50;

async function answerEachLine(): Promise<void> {
  for await (const query of readLines()) {
    const { count, idAt } = dictionary.search(query);
    const ids = Array.from({ length: Math.min(count, MAX_IDS) }, (_, index) => idAt(index));
    await printLine(JSON.stringify(ids));
  }
}

/** Only a line feed ends a query: `readline` would also split at a pasted carriage return. */
async function* readLines(): AsyncGenerator<string> {
  let rest = "";
  for await (const chunk of process.stdin.setEncoding("utf8")) {
    const lines = (rest + String(chunk)).split(/\r?\n/);
    rest = lines.pop() ?? "";
    yield* lines;
  }
  if (rest) yield rest;
}

void program
  .name("npm run -s lookup --")
  .description("Searches the dictionary as the app does.")
  .argument("[query...]", "Hebrew, Russian or a transcription")
  .option("--json", `read a query from each line of input, and print its first ${MAX_IDS} verb ids`)
  .action(async (words: string[], { json }: { json?: true }) => {
    if (json && words.length > 0) program.error("error: --json reads its queries from input");
    if (!json && words.length === 0) program.help({ error: true });
    await ensureData();
    await (json ? answerEachLine() : printLine(describeResults(dictionary, words.join(" "))));
  })
  .parseAsync();
