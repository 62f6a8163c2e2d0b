import { dictionary } from "@/lib/device/bundled-dictionary";
import type { Slot } from "../conjugation/pattern";
import { slotsOf } from "./lesson-verbs";
import { workedExample } from "./worked-example";

const example = (id: string, slot: Slot) => workedExample(dictionary.getVerb(id)!, slot);

/** A sentence with a hole where a letter or a vowel should be named. */
const UNFINISHED = /undefined|false| {2}| [.,:]|«-?»|[^.]$|^$/;

it("ends on the table's form, with every step explained, for every form of every verb", () => {
  const faults: string[] = [];
  for (const id of dictionary.listVerbIds()) {
    const verb = dictionary.getVerb(id)!;
    const table = new Map<Slot, string>(
      verb.hasInfinitive ? [["infinitive", verb.infinitive]] : [],
    );
    for (const { cell, text, variant } of dictionary.getForms(id))
      if (!variant) table.set(cell, text);
    if (slotsOf(verb).join() !== [...table.keys()].join()) faults.push(`${id} offers other forms`);

    for (const [slot, text] of table) {
      const { steps, result } = workedExample(verb, slot);
      const shown = steps
        .at(-1)
        ?.letters.map((letter) => letter.text)
        .join("");
      if (shown !== text || result.text !== text) faults.push(`${id} ${slot}: ${shown}`);
      for (const { explanationRu } of steps) {
        if (UNFINISHED.test(explanationRu)) faults.push(`${id} ${slot}: ${explanationRu}`);
      }
    }
  }
  expect(faults.slice(0, 20)).toEqual([]);
}, 300_000);

it("goes from the stem through the prefix and the ending to the vowel that drops", () => {
  const { steps } = example("ktb-paal", "future.3mp");
  expect(steps.map(({ rule }) => rule)).toEqual(["stem", "prefix", "ending", "vowel-drops"]);
});

it.each([
  ["ktb-paal", "future.3mp", "stem", "קְטֹל, и на место ק־ט־ל ставим כ־ת־ב"],
  ["ktb-paal", "future.3mp", "prefix", "Буква כ теряет точку и читается «х»"],
  ["ktb-paal", "past.1s", "ending", "־תִּי («-ти»): оно значит «я»"],
  ["hlk-paal", "past.3p", "ending", "Конечная ך теперь пишется как כ"],
  ["shme-paal", "future.1s", "stem", "Из-за гортанной ע в основе «а»"],
  ["lmd-paal", "future.1s", "stem", "это нужно запомнить"],
  [
    "zmn-hifil",
    "past.1s",
    "vowel-to-a",
    "у буквы מ хирик («и») меняется на патах («а»). Буква י больше не пишется",
  ],
  ["lqx-paal", "future.3ms", "first-letter-merges", "ל ведёт себя как נ"],
  [
    "hlk-paal",
    "future.3ms",
    "first-letter-drops",
    "первая буква корня ה в будущем времени выпадает",
  ],
  ["yld-nifal", "past.3ms", "yod-to-vav", "холам («о»)"],
  ["yld-nifal", "future.3ms", "yod-to-vav", "читается «в»"],
  ["clm-hitpael", "past.3ms", "tav-swaps", "превращается в ט"],
  ["srb-piel", "past.3ms", "no-doubling", "хирик («и») меняется на цере («е»)"],
  ["ssxq-piel", "past.3ms", "no-doubling", "остаётся прежним"],
  ["shme-paal", "present.ms", "last-guttural", "читается перед буквой"],
  ["mla-piel", "past.1s", "last-alef-is-silent", "Перед ней стоит цере"],
] as const)("%s %s names what %s does", (id, slot, rule, words) => {
  const step = example(id, slot).steps.find((candidate) => candidate.rule === rule);
  expect(step?.explanationRu).toContain(words);
});

it("shows no vowel that a last א at once replaces", () => {
  const rules = example("mla-piel", "past.1s").steps.map(({ rule }) => rule);
  expect(rules).toEqual(["stem", "ending", "last-alef-is-silent"]);
});

it("says that an everyday feminine plural is the masculine, and gives the literary form", () => {
  const { openingRu, result } = example("ktb-paal", "future.3fp");
  expect(result.text).toBe("יִכְתְּבוּ");
  expect(openingRu).toMatch(/не отличается от мужского.*תִּכְתֹּבְנָה/);
  expect(example("ktb-paal", "past.2fp").openingRu).not.toContain("мужского");
});

it("presents a listed form as an exception, in one step", () => {
  const { steps } = example("ntn-paal", "infinitive");
  expect(steps.map(({ word }) => word.text)).toEqual(["לָתֵת"]);
  expect(steps[0]?.explanationRu).toContain("Это исключение");
});
