import { readFileSync } from "node:fs";
import path from "node:path";

import { BINYANIM, ROOT_TYPES } from "@/lib/core/conjugation/grammar";
import type { WrittenWord } from "@/lib/core/hebrew/written-word";
import { readIds, readLexicon, RELEASED_IDS_FILE } from "@/scripts/lexicon/read-lexicon";

const entries = readLexicon();
const words = entries.flatMap(({ verb, forms, derived }) => [
  verb.headword,
  ...forms,
  ...derived.flatMap((word) => word.forms),
]);

describe("forms, spelling and stress of each class", () => {
  const blocks = readFileSync(path.join(__dirname, "expected-forms.txt"), "utf8")
    .split(/\n(?=[א-ת])/)
    .slice(1)
    .map((block) => block.trim().split(/\n\s*/));

  test.each(blocks.map(([title = "", ...rows]) => [title, rows] as const))("%s", (title, rows) => {
    const [headword, past] = title.split(" ");
    const entry = entries.find(
      ({ verb, forms }) =>
        verb.infinitive === headword &&
        forms.some((form) => form.cell === "past.3ms" && form.text === past),
    );
    const actual = rows.map((row) => {
      const [slot] = row.split(" ");
      const word =
        slot === "infinitive"
          ? entry?.verb.headword
          : entry?.forms.find((form) => form.cell === slot);
      return [slot, word?.text, word?.plain, word?.transcription].join(" ");
    });
    expect(actual).toEqual(rows);
  });
});

const DOTTED = "\\u05BC?(?:\\u05C1|\\u05C2)?";
const WORD_RULES: Record<string, (word: WrittenWord) => boolean> = {
  "its parts join to its text": ({ prefix, stem, suffix, text, plain, segments }) =>
    prefix + stem + suffix === text && segments.map((part) => part.plain).join("") === plain,
  "no part starts with a mark": ({ segments }) =>
    segments.every((part) => /^[א-ת]/.test(part.text) && /^[א-ת]/.test(part.plain)),
  "it has one stress, on a vowel": ({ transcription }) =>
    /^[а-яh]*[аеиоуэюя]\u0301[а-яh]*$/.test(transcription),
  "final letters stand only at the end": ({ text, plain }) =>
    [text, plain].every((word) => !/[ךםןףץ].*[א-ת]/.test(word)),
  "its last letter has its final shape, unless it is a hard פ": ({ text }) =>
    !/[כמנצ][^א-ת]*$|פ(?!.*\u05BC)[^א-ת]*$/.test(text),
  "it is in NFC, with at most one vowel on a letter": ({ text }) =>
    text === text.normalize("NFC") &&
    new RegExp(`^([א-ת][\\u05B0-\\u05BB]?${DOTTED}׳?)+$`).test(text),
  "every ש has its dot": ({ text }) => !/ש(?![\u05B0-\u05BC]*[\u05C1\u05C2])/.test(text),
  "gutturals and ר are not doubled": ({ text }) =>
    !/[אחער][\u05B0-\u05BB]?\u05BC|ה[\u05B0-\u05BB]?\u05BC./.test(text),
  "only gutturals take a hataf": ({ text }) => !/[^אהחע][\u05B1-\u05B3]/.test(text),
  "no sheva follows a root letter's hataf": ({ stem }) =>
    !/[\u05B1-\u05B3][א-ת][\u05B0-\u05B3]/.test(stem),
  "every consonant but the last has a vowel": ({ text }) =>
    !new RegExp(`[ב-דז-טכ-ת]${DOTTED}׳?(?!ו\\u05B9|ו\\u05BC)[א-ת]`).test(text),
  "its full spelling has no marks, and three ו in a row only between two vowels": ({
    plain,
    audioKey,
  }) =>
    /^[א-ת׳]+$/.test(plain) &&
    !plain.includes("ייי") &&
    (!plain.includes("ווו") || /[ou]v'?[ou]/.test(audioKey)),
};

describe("every word of the dictionary", () => {
  test.each(Object.entries(WORD_RULES))("%s", (_name, holds) => {
    expect(words.filter((word) => !holds(word)).map(({ text }) => text)).toEqual([]);
  });
});

describe("the lexicon", () => {
  const verbs = entries.map(({ verb }) => verb);

  test("has at least 4,000 verbs, of every binyan and root type", () => {
    expect(verbs.length).toBeGreaterThanOrEqual(4000);
    expect(new Set(verbs.map(({ binyan }) => binyan))).toEqual(new Set(BINYANIM));
    expect(new Set(verbs.map(({ rootType }) => rootType))).toEqual(new Set(ROOT_TYPES));
  });

  test("keeps every released id, and records every id as released", () => {
    expect(verbs.map(({ id }) => id).sort()).toEqual(readIds(RELEASED_IDS_FILE).sort());
  });

  test("gives an active verb 27 cells and a passive 23, unless its line says otherwise", () => {
    const wrong = entries.filter(({ verb, forms }) => {
      const cells = forms.filter((form) => !form.variant).length;
      return !verb.pattern.includes(" no-") && cells !== (verb.hasInfinitive ? 27 : 23);
    });
    expect(wrong.map(({ verb }) => verb.id)).toEqual([]);
  });

  test("never puts shin and sin in one family", () => {
    const spellings = new Map<string, Set<string>>();
    for (const { family, root } of verbs) {
      const sibilant = root.find((letter) => letter.startsWith("ש"));
      if (sibilant)
        spellings.set(family, (spellings.get(family) ?? new Set<string>()).add(sibilant));
    }
    expect([...spellings].filter(([, letters]) => letters.size > 1)).toEqual([]);
  });
});
