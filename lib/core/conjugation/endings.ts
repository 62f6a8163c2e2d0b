/** The personal prefixes and the endings, in the notation of template.ts. */
import { hasWeakLast } from "./pattern";
import type { Pattern } from "./pattern";
import { hasInfinitiveInT, stemKind } from "./stems";
import type { Form } from "./stems";

/**
 * How an ending acts on the stem. `vowel`: כָּתְבָה. `consonant`: כָּתַבְתִּי. `heavy` takes the stress:
 * כְּתַבְתֶּם. `na`: תִּכְתֹּבְנָה. `segolate`: כּוֹתֶבֶת. `nominal`: כּוֹתְבִים, כְּתִיבָה.
 */
export type EndingKind = "none" | "vowel" | "consonant" | "heavy" | "na" | "segolate" | "nominal";

export interface Ending {
  kind: EndingKind;
  /** Starts with the last root letter, to give its vowel. */
  template: string;
}

/** One form to build. `subject` is the part of a cell's name after the dot, or empty. */
export interface Target {
  form: Form;
  subject: string;
  /** Past 2pl with the stress of the other persons. */
  spoken?: boolean;
}

const NONE: Ending = { kind: "none", template: "3" };
const SEGOLATE: Ending = { kind: "segolate", template: "3et" };
const FEMININE: Ending = { kind: "nominal", template: "3AH" };
const PLURAL: Ending = { kind: "vowel", template: "3U" };
const NA: Ending = { kind: "na", template: "3.nAH" };

const PAST: Record<string, Ending> = {
  "1s": { kind: "consonant", template: "3.tI" },
  "2ms": { kind: "consonant", template: "3.tA" },
  "2fs": { kind: "consonant", template: "3.t." },
  "3fs": { kind: "vowel", template: "3AH" },
  "1p": { kind: "consonant", template: "3.nU" },
  "2mp": { kind: "heavy", template: "3.tem" },
  "2fp": { kind: "heavy", template: "3.ten" },
  "3p": PLURAL,
};

const FUTURE: Record<string, Ending> = {
  "2fs": { kind: "vowel", template: "3I" },
  "2mp": PLURAL,
  "3mp": PLURAL,
  "2fp": NA,
  "3fp": NA,
};

const PARTICIPLE: Record<string, Ending> = {
  mp: { kind: "nominal", template: "3Im" },
  fp: { kind: "nominal", template: "3Ot" },
};

const PERSONAL_PREFIXES: Record<string, string> = { "1s": "א", "1p": "נ", "3ms": "י", "3mp": "י" };

export function personalPrefix(subject: string): string {
  return PERSONAL_PREFIXES[subject] ?? "ת";
}

/** כּוֹתֶבֶת, but מַזְמִינָה, קָמָה, יְשֵׁנָה and קוֹנָה. */
function presentFeminine(pattern: Pattern): Ending {
  const { binyan, classes } = pattern;
  if (binyan === "hufal") return classes.has("a-feminine") ? FEMININE : SEGOLATE;
  if (hasWeakLast(pattern)) return binyan === "nifal" ? SEGOLATE : FEMININE;
  if (classes.has("doubling")) return SEGOLATE;
  const shortStem = /^(hollow|contracted)/.test(stemKind(pattern, "present"));
  return binyan === "hifil" || shortStem || classes.has("e-present") ? FEMININE : SEGOLATE;
}

function nounEnding({ binyan }: Pattern): Ending {
  if (binyan === "piel") return NONE;
  return binyan === "paal" || binyan === "hifil" ? FEMININE : { kind: "nominal", template: "3Ut" };
}

export function endingOf(pattern: Pattern, { form, subject, spoken }: Target): Ending {
  switch (form) {
    case "past": {
      const ending = PAST[subject] ?? NONE;
      return spoken ? { ...ending, kind: "consonant" } : ending;
    }
    case "future":
    case "imperative":
      return FUTURE[subject] ?? NONE;
    case "present":
      return subject === "fs" ? presentFeminine(pattern) : (PARTICIPLE[subject] ?? NONE);
    case "passive":
      return subject === "fs" ? FEMININE : (PARTICIPLE[subject] ?? NONE);
    case "infinitive":
      return hasInfinitiveInT(pattern) ? SEGOLATE : NONE;
    case "noun":
      return nounEnding(pattern);
  }
}
