/** Finds a clip among shards: files that hold MP3 clips end to end, in the order of their keys. */
import { indexOfString, numberAt, packStarts, packStrings } from "../dictionary/packed";
import type { Numbers, Strings } from "../dictionary/packed";

export interface Clip {
  /** A word's `audioKey`. */
  key: string;
  bytes: Uint8Array;
}

export interface PackFile {
  name: string;
  size: number;
}

/** It names each clip by its sound, so it stays true whatever happens to the dictionary. */
export interface ClipIndex {
  /** Sorted. */
  keys: Strings;
  /** Where each clip would begin if the shards were joined, and then where the last one ends. */
  starts: Numbers;
  shards: PackFile[];
}

export interface ClipPlace {
  shard: string;
  offset: number;
  size: number;
}

export function isIndexed(index: ClipIndex, key: string): boolean {
  return indexOfString(index.keys, key) >= 0;
}

export function locateClip({ keys, starts, shards }: ClipIndex, key: string): ClipPlace | null {
  const clip = indexOfString(keys, key);
  if (clip < 0) return null;
  let offset = numberAt(starts, clip);
  const size = numberAt(starts, clip + 1) - offset;
  for (const shard of shards) {
    if (offset < shard.size) return { shard: shard.name, offset, size };
    offset -= shard.size;
  }
  return null;
}

/** Hands each shard's clips to `writeShard`, which gives back the name of their file. */
export function packClips(
  clips: readonly Clip[],
  maxShardSize: number,
  writeShard: (parts: Uint8Array[]) => string,
): ClipIndex {
  const sorted = [...clips].sort((a, b) => (a.key < b.key ? -1 : 1));
  const groups: { parts: Uint8Array[]; size: number }[] = [];
  for (const { bytes } of sorted) {
    const last = groups.at(-1);
    if (last && last.size + bytes.length <= maxShardSize) {
      last.parts.push(bytes);
      last.size += bytes.length;
    } else {
      groups.push({ parts: [bytes], size: bytes.length });
    }
  }
  return {
    keys: packStrings(sorted.map(({ key }) => key)),
    starts: packStarts(sorted.map(({ bytes }) => bytes)),
    shards: groups.map(({ parts, size }) => ({ name: writeShard(parts), size })),
  };
}

export function totalSize(files: readonly PackFile[]): number {
  return files.reduce((sum, { size }) => sum + size, 0);
}
