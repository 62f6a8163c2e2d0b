import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { createClipSource } from "./clip-files";

/** Resolves when the clip has played to its end or `signal` has stopped it, and rejects if it fails. */
export async function playClip(bytes: Uint8Array<ArrayBuffer>, signal: AbortSignal): Promise<void> {
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: "duckOthers" });
  if (signal.aborted) return;
  const source = createClipSource(bytes);
  const player = createAudioPlayer({ uri: source.uri });
  try {
    await new Promise<void>((resolve, reject) => {
      player.addListener("playbackStatusUpdate", ({ error, didJustFinish }) => {
        if (error) reject(new Error(error));
        else if (didJustFinish) resolve();
      });
      signal.addEventListener("abort", () => resolve());
      player.play();
    });
  } finally {
    player.release();
    source.dispose();
  }
}
