import { BINYANIM, CELLS, ROOT_TYPES, VARIANT_LABELS } from "@/lib/core/conjugation/grammar";
import { DERIVED_TYPES, STYLES } from "@/lib/core/dictionary/types";
import { en } from "@/locales/en";
import { ru } from "@/locales/ru";
import { cellLabel, hebrewPronoun } from "./grammar-labels";
import { chooseLanguage, i18n } from "./i18n";

const PLURAL_ENDING = /_(one|few|many|other)$/;

function keysOf(tree: object, prefix = ""): string[] {
  return Object.entries(tree).flatMap(([key, value]: [string, string | object]) =>
    typeof value === "string" ? [prefix + key] : keysOf(value, `${prefix}${key}.`),
  );
}

function baseKeys(keys: string[]) {
  return [...new Set(keys.map((key) => key.replace(PLURAL_ENDING, "")))].sort();
}

test("both languages have the same keys", () => {
  expect(baseKeys(keysOf(en))).toEqual(baseKeys(keysOf(ru)));
});

test.each([
  ["ru", ru],
  ["en", en],
])("%s has every plural form that the language needs", (language, resources) => {
  const keys = keysOf(resources);
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const needed = baseKeys(keys.filter((key) => PLURAL_ENDING.test(key))).flatMap((key) =>
    pluralCategories.map((category) => `${key}_${category}`),
  );
  expect(needed.filter((key) => !keys.includes(key))).toEqual([]);
});

test.each([
  ["binyan", BINYANIM],
  ["rootType", ROOT_TYPES],
  ["variant", VARIANT_LABELS],
  ["style", STYLES],
  ["derived", DERIVED_TYPES],
] as const)("every %s has a name", (group, values) => {
  expect(Object.keys(ru.grammar[group]).sort()).toEqual([...values].sort());
});

test.each(["ru", "en"])("each cell has a label of its own in %s", (language) => {
  const labels = CELLS.map((cell) => cellLabel(i18n.getFixedT(language, "grammar"), cell));
  expect(new Set(labels).size).toBe(CELLS.length);
  expect(labels.filter((label) => /pronoun|tense\./.test(label))).toEqual([]);
});

test("a cell is named with its pronoun", () => {
  expect(cellLabel(i18n.getFixedT("ru", "grammar"), "past.2fs")).toBe("прошедшее время, ты (ж.)");
  expect(hebrewPronoun("past.2fs", false)).toBe("את");
});

test.each([
  ["system", "en", "en"],
  ["system", "he", "ru"],
  ["system", null, "ru"],
  ["ru", "en", "ru"],
  ["en", "ru", "en"],
] as const)("the setting %s on a phone in %s gives %s", (setting, phone, expected) => {
  expect(chooseLanguage(setting, phone)).toBe(expected);
});
