import { Asset } from "expo-asset";
import { File, FileMode, Paths } from "expo-file-system";
import type { ClipPlace } from "@/lib/core/audio/clip-index";

/** An address that the player can open, until `dispose` is called. */
export interface ClipSource {
  uri: string;
  dispose: () => void;
}

export function readRange(file: File, { offset, size }: ClipPlace): Uint8Array<ArrayBuffer> {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    const bytes = handle.readBytes(size);
    if (bytes.length !== size) throw new Error(`${file.name} is cut short`);
    return bytes;
  } finally {
    handle.close();
  }
}

export async function readAsset(asset: number, place: ClipPlace): Promise<Uint8Array<ArrayBuffer>> {
  // Android copies the shard out of the app's package on first use.
  const { localUri, uri } = await Asset.fromModule(asset).downloadAsync();
  return readRange(new File(localUri ?? uri), place);
}

let clipsMade = 0;

export function createClipSource(bytes: Uint8Array<ArrayBuffer>): ClipSource {
  const file = new File(Paths.cache, `clip-${clipsMade++}.mp3`);
  file.create({ overwrite: true });
  file.write(bytes);
  return {
    uri: file.uri,
    dispose() {
      if (file.exists) file.delete();
    },
  };
}
