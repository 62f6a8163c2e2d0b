import type { KeyValueStore } from "@/lib/device/storage";
import limits from "@/plugins/limits.json";

const MB = 1024 * 1024;
const MAX_READABLE_BYTES = 2 * MB;

export interface StorageCall {
  method: keyof KeyValueStore;
  key?: string;
  /** How many calls came before this one. */
  index: number;
}

/** AsyncStorage as on Android: the total is limited, and a large value cannot be read back. */
export class MemoryStorage implements KeyValueStore {
  readonly values = new Map<string, string>();
  readonly calls: StorageCall[] = [];
  capacityBytes = limits.androidStorageMb * MB;
  /** A call for which this returns true rejects and changes nothing. */
  failWhen: ((call: StorageCall) => boolean) | null = null;
  private readonly sizes = new Map<string, number>();

  get(key: string) {
    return this.run("get", key, () => {
      const value = this.values.get(key) ?? null;
      if (Buffer.byteLength(value ?? "") > MAX_READABLE_BYTES) {
        throw new Error("Row too big to fit into CursorWindow");
      }
      return value;
    });
  }

  set(key: string, value: string) {
    return this.run("set", key, () => {
      const size = Buffer.byteLength(key) + Buffer.byteLength(value);
      let total = size;
      for (const [other, otherSize] of this.sizes) if (other !== key) total += otherSize;
      if (total > this.capacityBytes) throw new Error("database or disk is full");
      this.values.set(key, value);
      this.sizes.set(key, size);
    });
  }

  remove(key: string) {
    return this.run("remove", key, () => {
      this.values.delete(key);
      this.sizes.delete(key);
    });
  }

  keys() {
    return this.run("keys", undefined, () => [...this.values.keys()]);
  }

  /** Back to a fresh install. */
  reset() {
    this.values.clear();
    this.sizes.clear();
    this.calls.length = 0;
    this.capacityBytes = limits.androidStorageMb * MB;
    this.failWhen = null;
  }

  private run<Result>(
    method: StorageCall["method"],
    key: string | undefined,
    action: () => Result,
  ) {
    return Promise.resolve().then(() => {
      const call = { method, key, index: this.calls.length };
      this.calls.push(call);
      if (this.failWhen?.(call)) throw new Error(`Storage failed at ${method} ${key ?? ""}`);
      return action();
    });
  }
}

/** What the app stores into under Jest. It is emptied before each test. */
export const memoryStorage = new MemoryStorage();
