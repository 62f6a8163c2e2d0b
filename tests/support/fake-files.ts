import type * as JsonFiles from "@/lib/device/json-files";
import type { PickedFile } from "@/lib/device/picked-file";

/** The document picker and the share sheet under Jest. */
export const files = {
  /** What the user picks next. Null cancels. */
  toPick: null as PickedFile | null,
  shared: [] as { name: string; text: string }[],
  shareError: null as Error | null,
};

export function textFile(text: string): PickedFile {
  return { size: Buffer.byteLength(text), text: () => Promise.resolve(text) };
}

export const fakeJsonFiles: typeof JsonFiles = {
  pickFile: () => Promise.resolve(files.toPick),
  shareJsonFile(name, text) {
    if (files.shareError) return Promise.reject(files.shareError);
    files.shared.push({ name, text });
    return Promise.resolve();
  },
};

export function resetFiles() {
  Object.assign(files, { toPick: null, shared: [], shareError: null });
}
