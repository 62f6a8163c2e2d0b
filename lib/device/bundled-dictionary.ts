/* eslint-disable @typescript-eslint/no-require-imports -- only `require` loads JSON on first use */
import { lazyBundle } from "@/lib/core/dictionary/bundle";
import type { Bundle } from "@/lib/core/dictionary/bundle";
import { createDictionary } from "@/lib/core/dictionary/dictionary";

const bundle = lazyBundle({
  about: () => require("@/assets/generated/dictionary/about.json") as Bundle["about"],
  verbs: () => require("@/assets/generated/dictionary/verbs.json") as Bundle["verbs"],
  details: () => require("@/assets/generated/dictionary/details.json") as Bundle["details"],
  spellings: () => require("@/assets/generated/dictionary/spellings.json") as Bundle["spellings"],
  phonemes: () => require("@/assets/generated/dictionary/phonemes.json") as Bundle["phonemes"],
  derived: () => require("@/assets/generated/dictionary/derived.json") as Bundle["derived"],
  hebrew: () => require("@/assets/generated/dictionary/hebrew.json") as Bundle["hebrew"],
  russian: () => require("@/assets/generated/dictionary/russian.json") as Bundle["russian"],
  sounds: () => require("@/assets/generated/dictionary/sounds.json") as Bundle["sounds"],
  lessons: () => require("@/assets/generated/dictionary/lessons.json") as Bundle["lessons"],
});

/** The dictionary that ships with the app. `npm run build:data` writes its files. */
export const dictionary = createDictionary(bundle);

/** What the first keystroke and the first card would otherwise wait for. */
const NEEDED_SOON = ["hebrew", "spellings", "russian", "sounds", "phonemes", "details"] as const;
const PRELOAD_GAP_MS = 150;

/** Loads a section at a time, with room for a touch in between, until it is stopped. */
export function preloadDictionary(): () => void {
  const timers = NEEDED_SOON.map((section, index) =>
    setTimeout(() => bundle[section], (index + 1) * PRELOAD_GAP_MS),
  );
  return () => timers.forEach(clearTimeout);
}
