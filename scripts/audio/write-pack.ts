import { createHash } from "node:crypto";
import { existsSync, mkdirSync, readdirSync, rmSync } from "node:fs";
import path from "node:path";

import { packClips, totalSize, type Clip, type ClipIndex } from "@/lib/core/audio/clip-index";
import {
  CHECKSUM_NAME,
  checksumName,
  MANIFEST_NAME,
  PACK_FORMAT,
} from "@/lib/core/audio/pack-format";
import type { Manifest, PackIndex } from "@/lib/core/audio/pack-format";
import { writeWhole } from "../files";

/** Android copies a bundled shard whole before its first clip plays, and a browser fetches it. */
const SHARD_SIZE = 1_000_000;

function writeByChecksum(folder: string, bytes: Buffer, extension: "mp3" | "json"): string {
  const name = checksumName(createHash("sha256").update(bytes).digest("hex"), extension);
  if (!existsSync(path.join(folder, name))) writeWhole(path.join(folder, name), bytes);
  return name;
}

export function writeShards(folder: string, clips: Clip[], shardSize = SHARD_SIZE): ClipIndex {
  mkdirSync(folder, { recursive: true });
  return packClips(clips, shardSize, (parts) =>
    writeByChecksum(folder, Buffer.concat(parts), "mp3"),
  );
}

/** Removes the shards and indexes that `keep` refuses, and no other file. */
export function removeStale(folder: string, keep: (name: string) => boolean): void {
  for (const name of readdirSync(folder)) {
    if (CHECKSUM_NAME.test(name) && !keep(name)) rmSync(path.join(folder, name), { force: true });
  }
}

export function writePack(
  folder: string,
  clips: Clip[],
  dictionaryVersion: string,
  shardSize?: number,
): Manifest {
  const index: PackIndex = {
    format: PACK_FORMAT,
    dictionaryVersion,
    ...writeShards(folder, clips, shardSize),
  };
  const bytes = Buffer.from(JSON.stringify(index));
  const indexFile = { name: writeByChecksum(folder, bytes, "json"), size: bytes.length };
  const files = [indexFile, ...index.shards];
  const manifest = { format: PACK_FORMAT, index: indexFile, size: totalSize(files) };
  writeWhole(path.join(folder, MANIFEST_NAME), JSON.stringify(manifest));
  removeStale(folder, (name) => files.some((file) => file.name === name));
  return manifest;
}
