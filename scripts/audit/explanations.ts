/** Classes of difference from the references, each with the reason that the dictionary stands. */
import type { Comparison } from "./compare";

const DAGESH = /\u05BC/g;
const SHORT_VOWEL_ON_GUTTURAL = /([אהחע])[\u05B0-\u05B3]/g;

function sameWhen({ ours, theirs }: Comparison, simplify: (form: string) => string): boolean {
  return ours.some((form) => simplify(form) === simplify(theirs));
}

function isVerb(...ids: string[]): (difference: Comparison) => boolean {
  return ({ verb }) => ids.includes(verb.id);
}

/** The first that fits names the class. */
const CLASSES: [reason: string, fits: (difference: Comparison) => boolean][] = [
  [
    "The reference's form is unpointed, or lacks a vowel mark.",
    ({ theirs, ours }) =>
      !/[\u05B0-\u05BB]/.test(theirs) ||
      ours.some((form) =>
        [...form].some(
          (mark, at) =>
            mark < "א" && mark !== "\u05BC" && form.slice(0, at) + form.slice(at + 1) === theirs,
        ),
      ),
  ],
  [
    "Only a dagesh differs. The rules set it by the sound before; a loan verb keeps the sound that people say.",
    (difference) => sameWhen(difference, (form) => form.replace(DAGESH, "")),
  ],
  [
    "A guttural has a hataf in one and a sheva in the other. A mobile sheva must be a hataf; a closing one may be.",
    (difference) =>
      sameWhen(difference, (form) =>
        form.replace(DAGESH, "").replace(SHORT_VOWEL_ON_GUTTURAL, "$1"),
      ),
  ],
  [
    "A last נ or ת merges with the same letter in the ending; Tomer writes both.",
    ({ source, verb, ours }) =>
      source === "Tomer" &&
      /[ןת]/.test(verb.root[verb.root.length - 1] ?? "") &&
      ours.some((form) =>
        /[\u05B5\u05B7\u05B9][\u05BC\u05C1\u05C2]*[נת][\u05B0-\u05B8]?\u05BC/.test(form),
      ),
  ],
  [
    "Before a guttural, hollow hifil's ה takes patah, not a hataf: הַעַרְתֶּם.",
    ({ verb, slot }) =>
      verb.binyan === "hifil" && /^past.2.p/.test(slot) && /[אהחע]/.test(verb.root[0] ?? ""),
  ],
  [
    "A last א with no vowel is silent and takes no sheva.",
    ({ theirs, slot }) => slot.endsWith("fp") && theirs.includes("א\u05B0"),
  ],
  [
    "The cell's second form is the ־נָה one, so it has no room for the verb's other standard pointing.",
    ({ verb, slot }) => slot.endsWith("fp") && /o-future|pual short/.test(verb.pattern),
  ],
  [
    "A stative verb: the reference gives it an ordinary past or present, which is allowed but less usual.",
    ({ verb, slot }) => verb.pattern.includes("e-present") && /^(present|past)/.test(slot),
  ],
  [
    "Tomer has no table for this passive, and the nearest is its active verb's.",
    ({ source, verb }) => source === "Tomer" && verb.pattern.includes("pual polel"),
  ],
  [
    "A last ח or ע turns the stem's vowel to patah before ־נָה and the feminine ת.",
    ({ verb, slot }) =>
      /^(future|imperative).*fp$|^present.fs/.test(slot) &&
      /[חע]/.test(verb.root[verb.root.length - 1] ?? ""),
  ],
  [
    "A hataf before a sheva becomes a full vowel: הֶעֶלְתָה.",
    ({ theirs }) => /[\u05B1-\u05B3][א-ת]\u05B0/.test(theirs),
  ],
  [
    "The reference conjugates an irregular verb by the regular pattern, or mistypes it.",
    ({ verb }) => verb.rootType === "irregular",
  ],
  [
    "A middle guttural gives a future in a; Tomer files the verb under another class.",
    isVerb("bxr-paal", "kes-paal", "ahd-paal", "axz-paal"),
  ],
  [
    "The future in a is the standard one; the reference has the one in o.",
    isVerb("rkb-paal", "kshl-paal", "dlq-paal"),
  ],
  [
    "The imperative keeps י when the infinitive does: יְצֹר. The reference drops it.",
    isVerb("ycr-paal"),
  ],
  ["The imperative is צֵא, as the future is יֵצֵא.", isVerb("yca-paal")],
  ["The reference has the rare past with a merged נ: נִתַּתִּי.", isVerb("ntn-nifal")],
  ["Modern נִדּוֹן; the reference has the older נָדוֹן.", isVerb("dwn-nifal")],
];

export function explain(difference: Comparison): string | undefined {
  return CLASSES.find(([, fits]) => fits(difference))?.[0];
}
