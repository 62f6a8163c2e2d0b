import type { ZodType } from "zod";
import type { KeyValueStore } from "@/lib/device/storage";
import {
  readGeneration,
  readJson,
  readRoot,
  removeOtherGenerations,
  valueKey,
  writeGeneration,
  writeRoot,
  type Root,
} from "./generations";
import type { Migration, StoredValues } from "./migrations";

export const RETRY_DELAY_MS = 5000;

export interface StorageStatus {
  /** Something could not be read. It stays as it is, and changes to it are not saved. */
  readFailed: boolean;
  /** Some changes are only in memory, and saving them will be tried again. */
  writeFailed: boolean;
}

interface Options {
  store: KeyValueStore;
  migrations: readonly Migration[];
  onStatus: (change: Partial<StorageStatus>) => void;
  onError: (context: string, error: unknown) => void;
}

/** The user's data as named JSON values. Operations run one at a time, in the order asked. */
export class UserStorage {
  /** Null while it is not known where the data is: nothing is read or written then. */
  private root: Root | null = null;
  private rootIsStored = false;
  private readonly unreadable = new Set<string>();
  private readonly unsaved = new Map<string, unknown>();
  private queue: Promise<unknown> = Promise.resolve();
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private readonly format: number;

  constructor(private readonly options: Options) {
    this.format = options.migrations.length + 1;
  }

  /** Finds the data and brings it to the current format. Never rejects. */
  open(): Promise<void> {
    return this.enqueue(async () => {
      this.startFrom(null);
      try {
        const stored = await readRoot(this.options.store);
        if (stored) this.startFrom(await this.migrate(stored));
        else this.root = { format: this.format, generation: 0 };
      } catch (error) {
        this.options.onError("Opening storage", error);
        this.options.onStatus({ readFailed: true });
      }
    });
  }

  /** Follows the data if another tab has replaced it. Removes nothing, and never rejects. */
  refresh(): Promise<void> {
    return this.enqueue(async () => {
      try {
        const stored = await readRoot(this.options.store);
        if (!stored) this.rootIsStored = false;
        else if (stored.format !== this.format) throw new Error("Another tab runs another release");
        else if (stored.generation !== this.root?.generation) this.startFrom(stored);
      } catch (error) {
        this.root = null;
        this.options.onError("Following another tab", error);
        this.options.onStatus({ readFailed: true });
      }
    });
  }

  /** Undefined if there is no such value or it is unreadable (see `canSave`). Never rejects. */
  read<Value>(name: string, schema: ZodType<Value>): Promise<Value | undefined> {
    return this.enqueue(async () => {
      if (!this.root) return undefined;
      try {
        const value =
          this.unsaved.get(name) ??
          (await readJson(this.options.store, valueKey(this.root.generation, name)));
        return value === undefined ? undefined : schema.parse(value);
      } catch (error) {
        this.unreadable.add(name);
        this.options.onError(`Reading ${name}`, error);
        this.options.onStatus({ readFailed: true });
        return undefined;
      }
    });
  }

  /** False once reading the value has failed, since saving would overwrite it. */
  canSave(name: string): boolean {
    return this.root !== null && !this.unreadable.has(name);
  }

  /** Saves in the background, in order, until it succeeds. Do not change `value` afterwards. */
  save(name: string, value: NonNullable<unknown>): void {
    this.unsaved.set(name, value);
    void this.flush();
  }

  /** Writes whatever is unsaved, and tells whether that worked. Never rejects. */
  flush(): Promise<boolean> {
    return this.enqueue(async () => {
      clearTimeout(this.retryTimer);
      try {
        await this.writeUnsaved();
        this.options.onStatus({ writeFailed: false });
        return true;
      } catch (error) {
        this.options.onError("Saving", error);
        this.options.onStatus({ writeFailed: true });
        this.retryTimer = setTimeout(() => void this.flush(), RETRY_DELAY_MS);
        return false;
      }
    });
  }

  /**
   * Makes `values` the whole of the stored data, unreadable and unsaved values being dropped too.
   * If it rejects, or the app is killed midway, the old data stands. The caller updates the stores.
   */
  replaceAll(values: StoredValues, onProgress?: (fraction: number) => void): Promise<void> {
    return this.enqueue(async () => {
      try {
        this.startFrom(await this.switchTo(values, onProgress));
      } catch (error) {
        this.options.onError("Replacing the data", error);
        if (this.root) await this.tidy(this.root);
        throw error;
      }
    });
  }

  private enqueue<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.queue.then(task);
    this.queue = result.catch(() => undefined);
    return result;
  }

  private startFrom(storedRoot: Root | null): void {
    this.root = storedRoot;
    this.rootIsStored = storedRoot !== null;
    this.unreadable.clear();
    this.unsaved.clear();
    clearTimeout(this.retryTimer);
    this.options.onStatus({ readFailed: false, writeFailed: false });
  }

  private async migrate(stored: Root): Promise<Root> {
    if (stored.format > this.format) throw new Error(`Format ${stored.format} needs a newer app`);
    this.rootIsStored = true;
    await this.tidy(stored);
    if (stored.format === this.format) return stored;
    const values = await readGeneration(this.options.store, stored.generation);
    const steps = this.options.migrations.slice(stored.format - 1);
    return this.switchTo(steps.reduce((current, step) => step(current), values));
  }

  private async switchTo(
    values: StoredValues,
    onProgress?: (fraction: number) => void,
  ): Promise<Root> {
    const { store } = this.options;
    const generation = await writeGeneration(store, values, this.root?.generation ?? 0, onProgress);
    const root = { format: this.format, generation };
    // A write that reports failure may still have landed, so the old root is no longer certain.
    this.rootIsStored = false;
    await this.storeRoot(root);
    await this.tidy(root);
    return root;
  }

  private async storeRoot(root: Root): Promise<void> {
    if (!this.rootIsStored) await writeRoot(this.options.store, root);
    this.rootIsStored = true;
  }

  /** Frees the space of replaced and abandoned data. What it leaves, the next start removes. */
  private async tidy(root: Root): Promise<void> {
    try {
      await this.storeRoot(root);
      await removeOtherGenerations(this.options.store, root.generation);
    } catch (error) {
      this.options.onError("Removing old data", error);
    }
  }

  private async writeUnsaved(): Promise<void> {
    for (const [name, value] of [...this.unsaved]) {
      if (!this.root || !this.canSave(name)) continue;
      await this.storeRoot(this.root);
      await this.options.store.set(valueKey(this.root.generation, name), JSON.stringify(value));
      if (this.unsaved.get(name) === value) this.unsaved.delete(name);
    }
  }
}
