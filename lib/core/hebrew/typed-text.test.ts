import { cleanTyped, stripMarks } from "./typed-text";

test.each([
  ["\u200F ללמוד\u200E", "ללמוד"],
  ["ל\uFB2Aמ\uFB4Bר", "לשמור"],
  ["לד\u05C7בר", "לדבר"],
  ["לצ\u2019וטט", "לצ׳וטט"],
  ["כ\u05BEת\u05BEב", "כ\u05BEת\u05BEב"],
  ["пои\u0306ти", "пойти"],
])("%s is read as %s", (typed, expected) => {
  expect(stripMarks(cleanTyped(typed))).toBe(expected);
});

test("the order of marks on a letter does not matter", () => {
  expect(cleanTyped("ת\u05BC\u05B4")).toBe(cleanTyped("ת\u05B4\u05BC"));
});
