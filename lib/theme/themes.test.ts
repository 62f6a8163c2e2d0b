import { settingsSchema, DEFAULT_SETTINGS } from "@/lib/core/user-data/settings";
import { GROUNDS, TONES, type ColorRole } from "./palettes";
import { THEMES } from "./themes";

function luminance(hex: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const value = parseInt(hex.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function contrast(first: string, second: string) {
  const ratio = (luminance(first) + 0.05) / (luminance(second) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

const PAIRS: [ColorRole, ColorRole][] = [
  ...TONES.flatMap((tone) => GROUNDS.map((ground): [ColorRole, ColorRole] => [tone, ground])),
  ["onAccent", "accent"],
  ["onInverse", "inverse"],
  ["inverseAccent", "inverse"],
];

test("the contrast formula gives WCAG's known values", () => {
  expect(contrast("#000000", "#ffffff")).toBeCloseTo(21);
  expect(contrast("#ffffff", "#767676")).toBeCloseTo(4.54);
});

test.each(THEMES)("$name holds 4.5:1 for every text colour on every ground", ({ colors }) => {
  const weak = PAIRS.filter(([tone, ground]) => !(contrast(colors[tone], colors[ground]) >= 4.5));
  expect(weak).toEqual([]);
});

test("settings can name each of the five themes and no other", () => {
  const accepted = [-1, 0, 1, 2, 3, 4, 5].filter(
    (theme) => settingsSchema.safeParse({ ...DEFAULT_SETTINGS, theme }).success,
  );
  expect(accepted).toEqual([...THEMES.keys()]);
  expect(THEMES).toHaveLength(5);
});
