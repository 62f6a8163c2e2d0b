import { createDictionary } from "@/lib/core/dictionary/dictionary";
import type { Dictionary } from "@/lib/core/dictionary/dictionary";
import { packBundle } from "@/lib/core/dictionary/pack/pack-bundle";
import { buildLexicon } from "@/lib/core/lexicon/lexicon";

/**
 * A dictionary of a few lexicon lines, commonest first. It knows Russian words only as the lines
 * write them, not their inflected forms.
 */
export function smallDictionary(lines: readonly string[]): Dictionary {
  const entries = buildLexicon([{ name: "test", text: lines.join("\n") }], []);
  const sections = packBundle(entries, () => ({ inflected: [], kindred: [] }));
  return createDictionary({ ...sections, lessons: [], about: { version: "test" } });
}
