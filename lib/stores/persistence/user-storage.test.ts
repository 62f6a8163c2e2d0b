import { z } from "zod";
import { MemoryStorage } from "@/tests/support/memory-storage";
import type { Migration } from "./migrations";
import { RETRY_DELAY_MS, UserStorage } from "./user-storage";

async function start(store: MemoryStorage, migrations: Migration[] = []) {
  const status = { readFailed: false, writeFailed: false };
  const storage = new UserStorage({
    store,
    migrations,
    onStatus: (change) => Object.assign(status, change),
    onError: () => undefined,
  });
  await storage.open();
  return { storage, status, read: (name: string) => storage.read(name, z.string()) };
}

async function storeHolding(values: Record<string, string>) {
  const store = new MemoryStorage();
  const { storage } = await start(store);
  for (const [name, value] of Object.entries(values)) storage.save(name, value);
  await storage.flush();
  store.calls.length = 0;
  return store;
}

const append =
  (tail: string): Migration =>
  (values) =>
    new Map([...values].map(([name, value]) => [name, `${String(value)}${tail}`]));

beforeEach(() => jest.useFakeTimers());

test("stores the format beside the values", async () => {
  const store = await storeHolding({ a: "old" });
  expect(Object.fromEntries(store.values)).toEqual({
    "hv:root": '{"format":1,"generation":0}',
    "hv:0:a": '"old"',
  });
});

test("a failed write is reported, kept and tried again with the newest value", async () => {
  const store = await storeHolding({ a: "old" });
  const { storage, status, read } = await start(store);
  store.failWhen = ({ method }) => method === "set";
  storage.save("a", "newer");
  storage.save("a", "newest");
  expect(await read("a")).toBe("newest");
  expect(status.writeFailed).toBe(true);

  store.failWhen = null;
  await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);
  expect(status.writeFailed).toBe(false);
  expect(await (await start(store)).read("a")).toBe("newest");
});

test.each([
  ["broken JSON", "hv:0:a", "{"],
  ["a value of the wrong shape", "hv:0:a", "7"],
  ["a value too large to read", "hv:0:a", JSON.stringify("x".repeat(3_000_000))],
  ["a broken root", "hv:root", "{"],
  ["a newer format", "hv:root", '{"format":2,"generation":5}'],
])("%s is reported and never overwritten", async (_, key, text) => {
  const store = await storeHolding({ a: "old" });
  await store.set(key, text);
  const before = new Map(store.values);
  const { storage, status, read } = await start(store);

  expect(await read("a")).toBeUndefined();
  storage.save("a", "default");
  await storage.flush();
  expect(status.readFailed).toBe(true);
  expect(store.values).toEqual(before);
});

test("one unreadable value does not stop the others from being saved", async () => {
  const store = await storeHolding({ a: "old" });
  store.failWhen = ({ key }) => key === "hv:0:a";
  const { storage, read } = await start(store);
  await read("a");
  storage.save("a", "lost");
  storage.save("b", "kept");
  await storage.flush();

  store.failWhen = null;
  const next = await start(store);
  expect([await next.read("a"), await next.read("b")]).toEqual(["old", "kept"]);
});

test("replacing everything recovers from unreadable data", async () => {
  const store = await storeHolding({ a: "old" });
  await store.set("hv:root", "{");
  const { storage, status } = await start(store);
  await storage.replaceAll(new Map([["a", "new"]]));
  expect(status.readFailed).toBe(false);
  expect(await (await start(store)).read("a")).toBe("new");
});

test("a replacement stopped at any call leaves the old data or the new, and no litter", async () => {
  const outcomes = new Set<string>();
  for (let survived = 0; survived < 10; survived++) {
    const store = await storeHolding({ a: "old", b: "old" });
    const { storage } = await start(store);
    const killedAt = store.calls.length + survived;
    store.failWhen = ({ index }) => index >= killedAt;
    const reported = await storage.replaceAll(new Map(Object.entries({ a: "new", b: "new" }))).then(
      () => "new",
      () => "old",
    );

    store.failWhen = null;
    const { read } = await start(store);
    expect([await read("a"), await read("b")]).toEqual([reported, reported]);
    expect(store.values.size).toBe(3);
    outcomes.add(reported);
  }
  expect([...outcomes]).toEqual(["old", "new"]);
});

test("a replacement that does not fit frees the space that it took", async () => {
  const store = await storeHolding({ a: "old" });
  const before = new Map(store.values);
  store.capacityBytes = 200;
  const { storage } = await start(store);
  const values = new Map(Object.entries({ a: "x".repeat(100), b: "x".repeat(100) }));
  await expect(storage.replaceAll(values)).rejects.toThrow("full");
  expect(store.values).toEqual(before);
});

test("migrations run in order and once, wherever an earlier start was stopped", async () => {
  const migrations = [append(" 2"), append(" 3")];
  for (let survived = 0; survived < 12; survived++) {
    const store = await storeHolding({ a: "1", b: "1" });
    store.failWhen = ({ index }) => index >= survived;
    await start(store, migrations);

    store.failWhen = null;
    const { read } = await start(store, migrations);
    expect([await read("a"), await read("b")]).toEqual(["1 2 3", "1 2 3"]);
  }
});
