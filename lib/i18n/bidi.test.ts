import { isolateHebrew } from "./bidi";

test.each([
  ["писать (пааль)", "писать (пааль)"],
  ["לכתוב — писать (пааль)", "\u200E\u2067לכתוב\u2069 — писать (пааль)"],
  ["корень כ־ת־ב.", "корень \u2067כ־\u2060ת־\u2060ב\u2069."],
  ["фраза אֲנִי כּוֹתֵב!", "фраза \u2067אֲנִי כּוֹתֵב\u2069!"],
  ["буквы א, ה", "буквы \u2067א\u2069, \u2067ה\u2069"],
])("isolates the Hebrew in %s", (sentence, expected) => {
  expect(isolateHebrew(sentence)).toBe(expected);
});
