import * as Speech from "expo-speech";
import { Platform } from "react-native";
import { prepareSound } from "./player";

/** A browser with no voices never answers. Android first has to start its speech engine. */
const VOICES_TIMEOUT_MS = Platform.OS === "web" ? 2000 : 8000;

/** A voice that needs the network would send the word to its maker. */
function staysOnDevice(voice: Speech.Voice): boolean {
  if (Platform.OS === "web") return (voice as Speech.WebVoice).localService;
  return Platform.OS === "ios" || voice.identifier.endsWith("-local");
}

/** The id of a Hebrew voice that works on the device itself, if there is one. */
export async function findHebrewVoice(): Promise<string | null> {
  const voices = await Promise.race([
    Speech.getAvailableVoicesAsync(),
    new Promise<Speech.Voice[]>((resolve) => setTimeout(() => resolve([]), VOICES_TIMEOUT_MS)),
  ]);
  const voice = voices.find((one) => /^(he|iw)(?![a-z])/i.test(one.language) && staysOnDevice(one));
  return voice?.identifier ?? null;
}

/** Resolves when the text has been said or `signal` has stopped it, and rejects if it fails. */
export async function speak(text: string, voice: string, signal: AbortSignal): Promise<void> {
  await prepareSound();
  if (signal.aborted) return;
  await new Promise<void>((resolve, reject) => {
    signal.addEventListener("abort", () => void Speech.stop().then(resolve, reject));
    // Given `he-IL`, Android falls back to the phone's own language.
    Speech.speak(text, {
      language: "he",
      voice,
      onDone: resolve,
      onStopped: resolve,
      onError: reject,
    });
  });
}
