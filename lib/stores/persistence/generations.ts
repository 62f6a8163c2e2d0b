/**
 * The key layout. `hv:root` names the current generation, and each value is under
 * `hv:<generation>:<name>`. One write to the root therefore replaces all the data at once.
 */
import { z } from "zod";
import type { KeyValueStore } from "@/lib/device/storage";
import type { StoredValues } from "./migrations";

const ROOT_KEY = "hv:root";
const VALUE_KEY = /^hv:(\d+):(.+)$/;

const rootSchema = z.object({ format: z.int().min(1), generation: z.int().min(0) });
export type Root = z.infer<typeof rootSchema>;

interface ValueKey {
  key: string;
  generation: number;
  name: string;
}

export function valueKey(generation: number, name: string): string {
  return `hv:${generation}:${name}`;
}

async function listValueKeys(store: KeyValueStore): Promise<ValueKey[]> {
  return (await store.keys()).flatMap((key) => {
    const [, generation, name] = VALUE_KEY.exec(key) ?? [];
    return name === undefined ? [] : [{ key, generation: Number(generation), name }];
  });
}

export async function readJson(store: KeyValueStore, key: string): Promise<unknown> {
  const text = await store.get(key);
  return text === null ? undefined : JSON.parse(text);
}

export async function readRoot(store: KeyValueStore): Promise<Root | undefined> {
  return rootSchema.optional().parse(await readJson(store, ROOT_KEY));
}

export function writeRoot(store: KeyValueStore, root: Root): Promise<void> {
  return store.set(ROOT_KEY, JSON.stringify(root));
}

export async function readGeneration(store: KeyValueStore, wanted: number): Promise<StoredValues> {
  const values = new Map<string, unknown>();
  for (const { key, generation, name } of await listValueKeys(store)) {
    if (generation === wanted) values.set(name, await readJson(store, key));
  }
  return values;
}

/** Writes the values under a number that nothing uses, and returns it. The root is not touched. */
export async function writeGeneration(
  store: KeyValueStore,
  values: StoredValues,
  after: number,
  onProgress?: (fraction: number) => void,
): Promise<number> {
  const used = await listValueKeys(store);
  const generation = used.reduce((last, key) => Math.max(last, key.generation), after) + 1;
  let written = 0;
  for (const [name, value] of values) {
    await store.set(valueKey(generation, name), JSON.stringify(value));
    written += 1;
    onProgress?.(written / values.size);
  }
  return generation;
}

export async function removeOtherGenerations(store: KeyValueStore, kept: number): Promise<void> {
  for (const { key, generation } of await listValueKeys(store)) {
    if (generation !== kept) await store.remove(key);
  }
}
