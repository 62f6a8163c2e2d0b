import { screen } from "@testing-library/react-native";
import { memoryStorage } from "@/tests/support/memory-storage";
import { phone } from "@/tests/support/phone";
import { press, renderApp, restartApp } from "@/tests/support/render-app";

const VOWELS = "Vowel marks by default";
const vowelSwitch = () => screen.getByRole("switch", { name: VOWELS });

test("a phone in Hebrew gets Russian, and a chosen language outlasts a restart", async () => {
  phone.language = "he";
  await renderApp("/settings");
  await press("button", /^Язык/);
  await press("radio", "English");
  expect(screen.getByRole("heading", { name: "Settings" })).toBeOnTheScreen();

  await restartApp("/settings");
  expect(screen.getByRole("heading", { name: "Settings" })).toBeOnTheScreen();
});

test("a failed save is shown, keeps the change and can be tried again", async () => {
  await renderApp("/settings");
  memoryStorage.failWhen = ({ method }) => method === "set";
  await press("switch", VOWELS);
  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  expect(vowelSwitch()).not.toBeChecked();

  memoryStorage.failWhen = null;
  await press("button", "Try again");
  expect(screen.queryByText(/could not be saved/)).toBeNull();
  await restartApp("/settings");
  expect(vowelSwitch()).not.toBeChecked();
});

test("after a failed read the app runs on defaults, says so and spares the stored settings", async () => {
  await renderApp("/settings");
  await press("switch", VOWELS);

  memoryStorage.failWhen = ({ method, key }) => method === "get" && key === "hv:0:settings";
  await restartApp("/settings");
  expect(screen.getByText(/could not be read/)).toBeOnTheScreen();
  expect(vowelSwitch()).toBeChecked();
  await press("switch", "Transcription");

  memoryStorage.failWhen = null;
  await restartApp("/settings");
  expect(screen.queryByText(/could not be read/)).toBeNull();
  expect(vowelSwitch()).not.toBeChecked();
});
