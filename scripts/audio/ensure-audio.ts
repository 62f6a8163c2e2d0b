import { existsSync, readFileSync, statSync } from "node:fs";
import path from "node:path";

import { totalSize, type ClipIndex } from "@/lib/core/audio/clip-index";
import type { Dictionary } from "@/lib/core/dictionary/dictionary";
import { digestFiles, ROOT, writeWhole } from "../files";
import { bundledKeys } from "./audio-keys";
import { cacheFolder, getClips, VOICE_FILES } from "./clip-cache";
import { removeStale, writeShards } from "./write-pack";

const AUDIO_FOLDER = path.join(ROOT, "assets/generated/audio");
const MODULE_NAME = "bundle.js";
const MAX_BUNDLED_SIZE = 40_000_000;
/** A shard this new may belong to a build that is still running. */
const GRACE_MS = 10 * 60_000;

const INPUT_FILES = [
  ...VOICE_FILES,
  "lib/core/audio/clip-index.ts",
  "scripts/audio/audio-keys.ts",
  "scripts/audio/ensure-audio.ts",
  "scripts/audio/write-pack.ts",
];

/** The stamp, the index and the shards' handles share one file, so they cannot disagree. */
function moduleText(stamp: string, index: ClipIndex): string {
  const assets = index.shards.map(({ name }) => `  "${name}": require("./${name}"),\n`).join("");
  return `${stamp}exports.assets = {\n${assets}};\nexports.index = ${JSON.stringify(index)};\n`;
}

/** Builds the clips that ship with the app, if they are missing or stale. */
export async function ensureAudio(
  dictionary: Dictionary,
  folder = AUDIO_FOLDER,
  cache = cacheFolder("bundled"),
): Promise<void> {
  const moduleFile = path.join(folder, MODULE_NAME);
  const stamp = `// Built from ${dictionary.version} ${digestFiles(INPUT_FILES)}\n`;
  const previous = existsSync(moduleFile) ? readFileSync(moduleFile, "utf8") : "";
  const previousShards: string[] = previous.match(/(?<=require\("\.\/)[^"]+/g) ?? [];
  const isWhole = previousShards.every((name) => existsSync(path.join(folder, name)));
  if (previous.startsWith(stamp) && isWhole) return;

  const index = writeShards(folder, await getClips(bundledKeys(dictionary), cache));
  const size = totalSize(index.shards);
  if (size > MAX_BUNDLED_SIZE) {
    throw new Error(`The bundled clips take ${size} bytes, over the limit of ${MAX_BUNDLED_SIZE}`);
  }
  writeWhole(moduleFile, moduleText(stamp, index));

  // An export that has read the previous module still needs its shards.
  const inUse = new Set([...previousShards, ...index.shards.map(({ name }) => name)]);
  removeStale(folder, (name) => {
    const written = statSync(path.join(folder, name), { throwIfNoEntry: false })?.mtimeMs ?? 0;
    return inUse.has(name) || Date.now() - written < GRACE_MS;
  });
}
