/** Clips made so far. A file of them is only ever added, whole, so builds can run side by side. */
import { Presets, SingleBar } from "cli-progress";
import { randomUUID } from "node:crypto";
import { mkdirSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { deserialize, serialize } from "node:v8";

import type { Clip } from "@/lib/core/audio/clip-index";
import { digestFiles, ROOT, writeWhole } from "../files";
import { synthesise } from "./synthesise";

export const VOICE_FILES = [
  "scripts/audio/voice.ts",
  "node_modules/@echogarden/espeak-ng-emscripten/package.json",
  "node_modules/wasm-media-encoders/package.json",
];

/** One for each voice, and for each release of Node, whose serialised form may differ. */
export function cacheFolder(name: "bundled" | "pack"): string {
  const voice = digestFiles(VOICE_FILES).slice(0, 12);
  return path.join(ROOT, ".cache/audio", `${voice}-${process.versions.modules}`, name);
}

function progressBar(): SingleBar {
  const format = "Audio {bar} {value}/{total} clips, {eta_formatted} left";
  const options = { format, noTTYOutput: true, notTTYSchedule: 15_000, gracefulExit: false };
  return new SingleBar({ ...options, linewrap: true }, Presets.shades_classic);
}

/** A clip for each key. Only those that `folder` lacks are synthesised. */
export async function getClips(keys: ReadonlySet<string>, folder: string): Promise<Clip[]> {
  const found = new Map<string, Clip>();
  function take(clips: Clip[]): void {
    for (const clip of clips) if (keys.has(clip.key)) found.set(clip.key, clip);
  }

  mkdirSync(folder, { recursive: true });
  for (const name of readdirSync(folder).sort()) {
    if (name.endsWith(".clips")) take(deserialize(readFileSync(path.join(folder, name))) as Clip[]);
  }

  const missing = [...keys].filter((key) => !found.has(key));
  if (missing.length > 0) {
    const bar = progressBar();
    bar.start(missing.length, 0);
    await synthesise(missing, (clips) => {
      writeWhole(path.join(folder, `${randomUUID()}.clips`), serialize(clips));
      take(clips);
      bar.increment(clips.length);
    }).finally(() => bar.stop());
  }
  return [...found.values()];
}
