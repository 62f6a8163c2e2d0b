import { dictionary } from "@/lib/device/bundled-dictionary";
import { targetOf } from "@/tests/support/study";
import { judge } from "./judge";
import type { Question } from "./types";

test.each([
  ["dbr-piel", null, "לדבר", "correct"],
  ["dbr-piel", null, " לְדַבֵּר ", "correct"],
  ["dbr-piel", null, "לד\u05C7בר", "correct"],
  ["lmd-paal", null, "\u200Fללמוד\u200E", "correct"],
  ["lmd-paal", null, "\u200F", "empty"],
  ["lmd-paal", null, "\u05B8", "empty"],
  ["lmd-paal", null, " \u05B8 ", "empty"],
  ["shmr-paal", null, "ל\uFB2Aמ\uFB4Bר", "correct"],
  ["ctttt-piel-2", null, "לצ\u05F3וטט", "correct"],
  ["ctttt-piel-2", null, "לצ'וטט", "correct"],
  ["ctttt-piel-2", null, "לצ\u2019וטט", "correct"],
  ["ktb-paal", "future.2ms", "ת\u05BC\u05B4כתוב", "correct"],
  ["ktb-paal", "future.2ms", "ת\u05B4\u05BCכתוב", "correct"],
  ["ktb-paal", null, "לכתוב", "correct"],
  ["ktb-paal", null, "לכתב", "correct"],
  ["ktb-paal", "future.3fp", "יכתבו", "correct"],
  ["ktb-paal", "future.3fp", "תכתובנה", "correct"],
  ["ktb-paal", "future.3mp", "תכתובנה", "wrong"],
  ["ktb-paal", null, "כתב", "wrong"],
  ["ktb-paal", null, "лихтов", "notHebrew"],
  ["ktb-paal", null, "לכתוv", "notHebrew"],
  ["ktb-paal", null, "123", "notHebrew"],
  ["hlk-paal", "present.ms", "הולכ", "finalLetter"],
  ["hlk-paal", "present.fs", "הולךת", "finalLetter"],
  ["amr-paal", null, "להגיד", "otherVerb"],
  ["amr-paal", "future.1s", "אגיד", "otherVerb"],
  ["amr-paal", "future.1s", "תגיד", "wrong"],
  ["amr-paal", null, "לכתוב", "wrong"],
  ["zmn-hufal", "past.3ms", "הוזמן", "correct"],
] as const)("Write %s %s: %j is %s", (verbId, cell, text, verdict) => {
  const question: Question = { exercise: "write", target: targetOf(verbId, cell) };
  expect(judge(dictionary, question, { kind: "typed", text })).toBe(verdict);
});

test.each([
  ["קרא", "correct"],
  ["קרה", "otherVerb"],
  ["קורא", "wrong"],
] as const)("hearing кара́ and typing %s is %s", (text, verdict) => {
  const target = targetOf("qra-paal", "past.3ms");
  const question: Question = { exercise: "listen", target, options: [] };
  expect(judge(dictionary, question, { kind: "typed", text })).toBe(verdict);
});

test.each([
  ["past.2fs", "paal", "correct"],
  ["past.2ms", "paal", "wrong"],
  ["past.2fs", "piel", "wrong"],
] as const)("identifying כָּתַבְתְּ as %s %s is %s", (cell, binyan, verdict) => {
  const question: Question = { exercise: "identify", target: targetOf("ktb-paal", "past.2fs") };
  expect(judge(dictionary, question, { kind: "analysis", cell, binyan })).toBe(verdict);
});
