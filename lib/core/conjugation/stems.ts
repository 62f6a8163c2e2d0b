/** Each binyan's prefix and vowels in every form, in the notation of template.ts. */
import { isGuttural, needsPatah } from "../hebrew/letter";
import type { Binyan, Tense } from "./grammar";
import { hasWeakLast, isHeavy, isHollow } from "./pattern";
import type { Pattern } from "./pattern";

/** `passive` is paal's passive participle. */
export type Form = Tense | "infinitive" | "noun" | "passive";
export type StemKind = "stem" | "hollow-stem" | "contracted-stem" | "polel-stem" | "long-stem";
type Stems = Partial<Record<Form, string>>;

function stems(...[past, present, future, imperative, infinitive, noun, passive]: string[]): Stems {
  return { past, present, future, imperative, infinitive, noun, passive };
}

// `*` is paal's future vowel, which differs from verb to verb.
// prettier-ignore
const STRONG: Record<Binyan, Stems> = {
  //             past           present        future         imperative     infinitive       noun           passive
  paal:    stems("1A~2a3",      "1O2E3",       "Pi|1.2*3",    "1,2*3",       "li|1.2o3",      "1,2I3",       "1A~2U3"),
  nifal:   stems("ni|1.2a3",    "ni|1.2A3",    "Pi|1:A2E3",   "hi|1:A2E3",   "l,hi|1:A2E3",   "hi|1:A2E3"),
  piel:    stems("1i2:E3",      "m,|1a2:E3",   "P,|1a2:E3",   "1a2:E3",      "l,|1a2:E3",     "1i2:U3"),
  pual:    stems("1u2:a3",      "m,|1u2:A3",   "P,|1u2:a3"),
  hifil:   stems("hi|1.2I3",    "ma|1.2I3",    "Pa|1.2I3",    "ha|1.2I3",    "l,ha|1.2I3",    "ha|1.2A3"),
  hufal:   stems("hu|1.2a3",    "mu|1.2A3",    "Pu|1.2a3"),
  hitpael: stems("hit.|1a2:E3", "mit.|1a2:E3", "Pit.|1a2:E3", "hit.|1a2:E3", "l,hit.|1a2:E3", "hit.|1a2:E3"),
};

// prettier-ignore
const HOLLOW: Partial<Record<Binyan, Stems>> = {
  paal:    stems("1A3",         "1A3",         "PA|1*3",      "1*3",         "lA|1*3",        "1I3",         "1U3"),
  nifal:   stems("nA~|1O3",     "nA~|1O3",     "Pi|1:O3",     "hi|1:O3",     "l,hi|1:O3",     "hi|1:O3"),
  hifil:   stems("hE~|1I3",     "mE~|1I3",     "PA|1I3",      "hA|1I3",      "l,hA|1I3",      "hE~|1A3"),
  hufal:   stems("hU|1a3",      "mU|1A3",      "PU|1a3"),
};

// prettier-ignore
const CONTRACTED: Partial<Record<Binyan, Stems>> = {
  paal:    stems("1a3",         "1a3",         "PA|1o3",      "1o3",         "lA|1o3"),
  nifal:   stems("nA~|1a3",     "nA~|1A3",     "Pi|1:a3",     "hi|1:a3",     "l,hi|1:E3",     "hi|1:a3"),
  hifil:   stems("hE~|1E3",     "mE~|1E3",     "PA|1E3",      "hA|1E3",      "l,hA|1E3",      "hE~|1A3"),
  hufal:   HOLLOW.hufal,
};

// prettier-ignore
const POLEL: Partial<Record<Binyan, Stems>> = {
  piel:    stems("1O2E3",       "m,|1O2E3",    "P,|1O2E3",    "1O2E3",       "l,|1O2E3"),
  pual:    stems("1O2a3",       "m,|1O2A3",    "P,|1O2a3"),
  hitpael: stems("hit.|1O2E3",  "mit.|1O2E3",  "Pit.|1O2E3",  "hit.|1O2E3",  "l,hit.|1O2E3",  "hit.|1O2E3"),
};

const TABLES = {
  stem: STRONG,
  "long-stem": STRONG,
  "hollow-stem": HOLLOW,
  "contracted-stem": CONTRACTED,
  "polel-stem": POLEL,
} satisfies Record<StemKind, Partial<Record<Binyan, Stems>>>;

export function stemKind(pattern: Pattern, form: Form): StemKind {
  const { classes } = pattern;
  const staysFull = classes.has("full-past") && (form === "past" || form === "present");
  if (classes.has("polel")) return "polel-stem";
  if (classes.has("contracted") && !staysFull) return "contracted-stem";
  if (!isHeavy(pattern) && isHollow(pattern)) return "hollow-stem";
  return pattern.root.length > 3 ? "long-stem" : "stem";
}

/** The code of the vowel in paal's future and imperative: יִכְתֹּב, יִלְמַד, יֵשֵׁב, יָקוּם, יָשִׁיר, יָבוֹא. */
export function paalVowel(pattern: Pattern, form: Form): string {
  const { root, classes } = pattern;
  const [first, middle, last] = root;
  if (!first || !middle || !last) return "o";
  if (isHollow(pattern)) return classes.has("o-future") ? "O" : middle.char === "י" ? "I" : "U";
  if (classes.has("e-future")) return needsPatah(last) ? "a" : "E";
  if (classes.has("o-future") || hasWeakLast(pattern)) return "o";
  const takesA =
    classes.has("a-future") ||
    isGuttural(middle) ||
    isGuttural(last) ||
    (first.char === "י" && !classes.has("drop")) ||
    (classes.has("o-prefix") && form === "future");
  return takesA ? "a" : "o";
}

/** Whether paal's infinitive loses the first root letter and ends in ת: לָשֶׁבֶת, לָקַחַת. */
export function hasInfinitiveInT({ classes }: Pattern): boolean {
  return classes.has("e-future") || classes.has("t-infinitive");
}

/** The stems that a class word puts in place of the table's. */
function classStem(pattern: Pattern, form: Form, kind: StemKind): string | undefined {
  const { binyan, classes } = pattern;
  if (classes.has("doubling") && (form === "past" || form === "present")) return "ni|1:O3";
  if (form === "infinitive" && hasInfinitiveInT(pattern)) return "lA|1,2E3";
  if (
    (form === "past" && classes.has("e-past")) ||
    (form === "present" && classes.has("e-present"))
  ) {
    if (binyan === "nifal") return "nA~|1E3";
    return kind === "stem" ? "1A~2E3" : "1E3";
  }
  if (form === "past" && binyan === "hifil" && classes.has("e-prefix")) return "he|1.2I3";
  return undefined;
}

export function stemTemplate(pattern: Pattern, form: Form): string {
  const kind = stemKind(pattern, form);
  const template =
    classStem(pattern, form, kind) ??
    TABLES[kind][pattern.binyan]?.[form] ??
    STRONG[pattern.binyan][form];
  if (!template) throw new Error(`${pattern.binyan} has no ${form}`);
  return template.replace("*", () => paalVowel(pattern, form));
}
