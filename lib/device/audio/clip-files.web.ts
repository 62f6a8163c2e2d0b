import { Asset } from "expo-asset";
import type { ClipPlace } from "@/lib/core/audio/clip-index";
import type { ClipSource } from "./clip-files";

/** The bundled shards fetched so far, by name. */
const shards = new Map<string, Blob>();

export async function readRange(
  blob: Blob,
  { shard, offset, size }: ClipPlace,
): Promise<Uint8Array<ArrayBuffer>> {
  if (blob.size < offset + size) throw new Error(`${shard} is cut short`);
  return new Uint8Array(await blob.slice(offset, offset + size).arrayBuffer());
}

export async function readAsset(asset: number, place: ClipPlace): Promise<Uint8Array<ArrayBuffer>> {
  let blob = shards.get(place.shard);
  if (!blob) {
    const response = await fetch(Asset.fromModule(asset).uri);
    if (!response.ok) throw new Error(`${place.shard}: HTTP ${response.status}`);
    blob = await response.blob();
    shards.set(place.shard, blob);
  }
  return readRange(blob, place);
}

export function createClipSource(bytes: Uint8Array<ArrayBuffer>): ClipSource {
  const uri = URL.createObjectURL(new Blob([bytes], { type: "audio/mpeg" }));
  return { uri, dispose: () => URL.revokeObjectURL(uri) };
}
