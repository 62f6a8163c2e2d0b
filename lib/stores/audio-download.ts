/** What Settings is doing to the audio pack. A download goes on while the learner is elsewhere. */
import { create } from "zustand";
import { downloadPack, fetchManifest, PackError } from "@/lib/core/audio/download-pack";
import type { PackFault } from "@/lib/core/audio/download-pack";
import { packVersion, type Manifest } from "@/lib/core/audio/pack-format";
import { packFolder } from "@/lib/device/audio/pack-folder";
import { packServerAt } from "@/lib/device/audio/pack-server";
import { logError } from "@/lib/device/log";
import { isOutOfRoom } from "@/lib/device/out-of-room";
import { i18n } from "@/lib/i18n/i18n";
import { adoptAudioPack, loadAudioPack, removeAudioPack, useAudioPack } from "./audio-pack";
import { useSettings } from "./settings";
import { showToast } from "./toast";

export type PackTask =
  | { step: "idle" | "asking" | "deleting" }
  | { step: "offering"; manifest: Manifest }
  | { step: "downloading"; size: number; percent: number }
  | { step: "failed"; fault: PackFault };

const IDLE: PackTask = { step: "idle" };

export const usePackTask = create<{ task: PackTask; running: AbortController | null }>(() => ({
  task: IDLE,
  running: null,
}));

function faultOf(error: unknown): PackFault {
  if (error instanceof PackError) return error.fault;
  return isOutOfRoom(error) ? "noRoom" : "storage";
}

/** Runs one piece of work at a time. The work gives the step that follows it. */
async function run(
  task: PackTask,
  work: (signal: AbortSignal) => Promise<PackTask>,
): Promise<void> {
  if (usePackTask.getState().running) return;
  const running = new AbortController();
  usePackTask.setState({ task, running });
  let next = IDLE;
  try {
    next = await work(running.signal);
  } catch (error) {
    if (!running.signal.aborted) {
      logError("audio pack", error);
      next = { step: "failed", fault: faultOf(error) };
    }
  }
  await loadAudioPack();
  usePackTask.setState({ task: running.signal.aborted ? IDLE : next, running: null });
}

/** Learns the pack's size, and offers it. */
export function askForPack(address: string): Promise<void> {
  return run({ step: "asking" }, async (signal) => {
    const manifest = await fetchManifest(packServerAt(address), signal);
    const isSame = packVersion(manifest) === useSettings.getState().audioPackVersion;
    if (!isSame || !useAudioPack.getState().index) return { step: "offering", manifest };
    showToast(i18n.t("audio:pack.noNewer"));
    return IDLE;
  });
}

export function startPackDownload(address: string, manifest: Manifest): Promise<void> {
  const { size } = manifest;
  let shown = 0;
  function onProgress(done: number): void {
    const percent = Math.floor((done / size) * 100);
    if (percent === shown) return;
    shown = percent;
    usePackTask.setState({ task: { step: "downloading", size, percent } });
  }

  return run({ step: "downloading", size, percent: shown }, async (signal) => {
    const server = packServerAt(address);
    const index = await downloadPack(manifest, { server, folder: packFolder, signal, onProgress });
    await adoptAudioPack(packVersion(manifest), index);
    showToast(i18n.t("audio:pack.done"));
    return IDLE;
  });
}

/** Stops a request or a download, or declines the offer. Complete shards stay for the next try. */
export function cancelPackTask(): void {
  const { running } = usePackTask.getState();
  if (running) running.abort();
  else usePackTask.setState({ task: IDLE });
}

export function deletePack(): Promise<void> {
  return run({ step: "deleting" }, async () => {
    await removeAudioPack();
    return IDLE;
  });
}
