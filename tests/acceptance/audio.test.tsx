import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { dictionary } from "@/lib/device/bundled-dictionary";
import { fakeAudio } from "@/tests/support/fake-audio";
import { setOnline } from "@/tests/support/fake-network";
import { press, renderApp, settle } from "@/tests/support/render-app";

const WROTE = "כָּתַבְתִּי";
const OFFLINE = "Audio unavailable offline";

const named = (word: string) => ({ name: new RegExp(`^${word.normalize()},`) });
const cell = (word: string) => screen.getByRole("button", named(word));
const tap = (word: string) => press("button", named(word).name);
const isDimmed = (word: string) => within(cell(word)).queryByTestId("dimmed-speaker") !== null;

async function openCard(infinitive = "לכתוב") {
  const id = dictionary
    .listVerbIds()
    .find((one) => dictionary.getSummary(one)?.infinitivePlain === infinitive);
  await renderApp(`/verb/${id}`);
  await settle(1000);
}

test("acceptance 4: a form's speaker plays its clip", async () => {
  await openCard();
  await tap(WROTE);
  expect(fakeAudio.played).toEqual(["kat'avti"]);
});

test("acceptance 4: offline, a clip that is not downloaded is dimmed and says so", async () => {
  fakeAudio.isBundled = (key) => key !== "kat'avti";
  fakeAudio.voice = "a voice";
  await openCard();
  expect(isDimmed(WROTE)).toBe(false);

  act(() => setOnline(false));
  expect(isDimmed(WROTE)).toBe(true);
  await tap(WROTE);
  expect(screen.getByText(OFFLINE)).toBeOnTheScreen();
  expect([...fakeAudio.played, ...fakeAudio.spoken]).toEqual([]);

  expect(isDimmed("כָּתַבְנוּ")).toBe(false);
  await tap("כָּתַבְנוּ");
  expect(fakeAudio.played).toEqual(["kat'avnu"]);
});

test("a new tap stops the last clip, and of two quick taps only the second is heard", async () => {
  await openCard();
  await press("button", /^Listen: /);
  fireEvent.press(cell("כָּתַבְנוּ"));
  await tap(WROTE);
  expect(fakeAudio.played).toEqual(["lixt'ov", "kat'avti"]);
  expect(fakeAudio.stopped).toEqual(["lixt'ov"]);
});

test.each([
  ["לכתוב", "כתבת", ["kat'avt", "kat'avta"]],
  ["לרצות", "רוצה", ["roc'a", "roc'e"]],
])("with marks off, forms of %s that look alike keep their own clips", async (verb, word, keys) => {
  await openCard(verb);
  await press("switch", /vowel marks/i);
  for (const control of screen.getAllByRole("button", named(word))) {
    fireEvent.press(control);
    await settle();
  }
  expect(fakeAudio.played.sort()).toEqual(keys);
});

test("online with no clip, the phone's voice reads the pointed word and is named", async () => {
  Object.assign(fakeAudio, { isBundled: () => false, voice: "a voice" });
  await openCard();
  await tap(WROTE);
  expect(fakeAudio.spoken).toEqual([WROTE.normalize()]);
  expect(screen.getByText(/phone’s own voice/)).toBeOnTheScreen();
});

test("online with no clip and no Hebrew voice, the app points to the pack", async () => {
  fakeAudio.isBundled = () => false;
  await openCard();
  await tap(WROTE);
  expect(screen.getByText(/“Audio pack” in Settings/)).toBeOnTheScreen();
});

test("a clip that fails to play is reported", async () => {
  fakeAudio.broken = true;
  await openCard();
  await tap(WROTE);
  expect(screen.getByText(/could not be played/)).toBeOnTheScreen();
});
