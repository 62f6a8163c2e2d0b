import { createHash } from "node:crypto";
import { usableProgress } from "@/lib/core/backup/merge";
import { readBackup } from "@/lib/core/backup/read-backup";
import { dictionary } from "@/lib/device/bundled-dictionary";
import { recordAttempt } from "@/lib/stores/attempts";
import { readUserData, replaceWithBackup } from "@/lib/stores/backup";
import { loadUserData } from "@/lib/stores/load-user-data";
import backupV1 from "./fixtures/backup-v1.json";
import storageFormat1 from "./fixtures/storage-format-1.json";
import { makeAttempt } from "./support/attempts";
import { memoryStorage } from "./support/memory-storage";
import { noPause } from "./support/user-data";

/** Both fixtures hold the same progress. */
const { settings, studyItems, attempts } = backupV1;

beforeEach(() => jest.useFakeTimers());

test("the fixtures are as they were released: add a new one rather than edit them", () => {
  const digest = createHash("sha256").update(JSON.stringify([backupV1, storageFormat1]));
  expect(digest.digest("hex").slice(0, 16)).toBe("7ad33b14c038080a");
});

test("a version 1 backup imports whole", async () => {
  await loadUserData();
  const reading = await readBackup(JSON.stringify(backupV1), noPause);
  if (reading.kind !== "read") throw new Error(`The backup was ${reading.kind}`);
  const usable = usableProgress(reading.backup, new Set(dictionary.listVerbIds()));
  await replaceWithBackup({ ...reading.backup, ...usable }, false);
  await loadUserData();
  expect(await readUserData()).toMatchObject({
    complete: true,
    data: { settings, studyItems, attempts },
  });
});

test("data stored in format 1 opens whole, and takes a new answer", async () => {
  for (const [key, value] of Object.entries(storageFormat1)) await memoryStorage.set(key, value);
  await loadUserData();
  recordAttempt(makeAttempt(1));
  await jest.advanceTimersByTimeAsync(0);
  await loadUserData();
  expect(await readUserData()).toMatchObject({
    complete: true,
    data: { settings, studyItems, attempts: [...attempts, makeAttempt(1)] },
  });
});
