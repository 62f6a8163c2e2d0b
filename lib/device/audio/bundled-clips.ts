/* eslint-disable @typescript-eslint/no-require-imports -- only `require` loads on first use */
import { isIndexed, locateClip, type ClipIndex } from "@/lib/core/audio/clip-index";
import { readAsset } from "./clip-files";

interface BundledAudio {
  index: ClipIndex;
  /** Metro's handle for each shard, by its name. */
  assets: Record<string, number>;
}

/** `npm run build:audio` writes this module. */
function load(): BundledAudio {
  return require("@/assets/generated/audio/bundle.js") as BundledAudio;
}

export function hasBundledClip(key: string): boolean {
  return isIndexed(load().index, key);
}

export async function readBundledClip(key: string): Promise<Uint8Array<ArrayBuffer> | null> {
  const { index, assets } = load();
  const place = locateClip(index, key);
  const asset = place && assets[place.shard];
  return place && asset ? readAsset(asset, place) : null;
}
