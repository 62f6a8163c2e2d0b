import fc from "fast-check";
import type { UserData } from "@/lib/core/backup/backup-file";
import { mergeProgress, usableProgress } from "@/lib/core/backup/merge";
import { readBackup } from "@/lib/core/backup/read-backup";
import { writeBackup } from "@/lib/core/backup/write-backup";
import { DEFAULT_SETTINGS } from "@/lib/core/user-data/settings";
import { makeAttempt, makeAttempts } from "@/tests/support/attempts";
import { memoryStorage, type StorageCall } from "@/tests/support/memory-storage";
import { resetStores } from "@/tests/support/stores";
import { anyUserData, makeBackup, makeItem, noPause, VERB_IDS } from "@/tests/support/user-data";
import { recordAttempt } from "./attempts";
import { mergeBackup, readUserData, replaceWithBackup, resetProgress } from "./backup";
import { loadUserData } from "./load-user-data";
import { replaceUserData } from "./replace-user-data";
import { updateSettings } from "./settings";
import { putStudyItem, removeFromStudyList } from "./study-list";

const OLD: UserData = {
  settings: { ...DEFAULT_SETTINGS, theme: 1 },
  studyItems: [makeItem("ktb-paal"), makeItem("lmd-paal")],
  attempts: makeAttempts(250),
};
const FILE = makeBackup({
  studyItems: [makeItem("dbr-piel"), makeItem("lmd-paal")],
  attempts: makeAttempts(650).slice(250),
});

const IMPORTS = {
  Merge: (file = FILE) => mergeBackup(file),
  Replace: (file = FILE) => replaceWithBackup(file, true),
};
const MODES = ["Merge", "Replace"] as const;

async function restart() {
  await jest.advanceTimersByTimeAsync(0);
  jest.clearAllTimers();
  memoryStorage.failWhen = null;
  resetStores();
  await loadUserData();
}

async function install(data: UserData) {
  memoryStorage.reset();
  await restart();
  await replaceUserData(() => data);
  await restart();
  memoryStorage.calls.length = 0;
}

async function currentData() {
  const { data, complete } = await readUserData();
  expect(complete).toBe(true);
  return data;
}

/** The storage calls that an operation makes, and the data that it leaves. */
async function rehearse(data: UserData, operation: () => Promise<unknown>) {
  await install(data);
  await operation();
  const calls = [...memoryStorage.calls];
  return { calls, after: await currentData() };
}

const isWrite = ({ method }: StorageCall) => method === "set" || method === "remove";

beforeEach(() => jest.useFakeTimers());

test("export, reset and import restores any state", async () => {
  await fc.assert(
    fc.asyncProperty(anyUserData, async (data) => {
      await install(data);
      const options = { now: new Date(), dictionaryVersion: "test", pace: noPause };
      const { text } = await writeBackup(await currentData(), options);

      await resetProgress();
      await restart();
      expect(await currentData()).toEqual({ ...data, studyItems: [], attempts: [] });
      updateSettings({ ...DEFAULT_SETTINGS, audioPackVersion: data.settings.audioPackVersion });

      const reading = await readBackup(text, noPause);
      if (reading.kind !== "read") throw new Error(`The export was ${reading.kind}`);
      await IMPORTS.Replace({
        ...reading.backup,
        ...usableProgress(reading.backup, new Set(VERB_IDS)),
      });
      expect(await currentData()).toEqual(data);
      await restart();
      expect(await currentData()).toEqual(data);
    }),
    { seed: 4, numRuns: 40 },
  );
});

test.each(MODES)("%s killed at any write leaves the old data or the new", async (mode) => {
  await fc.assert(
    fc.asyncProperty(anyUserData, anyUserData, async (before, incoming) => {
      const run = () => IMPORTS[mode](makeBackup(incoming));
      const { calls, after } = await rehearse(before, run);
      for (const { index: last } of calls.filter(isWrite)) {
        await install(before);
        memoryStorage.failWhen = ({ index }) => index >= last;
        const expected = await run().then(
          () => after,
          () => before,
        );
        await restart();
        expect(await currentData()).toEqual(expected);
      }
    }),
    { seed: 5, numRuns: 12 },
  );
});

test.each(MODES)("what changes at any moment of %s is kept", async (mode) => {
  const answers = [makeAttempt(900), makeAttempt(901)];
  const rescheduled = makeItem("ktb-paal", { state: "review", reps: 1 });
  const { calls, after } = await rehearse(OLD, () => IMPORTS[mode]());

  // The first calls only find the end of the old history, before the import has begun.
  for (const { index: moment } of calls.slice(2)) {
    await install(OLD);
    memoryStorage.failWhen = ({ index }) => {
      if (index !== moment) return false;
      answers.forEach(recordAttempt);
      putStudyItem(rescheduled);
      removeFromStudyList("lmd-paal");
      updateSettings({ audioPackVersion: "just downloaded" });
      return false;
    };
    await IMPORTS[mode]();
    await restart();
    const { settings, studyItems, attempts } = await currentData();
    expect(settings).toEqual({ ...after.settings, audioPackVersion: "just downloaded" });
    expect(new Set(studyItems)).toEqual(new Set([rescheduled, makeItem("dbr-piel")]));
    expect(attempts).toEqual([...after.attempts, ...answers]);
  }
});

test("an answer given during an import that fails is kept with the old data", async () => {
  await install(OLD);
  memoryStorage.failWhen = ({ key }) => {
    if (key !== "hv:2:studyItems") return false;
    recordAttempt(makeAttempt(900));
    return true;
  };
  await expect(IMPORTS.Replace()).rejects.toThrow("Storage failed");
  await restart();
  expect(await currentData()).toEqual({ ...OLD, attempts: [...OLD.attempts, makeAttempt(900)] });
});

test("Merge keeps the phone's settings, and changes that could not be saved yet", async () => {
  await install(OLD);
  memoryStorage.failWhen = isWrite;
  recordAttempt(makeAttempt(900));
  await jest.advanceTimersByTimeAsync(0);
  memoryStorage.failWhen = null;
  await IMPORTS.Merge();
  await restart();
  const phone = { ...OLD, attempts: [...OLD.attempts, makeAttempt(900)] };
  expect(await currentData()).toEqual({ ...mergeProgress(phone, FILE), settings: OLD.settings });
});

test.each(["root", "1:settings", "1:studyItems", "1:attempts", "1:attempts:0", "1:attempts:1"])(
  "with %s unreadable, the data is known to be incomplete and Merge touches nothing",
  async (name) => {
    await install(OLD);
    memoryStorage.values.set(`hv:${name}`, "{damaged");
    await restart();
    const stored = new Map(memoryStorage.values);
    await expect(IMPORTS.Merge()).rejects.toThrow("unreadable");
    expect(memoryStorage.values).toEqual(stored);
    expect((await readUserData()).complete).toBe(false);
  },
);

test("reset frees a storage that has no room left, and keeps the settings", async () => {
  await install(OLD);
  memoryStorage.capacityBytes = [...memoryStorage.values].flat().join("").length;
  await resetProgress();
  await restart();
  expect(await currentData()).toEqual({ ...OLD, studyItems: [], attempts: [] });
});
