import { createHash } from "node:crypto";

import type { Bundle } from "@/lib/core/dictionary/bundle";
import { packBundle } from "@/lib/core/dictionary/pack/pack-bundle";
import { readLexicon } from "../lexicon/read-lexicon";
import { loadRussianMorphology } from "./russian-morphology";

const VERSION_LENGTH = 12;

/** The whole lexicon, packed. Its version is a digest of its content. */
export async function buildBundle(): Promise<Bundle> {
  const bundle = packBundle(readLexicon(), await loadRussianMorphology());
  const digest = createHash("sha256").update(JSON.stringify(bundle)).digest("hex");
  return { ...bundle, about: { version: digest.slice(0, VERSION_LENGTH) } };
}
