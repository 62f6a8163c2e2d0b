import { fireEvent, screen, within } from "@testing-library/react-native";
import { dictionary } from "@/lib/device/bundled-dictionary";
import { isolateHebrew } from "@/lib/i18n/bidi";
import { press, renderApp, settle } from "@/tests/support/render-app";

function lastStep() {
  return within(screen.getAllByTestId("example-step").at(-1)!);
}

function expectResult(word: string) {
  expect(lastStep().getByText("finished form")).toBeOnTheScreen();
  expect(lastStep().getByText(word)).toBeOnTheScreen();
}

async function searchPicker(query: string) {
  fireEvent.changeText(screen.getByRole("searchbox"), query);
  await settle();
}

test("the list opens a lesson: the pattern with its root slots, then numbered steps", async () => {
  await renderApp("/education");
  for (const { title } of dictionary.getLessons()) {
    expect(
      screen.getByRole("button", { name: new RegExp(`^${isolateHebrew(title)}`) }),
    ).toBeOnTheScreen();
  }
  await press("button", /^Пааль/);

  const present = within(screen.getAllByTestId("pattern-step")[1]!);
  expect(present.getByText("קוֹטֵל")).toBeOnTheScreen();
  expect(present.getAllByTestId("root-slot")).toHaveLength(3);
  const [root, ...steps] = screen.getAllByTestId("example-step");
  expect(root).toHaveTextContent(/^Step 1root.*כ־ת־ב/);
  expect(steps.filter((step) => within(step).queryByText("draft"))).toHaveLength(steps.length - 1);
  expectResult("יִכְתְּבוּ");
});

test("the picker searches only the lesson's verbs, and the chosen form stays", async () => {
  await renderApp("/lesson/piel");
  await press("button", /^Form/);
  await press("radio", "future tense");
  await press("button", /^Person/);
  await press("radio", "we");
  expectResult("נְדַבֵּר");

  await press("button", /^Verb/);
  await searchPicker("zzz");
  expect(screen.getByText("Nothing found")).toBeOnTheScreen();
  await searchPicker("למד");
  for (const row of screen.getAllByTestId("lesson-verb")) expect(row).toHaveTextContent(/pi.?el/);
  await press("button", /לְלַמֵּד/);
  expect(screen.queryByRole("searchbox")).toBeNull();
  expectResult("נְלַמֵּד");
});

test("a form that the next verb lacks gives way to one that it has", async () => {
  await renderApp("/lesson/hollow");
  await press("button", /^Form/);
  await press("radio", "infinitive");
  expect(screen.queryByRole("button", { name: /^Person/ })).toBeNull();
  await press("button", /^Verb/);
  await searchPicker("הוקם");
  await press("button", /הוּקַם/);
  expectResult("יוּקַם");
  await press("button", /^Form/);
  expect(screen.getAllByRole("radio")).toHaveLength(3);
});

test("a card leads to its root's lesson, on to its binyan's, and back to the form", async () => {
  const app = await renderApp("/verb/byn-hifil");
  await press("link", "How it's built");
  expectResult("יָבִין");
  await press("button", "Lesson: hифъиль");
  expectResult("הֵבַנְתִּי");
  await press("button", "Open the verb's card");
  expect(app.getPathnameWithParams()).toBe("/verb/byn-hifil?cell=past.1s");
});

test.each(["dbr-piel", "nothing"])("a link with the verb %s shows paal's own", async (verb) => {
  await renderApp(`/lesson/paal?verb=${verb}`);
  expectResult("יִכְתְּבוּ");
});

test("an unknown lesson leads to the list", async () => {
  const app = await renderApp("/lesson/nothing");
  await press("button", "All lessons");
  expect(app.getPathname()).toBe("/education");
});
