import type { WrittenWord } from "@/lib/core/hebrew/written-word";
import { hasBundledClip, readBundledClip } from "@/lib/device/audio/bundled-clips";
import { playClip } from "@/lib/device/audio/player";
import { findHebrewVoice, speak } from "@/lib/device/audio/voice";
import { logError } from "@/lib/device/log";
import { i18n } from "@/lib/i18n/i18n";
import { isDownloaded, readDownloadedClip } from "./audio-pack";
import { useNetwork } from "./network";
import { showToast } from "./toast";

export type SpokenWord = Pick<WrittenWord, "audioKey" | "text">;

/** Whether a clip for this `audioKey` is on the device. Takes microseconds. */
export function hasClip(audioKey: string): boolean {
  return isDownloaded(audioKey) || hasBundledClip(audioKey);
}

let playing: AbortController | undefined;

export function stopAudio(): void {
  playing?.abort();
}

async function readClip(audioKey: string): Promise<Uint8Array<ArrayBuffer> | null> {
  try {
    return (await readDownloadedClip(audioKey)) ?? (await readBundledClip(audioKey));
  } catch (error) {
    // A browser fetches even the bundled clips, so for it this is a clip that is missing offline.
    if (!useNetwork.getState().online) return null;
    throw error;
  }
}

async function speakWithoutClip({ text }: SpokenWord, signal: AbortSignal): Promise<void> {
  if (!useNetwork.getState().online) return showToast(i18n.t("audio:offline"));
  const voice = await findHebrewVoice();
  if (signal.aborted) return;
  if (voice === null) return showToast(i18n.t("audio:noClip"));
  showToast(i18n.t("audio:phoneVoice"));
  await speak(text, voice, signal);
}

/** Stops the last word and says this one, or tells the user why it cannot. Never rejects. */
export async function playWord(word: SpokenWord): Promise<void> {
  stopAudio();
  const { signal } = (playing = new AbortController());
  try {
    const clip = await readClip(word.audioKey);
    if (signal.aborted) return;
    await (clip ? playClip(clip, signal) : speakWithoutClip(word, signal));
  } catch (error) {
    if (signal.aborted) return;
    logError("audio", error);
    showToast(i18n.t("audio:playFailed"));
  }
}
