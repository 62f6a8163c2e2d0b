import fc from "fast-check";

import { writeWord } from "../hebrew/write-word";
import { conjugate, mainLetters, passiveParticiple, verbalNoun } from "./conjugate";
import { BINYANIM } from "./grammar";
import { parsePattern } from "./pattern";
import type { Slot } from "./pattern";
import { describePeculiarity } from "./peculiarity";
import { buildSteps } from "./steps";

const nfc = (text: string) => text.normalize("NFC");
const word = (pattern: string, slot: Slot) => writeWord(mainLetters(parsePattern(pattern), slot));

test.each<[string, Slot, string]>([
  ["כתב paal", "future.2mp", "תִּ|כְתְּב|וּ"],
  ["כתב paal", "present.mp", "|כּוֹתְבִ|ים"],
  ["כתב paal", "past.3fs", "|כָּתְבָ|ה"],
  ["כנס nifal", "past.1s", "נִ|כְנַסְ|תִּי"],
  ["לבש hitpael", "present.ms", "מִתְ|לַבֵּשׁ|"],
  ["שמש hitpael", "past.3ms", "הִ|שְׁתַּמֵּשׁ|"],
  ["קנה paal", "infinitive", "לִ|קְנ|וֹת"],
  ["בין hifil", "past.1p", "הֵ|בַ|נּוּ"],
])("%s %s splits as %s", (pattern, slot, parts) => {
  const { prefix, stem, suffix } = word(pattern, slot);
  expect([prefix, stem, suffix].join("|")).toBe(nfc(parts));
});

test("hitpael's swapped ת is marked inside the stem, in both spellings", () => {
  const { segments } = word("צלם hitpael", "past.3ms");
  expect(segments.map(({ role, plain }) => `${role} ${plain}`)).toEqual([
    "prefix ה",
    "stem צ",
    "infix ט",
    "stem לם",
  ]);
});

test.each([
  ["כתב paal", "past.2mp", "כְּתַבְתֶּם spoken כָּתַבְתֶּם"],
  ["כתב paal", "future.3fp", "יִכְתְּבוּ literary תִּכְתֹּבְנָה"],
  ["קום paal", "imperative.2fp", "קוּמוּ literary קֹמְנָה"],
  ["חזר paal hataf", "future.3ms", "יַחֲזֹר alternative יַחְזֹר"],
  ["עבר hufal", "past.3fs", "הֻעַבְרָה alternative הָעָבְרָה"],
  ["דבר piel", "past.2mp", "דִּבַּרְתֶּם"],
])("%s %s holds %s", (pattern, name, expected) => {
  const cell = conjugate(parsePattern(pattern)).find(({ cell }) => cell === name);
  expect([cell?.main.text, cell?.variant?.label, cell?.variant?.word.text].join(" ").trim()).toBe(
    nfc(expected),
  );
});

test.each([
  ["כתב paal", "כְּתִיבָה כתיבה"],
  ["קנה paal", "קְנִיָּה קנייה"],
  ["שיר paal", "שִׁירָה שירה"],
  ["רשם nifal", "הֵרָשְׁמוּת הירשמות"],
  ["סים piel", "סִיּוּם סיום"],
  ["כון piel", "כִּוּוּן כיוון"],
  ["תאר piel", "תֵּאוּר תיאור"],
  ["נסה piel", "נִסּוּי ניסוי"],
  ["קום hifil", "הֲקָמָה הקמה"],
  ["עור hifil", "הֶעָרָה הערה"],
  ["פנה hifil", "הַפְנָיָה הפניה"],
  ["גלה hitpael", "הִתְגַּלּוּת התגלות"],
])("the verbal noun of %s is %s", (pattern, expected) => {
  const { text, plain } = verbalNoun(parsePattern(pattern));
  expect(`${text} ${plain}`).toBe(nfc(expected));
});

test.each([
  ["סגר paal", "סָגוּר סְגוּרָה סְגוּרִים סְגוּרוֹת"],
  ["בנה paal", "בָּנוּי בְּנוּיָה בְּנוּיִים בְּנוּיוֹת"],
  ["פתח paal", "פָּתוּחַ פְּתוּחָה פְּתוּחִים פְּתוּחוֹת"],
  ["בשל piel", "מְבֻשָּׁל מְבֻשֶּׁלֶת מְבֻשָּׁלִים מְבֻשָּׁלוֹת"],
])("the passive participle of %s is %s", (pattern, expected) => {
  expect(passiveParticiple(parsePattern(pattern)).map(({ text }) => text)).toEqual(
    nfc(expected).split(" "),
  );
});

test("the steps name the rules that changed the word", () => {
  const steps = buildSteps(parsePattern("נפל paal drop"), "future.3mp");
  expect(steps.map(({ rule }) => rule)).toEqual([
    "stem",
    "prefix",
    "ending",
    "vowel-drops",
    "first-letter-merges",
  ]);
  expect(steps.at(-1)?.word.text).toBe(nfc("יִפְּלוּ"));
});

test("a verb's peculiarity names its weak letter", () => {
  expect(describePeculiarity(parsePattern("נפל paal drop"))).toBe(
    "Первая буква корня נ выпадает в будущем времени и инфинитиве.",
  );
});

test("any strong root keeps its letters, in order, in every form of every binyan", () => {
  const letter = fc.constantFrom(..."בגדחטכלמסעפקר");
  fc.assert(
    fc.property(fc.tuple(letter, letter, letter), fc.constantFrom(...BINYANIM), (root, binyan) => {
      const inOrder = new RegExp(
        root
          .join(".*")
          .replace(/[כמפ]/g, (char) => ({ כ: "[כך]", מ: "[מם]", פ: "[פף]" })[char] ?? char),
      );
      for (const { main } of conjugate(parsePattern(`${root.join("")} ${binyan}`)))
        expect(main.stem).toMatch(inOrder);
    }),
    { seed: 7, numRuns: 200 },
  );
});
