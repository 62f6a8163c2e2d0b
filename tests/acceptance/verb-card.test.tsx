import { screen, within } from "@testing-library/react-native";
import { THEMES } from "@/lib/theme/themes";
import { press, renderApp } from "../support/render-app";

const MARK = /[\u05B0-\u05BC\u05C1\u05C2\u05C7]/;
const TABLES = [
  ["past", "Past tense", "כָּתַבְתִּי", "כתבתי"],
  ["present", "Present tense", "כּוֹתְבִים", "כותבים"],
  ["future", "Future tense", "נִכְתֹּב", "נכתוב"],
  ["imperative", "Imperative", "כִּתְבִי", "כתבי"],
] as const;

function expectHighlights(prefix: string, suffix: string) {
  const cell = within(screen.getByTestId("future.2mp"));
  expect(cell.getByTestId("prefix")).toHaveTextContent(prefix);
  expect(cell.getByTestId("prefix")).toHaveStyle(THEMES[0].text.prefix);
  expect(cell.getByTestId("suffix")).toHaveTextContent(suffix);
  expect(cell.getByTestId("suffix")).toHaveStyle(THEMES[0].text.suffix);
}

test("acceptance 3: four pointed and highlighted tables, whose marks the toggle removes", async () => {
  await renderApp("/verb/ktb-paal");
  await press("tab", "Forms");
  for (const [tense, title, pointed] of TABLES) {
    const table = within(screen.getByTestId(tense));
    expect(table.getByRole("heading", { name: title })).toBeOnTheScreen();
    expect(table.getByText(pointed)).toBeOnTheScreen();
  }
  expectHighlights("תִּ", "וּ");

  await press("switch", "Vowel marks");
  for (const [tense, , , plain] of TABLES) {
    const table = within(screen.getByTestId(tense));
    expect(table.getByText(plain)).toBeOnTheScreen();
    expect(table.queryAllByText(MARK).length).toBe(0);
  }
  expectHighlights("ת", "ו");
  expect(screen.queryAllByText(MARK).length).toBe(0);
});

test("acceptance 5: Related lists the root's verbs and the derived words, and opens a verb", async () => {
  const app = await renderApp("/verb/ktb-paal");
  await press("tab", "Related");
  expect(screen.getByTestId("noun")).toHaveTextContent(/verbal noun/);
  expect(screen.getByText("כְּתִיבָה")).toBeOnTheScreen();
  expect(screen.getByText("כּוֹתֵב")).toBeOnTheScreen();
  expect(screen.getByText("כָּתוּב")).toBeOnTheScreen();

  await press("button", /hif'il/);
  expect(app.getPathname()).toBe("/verb/ktb-hifil");
  expect(screen.getByRole("heading", { name: "לְהַכְתִּיב" })).toBeOnTheScreen();
});
