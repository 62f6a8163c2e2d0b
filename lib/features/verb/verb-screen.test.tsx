import { screen, within } from "@testing-library/react-native";
import { dictionary } from "@/lib/device/bundled-dictionary";
import { isolateHebrew } from "@/lib/i18n/bidi";
import { useSettings } from "@/lib/stores/settings";
import { useStudyList } from "@/lib/stores/study-list";
import { press, renderApp, restartApp } from "@/tests/support/render-app";

function cell(name: string) {
  return within(screen.getByTestId(name));
}

test("the header has both spellings, the sound, the senses and the grammar", async () => {
  await renderApp("/verb/ktb-paal");
  expect(screen.getByRole("heading", { name: "לִכְתֹּב" })).toBeOnTheScreen();
  for (const text of ["לכתוב", "лихто́в", "писать / написать", "כ־ת־ב", "pa'al", "regular root"]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(screen.getByText("prepositions")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Listen: לִכְתֹּב" })).toBeOnTheScreen();
});

test("a cell is read as one word with its person, and shows a full spelling that differs", async () => {
  await renderApp("/verb/dbr-piel");
  const form = screen.getByRole("button", { name: "דִּבַּרְתִּי, past tense, I" });
  for (const text of ["I", "אֲנִי", "דיברתי", "диба́рти"]) {
    expect(within(form).getByText(text)).toBeOnTheScreen();
  }
  expect(cell("present.ms").queryByText("מדבר")).toBeNull();
});

test.each([
  ["ktb-paal", "לִכְתֹּב", "לכתוב"],
  ["qwh-piel", "מְקַוֶּה", "מקווה"],
  ["sym-piel", "מְסַיֵּם", "מסיים"],
  ["shar-nifal", "תִּשָּׁאֵר", "תישאר"],
  ["yshn-paal", "יִישַׁן", "יישן"],
])(
  "with marks off %s shows %s in full spelling, and its root with maqafs",
  async (id, text, plain) => {
    await renderApp(`/verb/${id}`);
    const count = screen.getAllByText(text).length;
    await press("switch", "Vowel marks");
    expect(screen.queryByText(text)).toBeNull();
    expect(screen.getAllByText(plain).length).toBeGreaterThanOrEqual(count);
    expect(screen.getByText(dictionary.getVerb(id)!.root.join("\u05BE"))).toBeOnTheScreen();
  },
);

test("the vowel toggle starts from Settings and leaves them alone", async () => {
  await renderApp("/settings");
  await press("switch", /^Vowel marks/);
  await restartApp("/verb/ktb-paal");
  expect(screen.getByRole("switch", { name: "Vowel marks" })).not.toBeChecked();
  await press("switch", "Vowel marks");
  expect(screen.getByRole("heading", { name: "לִכְתֹּב" })).toBeOnTheScreen();
  expect(useSettings.getState().showVowels).toBe(false);
});

test("the transcription can be hidden, and stays hidden", async () => {
  await renderApp("/verb/ktb-paal");
  await press("switch", "Transcription");
  await restartApp("/verb/ktb-paal");
  expect(screen.queryByText("лихто́в")).toBeNull();
  expect(cell("past.1s").queryByText("ката́вти")).toBeNull();
});

test("with marks off a variant stays if it is spelt or said differently", async () => {
  await renderApp("/verb/ktb-paal");
  await press("switch", "Vowel marks");
  expect(cell("past.2mp").getByText("spoken")).toBeOnTheScreen();
  expect(cell("future.3fp").getByText("literary")).toBeOnTheScreen();
});

test.each([
  ["dbr-pual", "imperative", "This verb has no imperative."],
  ["hyh-paal", "present", "This verb is not used in the present tense."],
])("%s says in a line that it has no %s", async (id, tense, line) => {
  await renderApp(`/verb/${id}`);
  expect(cell(tense).getByText(line)).toBeOnTheScreen();
  expect(cell(tense).queryByRole("button")).toBeNull();
});

test("the note on the verb has its Hebrew isolated", async () => {
  await renderApp("/verb/qwm-paal");
  const { note } = dictionary.getVerb("qwm-paal")!;
  expect(isolateHebrew(note)).not.toBe(note);
  expect(screen.getByText(isolateHebrew(note))).toBeOnTheScreen();
});

test("a root that only behaves like another kind is not said to have its letter", async () => {
  await renderApp("/verb/hlk-paal");
  expect(screen.getByText(/like roots in .י/)).toBeOnTheScreen();
  expect(screen.queryByText(/first letter/)).toBeNull();
});

test("the address marks cells", async () => {
  await renderApp("/verb/ktb-paal?cell=future.2ms,future.3fs");
  expect(screen.getAllByTestId("marked")).toHaveLength(2);
  expect(cell("future.3fs").getByRole("button", { name: /you searched for$/ })).toBeOnTheScreen();
});

test("a verb is added to the list, removed, and put back as it was", async () => {
  await renderApp("/verb/ktb-paal");
  await press("button", "Add to my list");
  const item = useStudyList.getState().items.get("ktb-paal");
  expect(item).toMatchObject({ state: "new" });
  await press("button", "Remove from my list");
  expect(useStudyList.getState().items.size).toBe(0);
  await press("button", "Undo");
  expect(useStudyList.getState().items.get("ktb-paal")).toBe(item);
});

test("How it's built opens the verb's lesson on this verb", async () => {
  const app = await renderApp("/verb/qwm-paal");
  await press("link", "How it's built");
  expect(app.getPathnameWithParams()).toBe("/lesson/hollow?verb=qwm-paal");
});

test.each([
  ["dbr-piel", "passive partner", "pu'al"],
  ["dbr-pual", "active partner", "pi'el"],
])("Related marks the partner of %s", async (id, name, binyan) => {
  await renderApp(`/verb/${id}`);
  await press("tab", "Related");
  expect(within(screen.getByRole("button", { name })).getByText(binyan)).toBeOnTheScreen();
  expect(screen.getAllByText(/partner$/)).toHaveLength(1);
});

test("a participle opens its four forms, each with its sound", async () => {
  await renderApp("/verb/ktb-paal");
  await press("tab", "Related");
  await press("button", /passive participle/);
  for (const name of ["כָּתוּב, m., sg.", "כְּתוּבָה, f., sg.", "כְּתוּבִים, m., pl.", "כְּתוּבוֹת, f., pl."]) {
    expect(cell("passive").getByRole("button", { name })).toBeOnTheScreen();
  }
  expect(cell("passive").getByText("кату́в")).toBeOnTheScreen();
});

test("an unknown verb leads back to the dictionary", async () => {
  const app = await renderApp("/verb/no-such-verb");
  await press("button", "Open the dictionary");
  expect(app.getPathname()).toBe("/");
});
