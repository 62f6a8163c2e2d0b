import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { LESSONS_FOLDER } from "@/lib/core/lessons/build-lessons";
import type { LexiconFile } from "@/lib/core/lexicon/lexicon";
import { ROOT } from "../files";

export function readLessonFiles(): LexiconFile[] {
  return readdirSync(path.join(ROOT, LESSONS_FOLDER))
    .filter((name) => name.endsWith(".yaml"))
    .map((name) => `${LESSONS_FOLDER}/${name}`)
    .map((name) => ({ name, text: readFileSync(path.join(ROOT, name), "utf8") }));
}
