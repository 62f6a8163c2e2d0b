/** The downloaded pack, as it is on the device. audio-download.ts fetches it. */
import { create } from "zustand";
import { isIndexed, locateClip } from "@/lib/core/audio/clip-index";
import { readPackIndex } from "@/lib/core/audio/download-pack";
import { indexName, type PackIndex } from "@/lib/core/audio/pack-format";
import { packFolder, readPackClip } from "@/lib/device/audio/pack-folder";
import { logError } from "@/lib/device/log";
import { updateSettings, useSettings } from "./settings";

interface AudioPackState {
  /** The pack that `audioPackVersion` names, if all of its files are there. */
  index: PackIndex | null;
  /** Also true of a download that was left unfinished. */
  hasFiles: boolean;
}

export const useAudioPack = create<AudioPackState>(() => ({ index: null, hasFiles: false }));

export function isDownloaded(audioKey: string): boolean {
  const { index } = useAudioPack.getState();
  return index !== null && isIndexed(index, audioKey);
}

/** `null` if the pack lacks the clip or cannot be read. */
export async function readDownloadedClip(key: string): Promise<Uint8Array<ArrayBuffer> | null> {
  const { index } = useAudioPack.getState();
  const place = index && locateClip(index, key);
  if (!place) return null;
  try {
    return await readPackClip(place);
  } catch (error) {
    logError("audio pack", error);
    return null;
  }
}

async function readWholePack(version: string | null, files: string[]): Promise<PackIndex | null> {
  if (version === null || !files.includes(indexName(version))) return null;
  const index = await readPackIndex(packFolder, indexName(version));
  return index.shards.every(({ name }) => files.includes(name)) ? index : null;
}

/** Brings `useAudioPack` in line with the settings and the files. Never rejects. */
export async function loadAudioPack(): Promise<void> {
  const version = useSettings.getState().audioPackVersion;
  const state: AudioPackState = { index: null, hasFiles: false };
  try {
    const files = await packFolder.list();
    state.hasFiles = files.length > 0;
    state.index = await readWholePack(version, files);
  } catch (error) {
    logError("audio pack", error);
  }
  if (version === useSettings.getState().audioPackVersion) useAudioPack.setState(state);
}

/** Loads the pack now, and again at each change of its version until the result is called. */
export function watchAudioPack(): () => void {
  void loadAudioPack();
  return useSettings.subscribe((settings, before) => {
    if (settings.audioPackVersion !== before.audioPackVersion) void loadAudioPack();
  });
}

async function removeFilesExcept(keep: readonly string[]): Promise<void> {
  for (const name of await packFolder.list()) {
    if (!keep.includes(name)) await packFolder.remove(name);
  }
}

/** Switches to a pack whose files are all there, and drops those of any other. */
export async function adoptAudioPack(version: string, index: PackIndex): Promise<void> {
  updateSettings({ audioPackVersion: version });
  useAudioPack.setState({ index, hasFiles: true });
  await removeFilesExcept([indexName(version), ...index.shards.map(({ name }) => name)]).catch(
    (error: unknown) => logError("audio pack", error),
  );
}

export async function removeAudioPack(): Promise<void> {
  updateSettings({ audioPackVersion: null });
  await removeFilesExcept([]);
}
