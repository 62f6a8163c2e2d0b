/** The optional pack: `manifest.json`, one index and the shards, side by side in one folder. */
import { z } from "zod";

export const MANIFEST_NAME = "manifest.json";

/** Raise it when the layout changes, or when a character of an `audioKey` changes its sound. */
export const PACK_FORMAT = "hv-audio-1";

const CHECKSUM_LENGTH = 32;

/** Every file but the manifest is named by the start of its SHA-256, so the name verifies it. */
export function checksumName(sha256Hex: string, extension: "mp3" | "json"): string {
  return `${sha256Hex.slice(0, CHECKSUM_LENGTH)}.${extension}`;
}

export const CHECKSUM_NAME = new RegExp(`^[0-9a-f]{${CHECKSUM_LENGTH}}\\.(mp3|json)$`);

const MAX_FILE_SIZE = 20_000_000;

const fileSchema = z.object({
  name: z.string().regex(CHECKSUM_NAME),
  size: z.int().positive().max(MAX_FILE_SIZE),
});

export const manifestSchema = z.object({
  format: z.string(),
  index: fileSchema,
  /** Of the index and all the shards, in bytes. */
  size: z.int().positive(),
});
export type Manifest = z.infer<typeof manifestSchema>;

/** A `ClipIndex`, and what it was made for. */
export const packIndexSchema = z.object({
  format: z.literal(PACK_FORMAT),
  dictionaryVersion: z.string(),
  shards: z.array(fileSchema.extend({ lastKey: z.string(), clips: z.string() })),
});
export type PackIndex = z.infer<typeof packIndexSchema>;

/** What `audioPackVersion` holds: the checksum of the index, which covers every shard. */
export function packVersion({ index }: Manifest): string {
  return index.name.slice(0, CHECKSUM_LENGTH);
}

export function indexName(version: string): string {
  return checksumName(version, "json");
}
