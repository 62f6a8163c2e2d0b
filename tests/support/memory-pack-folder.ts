import type { ClipPlace } from "@/lib/core/audio/clip-index";
import type { PackFolder } from "@/lib/core/audio/download-pack";

/** The downloaded pack's folder under Jest. Like the real one, it outlasts a restart. */
export const packDisk = {
  files: new Map<string, Buffer>(),
  freeSpace: Infinity,
  /** The disk fills up once it holds this many files. */
  maxFiles: Infinity,
};

export function resetPackDisk() {
  packDisk.files.clear();
  packDisk.freeSpace = packDisk.maxFiles = Infinity;
}

function read(name: string) {
  const file = packDisk.files.get(name);
  return file ? Promise.resolve(file) : Promise.reject(new Error(`${name} is missing`));
}

const packFolder: PackFolder = {
  list: () => Promise.resolve([...packDisk.files.keys()]),
  readText: async (name) => (await read(name)).toString(),
  write(name, bytes) {
    if (packDisk.files.size >= packDisk.maxFiles) return Promise.reject(new Error("ENOSPC"));
    packDisk.files.set(name, Buffer.from(bytes));
    return Promise.resolve();
  },
  remove: (name) => Promise.resolve(void packDisk.files.delete(name)),
  freeSpace: () => Promise.resolve(packDisk.freeSpace),
};

export const memoryPackFolder = {
  packFolder,
  readPackClip: async ({ shard, offset, size }: ClipPlace) =>
    (await read(shard)).subarray(offset, offset + size),
};
