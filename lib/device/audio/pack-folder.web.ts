/** A browser keeps the pack in its Cache Storage, which needs HTTPS or a loopback address. */
import type { ClipPlace } from "@/lib/core/audio/clip-index";
import type { PackFolder } from "@/lib/core/audio/download-pack";
import { readRange } from "./clip-files.web";

const CACHE_NAME = "audio-pack";

async function open(): Promise<Cache> {
  return await caches.open(CACHE_NAME);
}

async function read(name: string): Promise<Response> {
  const response = await (await open()).match(`/${name}`);
  if (!response) throw new Error(`${name} is missing`);
  return response;
}

export const packFolder: PackFolder = {
  list: async () => (await (await open()).keys()).map(({ url }) => new URL(url).pathname.slice(1)),
  readText: async (name) => (await read(name)).text(),
  write: async (name, bytes) => (await open()).put(`/${name}`, new Response(bytes)),
  remove: async (name) => void (await (await open()).delete(`/${name}`)),
  async freeSpace() {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
};

export async function readPackClip(place: ClipPlace): Promise<Uint8Array<ArrayBuffer>> {
  return readRange(await (await read(place.shard)).blob(), place);
}
