/* eslint-disable @typescript-eslint/require-await -- a synchronous fault has to become a rejection */
import { Directory, File, Paths } from "expo-file-system";
import type { ClipPlace } from "@/lib/core/audio/clip-index";
import type { PackFolder } from "@/lib/core/audio/download-pack";
import { readRange } from "./clip-files";

const FOLDER_NAME = "audio-pack";
const DRAFT_NAME = "draft";

const folder = (): Directory => new Directory(Paths.document, FOLDER_NAME);
const file = (name: string): File => new File(Paths.document, FOLDER_NAME, name);

export const packFolder: PackFolder = {
  list: async () => (folder().exists ? folder().list() : []).map(({ name }) => name),
  readText: async (name) => file(name).text(),
  async write(name, bytes) {
    const draft = file(DRAFT_NAME);
    draft.create({ intermediates: true, overwrite: true });
    try {
      draft.write(bytes);
      draft.rename(name);
    } catch (error) {
      if (draft.exists) draft.delete();
      throw error;
    }
  },
  remove: async (name) => file(name).delete(),
  freeSpace: async () => Paths.availableDiskSpace,
};

export async function readPackClip(place: ClipPlace): Promise<Uint8Array<ArrayBuffer>> {
  return readRange(file(place.shard), place);
}
