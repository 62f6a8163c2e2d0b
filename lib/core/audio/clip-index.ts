/**
 * Finds a clip among shards: files that hold MP3 clips end to end, in the order of their keys.
 * A downloaded index outlives the app's release, so it shares no encoding with the dictionary.
 */

export interface Clip {
  /** A word's `audioKey`. */
  key: string;
  bytes: Uint8Array;
}

export interface PackFile {
  name: string;
  size: number;
}

export interface Shard extends PackFile {
  lastKey: string;
  /** A space, the key, a colon and the size for each clip: ` b'a:1985 b'o:1776`. Quick to load. */
  clips: string;
}

/** It names each clip by its sound, so it stays true whatever happens to the dictionary. */
export interface ClipIndex {
  shards: Shard[];
}

export interface ClipPlace {
  shard: string;
  offset: number;
  size: number;
}

function shardFor({ shards }: ClipIndex, key: string): Shard | undefined {
  return shards.find(({ lastKey }) => key <= lastKey);
}

export function isIndexed(index: ClipIndex, key: string): boolean {
  return shardFor(index, key)?.clips.includes(` ${key}:`) ?? false;
}

export function locateClip(index: ClipIndex, key: string): ClipPlace | null {
  const shard = shardFor(index, key);
  if (!shard) return null;
  let offset = 0;
  for (const entry of shard.clips.slice(1).split(" ")) {
    const [entryKey, size] = entry.split(":");
    if (entryKey === key) return { shard: shard.name, offset, size: Number(size) };
    offset += Number(size);
  }
  return null;
}

/** Hands each shard's clips to `writeShard`, which gives back the name of their file. */
export function packClips(
  clips: readonly Clip[],
  maxShardSize: number,
  writeShard: (parts: Uint8Array[]) => string,
): ClipIndex {
  const groups: { members: Clip[]; size: number }[] = [];
  for (const clip of [...clips].sort((a, b) => (a.key < b.key ? -1 : 1))) {
    const last = groups.at(-1);
    if (last && last.size + clip.bytes.length <= maxShardSize) {
      last.members.push(clip);
      last.size += clip.bytes.length;
    } else {
      groups.push({ members: [clip], size: clip.bytes.length });
    }
  }
  return {
    shards: groups.map(({ members, size }) => ({
      name: writeShard(members.map(({ bytes }) => bytes)),
      size,
      lastKey: members.at(-1)?.key ?? "",
      clips: members.map(({ key, bytes }) => ` ${key}:${bytes.length}`).join(""),
    })),
  };
}

export function totalSize(files: readonly PackFile[]): number {
  return files.reduce((sum, { size }) => sum + size, 0);
}
