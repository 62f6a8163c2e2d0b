import { i18n } from "@/lib/i18n/i18n";
import { targetOf } from "@/tests/support/study";
import { formLabel } from "./labels";

test.each([
  [null, "инфинитив"],
  ["past.2fs", "прошедшее время, ты (ж.)"],
  ["future.3fs", "будущее время, ты (м.); будущее время, она"],
] as const)("the form of %s is named %s", (cell, label) => {
  expect(formLabel(i18n.getFixedT("ru", "grammar"), targetOf("ktb-paal", cell))).toBe(label);
});
