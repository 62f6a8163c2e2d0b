import { createHash } from "node:crypto";

import type { Bundle } from "@/lib/core/dictionary/bundle";
import { packBundle } from "@/lib/core/dictionary/pack/pack-bundle";
import { buildLessons } from "@/lib/core/lessons/build-lessons";
import { readLexicon } from "../lexicon/read-lexicon";
import { readLessonFiles } from "./read-lessons";
import { loadRussianMorphology } from "./russian-morphology";

const VERSION_LENGTH = 12;

/** The whole lexicon, packed, and the lessons. Its version is a digest of its content. */
export async function buildBundle(): Promise<Bundle> {
  const entries = readLexicon();
  const verbs = entries.map(({ verb }) => verb);
  const lessons = buildLessons(readLessonFiles(), verbs);
  const bundle = { ...packBundle(entries, await loadRussianMorphology()), lessons };
  const digest = createHash("sha256").update(JSON.stringify(bundle)).digest("hex");
  return { ...bundle, about: { version: digest.slice(0, VERSION_LENGTH) } };
}
