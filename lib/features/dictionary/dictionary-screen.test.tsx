import { fireEvent, screen, within } from "@testing-library/react-native";
import { dictionary } from "@/lib/device/bundled-dictionary";
import { isolateHebrew } from "@/lib/i18n/bidi";
import { firstResult, openFirstResult, searchFor } from "@/tests/support/dictionary-screen";
import { phone } from "@/tests/support/phone";
import { press, renderApp } from "@/tests/support/render-app";

const TOTAL = dictionary.search("").count;

function expectFirst(headword: string) {
  expect(within(firstResult()).getByText(headword)).toBeOnTheScreen();
}

function expectReason(line: string) {
  expect(within(firstResult()).getByText(isolateHebrew(line))).toBeOnTheScreen();
}

test("with no query it lists every verb, a screenful at a time, in either order", async () => {
  await renderApp();
  expect(screen.getByText(`${TOTAL} verbs · alphabetical`)).toBeOnTheScreen();
  expect(screen.getAllByTestId("result").length).toBeLessThan(30);
  expectFirst(dictionary.search("").rowAt(0).verb.infinitive);

  await press("button", "Order: alphabetical");
  expect(screen.getByText(`${TOTAL} verbs · commonest first`)).toBeOnTheScreen();
  expectFirst(dictionary.search("", { order: "frequency" }).rowAt(0).verb.infinitive);
});

test("a row says which form matched, with its Hebrew isolated at the left", async () => {
  phone.language = "ru";
  await renderApp();
  await searchFor("דיברתי");
  const line = "\u200E\u2067דִּבַּרְתִּי\u2069 — прошедшее время, я";
  expect(within(firstResult()).getByText(line)).toBeOnTheScreen();
});

test("an ambiguous form shows each reading, and the card marks them all", async () => {
  await renderApp();
  await searchFor("תכתוב");
  expectReason("תִּכְתֹּב — future tense, you (m. sg.)");
  expectReason("תִּכְתֹּב — future tense, she");
  await openFirstResult();
  for (const cell of ["future.2ms", "future.3fs"]) {
    expect(within(screen.getByTestId(cell)).getByTestId("marked")).toBeOnTheScreen();
  }
  await press("button", "Back");
  expect(screen.getByLabelText("Search")).toHaveDisplayValue("תכתוב");
});

test("a verbal noun opens the card at its details", async () => {
  await renderApp();
  await searchFor("כתיבה");
  expectReason("כְּתִיבָה — verbal noun");
  await openFirstResult();
  expect(screen.getByRole("tab", { name: "Related" })).toBeSelected();
  expect(within(screen.getByTestId("noun")).getByText("ктива́")).toBeOnTheScreen();
});

test.each([
  ["כ-ת-ב", "by root"],
  ["לכתוב", "infinitive"],
  ["писать", "meaning “писать”"],
  ["лихтов", "sounds like “лихто́в”"],
  ["וכשכתבתי", "with וכש־ before it"],
  ["לכטוב", "approximate match"],
])("%s is explained as: %s", async (query, line) => {
  await renderApp();
  await searchFor(query);
  expectReason(line);
});

test("й is kept in the field and in the search", async () => {
  await renderApp();
  await searchFor("пойти");
  expect(screen.getByLabelText("Search")).toHaveDisplayValue("пойти");
  expect(screen.getByText("לָלֶכֶת")).toBeOnTheScreen();
  expect(screen.queryByText(/поити/)).toBeNull();
});

test("chips combine", async () => {
  await renderApp();
  await press("checkbox", "pu'al");
  await press("checkbox", "huf'al");
  const { count } = dictionary.search("", { binyanim: ["pual", "hufal"] });
  expect(screen.getByText(`${count} verbs · alphabetical`)).toBeOnTheScreen();
});

test("when a chip hides matches it says so, and offers to clear it", async () => {
  await renderApp();
  await press("checkbox", "hif'il");
  await searchFor("כ-ת-ב");
  expect(screen.getByText(/\d+ more hidden by filters/)).toBeOnTheScreen();
  await press("checkbox", "in my list");
  expect(screen.getByText(/^The filters hide \d+ verbs$/)).toBeOnTheScreen();
  await press("button", "Clear filters");
  expectFirst("לִכְתֹּב");
  expect(screen.queryByRole("checkbox", { checked: true })).toBeNull();
});

test("in my list explains an empty list, and follows changes made on a card", async () => {
  await renderApp();
  await press("checkbox", "in my list");
  expect(screen.getByText("Your list is empty")).toBeOnTheScreen();
  await press("checkbox", "in my list");
  await searchFor("писать");
  await openFirstResult();
  await press("button", "Add to my list");
  await press("button", "Back");
  await press("checkbox", "in my list");
  expect(screen.getAllByTestId("result")).toHaveLength(1);

  await openFirstResult();
  await press("button", "Remove from my list");
  await press("button", "Back");
  expect(screen.queryByTestId("result")).toBeNull();
});

test.each([
  ["ץץץץץץץ", /searching in Russian/],
  ["щщщщщщщ", /searching in Hebrew/],
  ["я".repeat(201), /up to 200 characters/],
])("query %#, which finds nothing, gets its own hint", async (query, hint) => {
  await renderApp();
  await searchFor(query);
  expect(screen.getByText(hint)).toBeOnTheScreen();
});

test("the built-in keyboard types at the end and keeps the system's down", async () => {
  await renderApp();
  await searchFor("כ");
  await press("button", "Hebrew keyboard");
  for (const key of ["ת", "ם, final", "Backspace", "ב"]) {
    fireEvent.press(screen.getByRole("button", { name: key }));
  }
  const field = screen.getByLabelText("Search");
  expect(field).toHaveDisplayValue("כתב");
  expect(field).toHaveProp("inputMode", "none");
  expectFirst("לִכְתֹּב");
  expect(screen.queryByRole("tab", { name: "Study" })).toBeNull();

  await press("button", "Hide keyboard");
  expect(field).toHaveProp("inputMode", "text");
  await press("button", "Clear search");
  expect(field).toHaveDisplayValue("");
});
