import { totalSize, type PackFile } from "./clip-index";
import { MANIFEST_NAME, manifestSchema, PACK_FORMAT, packIndexSchema } from "./pack-format";
import type { Manifest, PackIndex } from "./pack-format";

export type PackFault =
  "unreachable" | "refused" | "damaged" | "incompatible" | "noRoom" | "storage";

export class PackError extends Error {
  readonly fault: PackFault;

  constructor(fault: PackFault, detail: unknown) {
    super(`${fault}: ${String(detail)}`);
    this.fault = fault;
  }
}

export interface Transfer {
  signal: AbortSignal;
  /** A longer answer is not the file that was asked for. */
  maxSize: number;
  onProgress?: (received: number) => void;
}

export interface PackServer {
  /** Rejects with a `PackError`, also when it is cancelled. */
  get(name: string, transfer: Transfer): Promise<Uint8Array<ArrayBuffer>>;
  sha256Hex(bytes: Uint8Array<ArrayBuffer>): Promise<string>;
}

/** The pack's files on the device. Any call may reject. */
export interface PackFolder {
  list(): Promise<string[]>;
  readText(name: string): Promise<string>;
  /** The file is listed under its name only once it is whole. */
  write(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  remove(name: string): Promise<void>;
  freeSpace(): Promise<number>;
}

const MAX_MANIFEST_SIZE = 10_000;
/** Left free, so that the learner's progress can still be saved. */
const SPARE_ROOM = 50_000_000;

export async function fetchManifest(server: PackServer, signal: AbortSignal): Promise<Manifest> {
  const bytes = await server.get(MANIFEST_NAME, { signal, maxSize: MAX_MANIFEST_SIZE });
  try {
    const json: unknown = JSON.parse(new TextDecoder().decode(bytes));
    const { format } = manifestSchema.pick({ format: true }).parse(json);
    if (format !== PACK_FORMAT) throw new PackError("incompatible", format);
    return manifestSchema.parse(json);
  } catch (error) {
    throw error instanceof PackError ? error : new PackError("damaged", error);
  }
}

export async function readPackIndex(folder: PackFolder, name: string): Promise<PackIndex> {
  return packIndexSchema.parse(JSON.parse(await folder.readText(name)));
}

interface Download {
  server: PackServer;
  folder: PackFolder;
  signal: AbortSignal;
  /** Counts the files of earlier tries too. */
  onProgress: (bytesDone: number) => void;
}

/** Adds the files that the folder lacks, each once it is verified. It removes nothing. */
export async function downloadPack(manifest: Manifest, download: Download): Promise<PackIndex> {
  const { server, folder, signal, onProgress } = download;
  const present = new Set(await folder.list());

  async function add({ name, size }: PackFile, doneBefore: number): Promise<void> {
    const bytes = await server.get(name, {
      signal,
      maxSize: size,
      onProgress: (received) => onProgress(doneBefore + received),
    });
    const [checksum = name] = name.split(".");
    if (!(await server.sha256Hex(bytes)).startsWith(checksum)) throw new PackError("damaged", name);
    await folder.write(name, bytes);
  }

  if (!present.has(manifest.index.name)) await add(manifest.index, 0);
  const index = await readPackIndex(folder, manifest.index.name).catch(async (error: unknown) => {
    await folder.remove(manifest.index.name);
    throw new PackError("damaged", error);
  });

  const missing = index.shards.filter(({ name }) => !present.has(name));
  const needed = totalSize(missing);
  if (needed > 0 && needed + SPARE_ROOM > (await folder.freeSpace())) {
    throw new PackError("noRoom", `${needed} bytes are needed`);
  }

  let done = manifest.size - needed;
  for (const shard of missing) {
    onProgress(done);
    await add(shard, done);
    done += shard.size;
  }
  return index;
}
