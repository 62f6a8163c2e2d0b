import { render, screen } from "@testing-library/react-native";
import type { Segment } from "@/lib/core/hebrew/written-word";
import { THEMES } from "@/lib/theme/themes";
import { HebrewWord } from "./hebrew-word";

const segments: Segment[] = [
  { role: "prefix", text: "תִּ", plain: "ת" },
  { role: "stem", text: "כְתְּב", plain: "כתב" },
  { role: "suffix", text: "וּ", plain: "ו" },
];

test.each([
  [true, segments.map(({ text }) => text).join("")],
  [false, "תכתבו"],
])("is one text with coloured parts when showVowels is %s", (showVowels, expected) => {
  render(<HebrewWord word={{ segments }} showVowels={showVowels} />);
  expect(screen.getByText(expected)).toBeOnTheScreen();
  expect(screen.getByTestId("prefix")).toHaveStyle(THEMES[0].text.prefix);
  expect(screen.getByTestId("suffix")).toHaveStyle(THEMES[0].text.suffix);
});

test("can be shown without its colours", () => {
  render(<HebrewWord word={{ segments }} highlight={false} />);
  expect(screen.queryByTestId("prefix")).toBeNull();
});
