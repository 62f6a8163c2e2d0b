import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from "expo-audio";
import { Platform } from "react-native";
import { createClipSource, type ClipSource } from "./clip-files";

const WEB_LOAD_MS = 1000;
/** Wireless headphones are still playing the last sound when the player reports the end. */
const LINGER_MS = 1000;

let modeIsSet = false;

/** A word is heard with the ringer off, and does not stop the learner's music. */
export async function prepareSound(): Promise<void> {
  if (modeIsSet) return;
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: "mixWithOthers" });
  modeIsSet = true;
}

function dispose(player: AudioPlayer, source: ClipSource): void {
  player.pause();
  // Android keeps a player in its registry until `remove`, and its decoder until `release`.
  player.remove();
  player.release();
  source.dispose();
}

function stop(player: AudioPlayer, source: ClipSource): void {
  if (Platform.OS !== "web" || player.isLoaded) return dispose(player, source);
  // Pausing a clip that is still loading rejects a promise that expo-audio leaves unhandled.
  player.muted = true;
  setTimeout(() => dispose(player, source), WEB_LOAD_MS);
}

/** Resolves when the clip has finished or `signal` has stopped it, and rejects if it fails. */
export async function playClip(bytes: Uint8Array<ArrayBuffer>, signal: AbortSignal): Promise<void> {
  await prepareSound();
  if (signal.aborted) return;
  const source = createClipSource(bytes);
  // Otherwise iOS closes the session just after a clip ends, which cuts off the next one.
  const player = createAudioPlayer({ uri: source.uri }, { keepAudioSessionActive: true });
  let events: { remove: () => void } | undefined;
  let linger: ReturnType<typeof setTimeout> | undefined;

  // On Android a finished player keeps its media session, and with it the headphones' buttons.
  function free(): void {
    clearTimeout(linger);
    signal.removeEventListener("abort", free);
    events?.remove();
    stop(player, source);
  }

  signal.addEventListener("abort", free);
  await new Promise<void>((resolve, reject) => {
    events = player.addListener("playbackStatusUpdate", ({ error, didJustFinish }) => {
      if (error) reject(new Error(error));
      else if (didJustFinish) resolve();
    });
    signal.addEventListener("abort", () => resolve());
    player.play();
  }).finally(() => {
    if (!signal.aborted) linger = setTimeout(free, LINGER_MS);
  });
}
