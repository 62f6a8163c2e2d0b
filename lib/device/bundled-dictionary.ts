/* eslint-disable @typescript-eslint/no-require-imports -- only `require` loads JSON on first use */
import { lazyBundle } from "@/lib/core/dictionary/bundle";
import type { Bundle } from "@/lib/core/dictionary/bundle";
import { createDictionary } from "@/lib/core/dictionary/dictionary";

/** The dictionary that ships with the app. `npm run build:data` writes its files. */
export const dictionary = createDictionary(
  lazyBundle({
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
  }),
);
