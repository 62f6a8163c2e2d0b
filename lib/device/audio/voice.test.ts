import * as Speech from "expo-speech";
import { Platform } from "react-native";
import type * as Voice from "./voice";

jest.mock("expo-speech", () => ({ getAvailableVoicesAsync: jest.fn() }));
jest.useFakeTimers();

const { findHebrewVoice } = jest.requireActual<typeof Voice>("./voice");

const RUSSIAN = { identifier: "ru-ru-x-dfc-local", language: "ru-RU" };
const REMOTE = { identifier: "he-il-x-heb-network", language: "iw-IL", localService: false };
const LOCAL = { identifier: "he-il-x-heb-local", language: "iw-IL", localService: true };
const CARMIT = { identifier: "com.apple.voice.compact.he-IL.Carmit", language: "he-IL" };

test.each([
  ["android", [RUSSIAN, REMOTE, LOCAL], LOCAL.identifier],
  ["android", [RUSSIAN, REMOTE], null],
  ["ios", [RUSSIAN, CARMIT], CARMIT.identifier],
  ["web", [REMOTE, LOCAL], LOCAL.identifier],
] as const)(
  "on %s only a Hebrew voice that stays on the device is taken",
  async (os, voices, id) => {
    jest.replaceProperty(Platform, "OS", os);
    jest.mocked(Speech.getAvailableVoicesAsync).mockResolvedValue([...voices] as Speech.Voice[]);
    expect(await findHebrewVoice()).toBe(id);
  },
);

test("a device that never lists its voices has none", async () => {
  jest.mocked(Speech.getAvailableVoicesAsync).mockReturnValue(new Promise(jest.fn()));
  const voice = findHebrewVoice();
  jest.runAllTimers();
  expect(await voice).toBeNull();
});
