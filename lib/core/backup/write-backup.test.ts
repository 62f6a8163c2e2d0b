import fc from "fast-check";
import { anyUserData, noPause } from "@/tests/support/user-data";
import type { BackupFile, UserData } from "./backup-file";
import { oldestFirst } from "./merge";
import { backupFileName, writeBackup } from "./write-backup";

const now = new Date("2027-07-09T21:30:00Z");

function write(data: UserData, maxBytes?: number) {
  return writeBackup(data, { now, dictionaryVersion: "abc", pace: noPause, maxBytes });
}

test("the file is the data under a header, and fits a limit of exactly its size", async () => {
  await fc.assert(
    fc.asyncProperty(anyUserData, async (data) => {
      const written = await write(data);
      expect(JSON.parse(written.text)).toEqual({
        format: "hv-progress",
        version: 1,
        exportedAt: "2027-07-09T21:30:00.000Z",
        dictionaryVersion: "abc",
        ...data,
      });
      expect(await write(data, Buffer.byteLength(written.text))).toEqual(written);
    }),
    { seed: 1, numRuns: 30 },
  );
});

test("past the limit it keeps every study item and as many of the newest attempts as fit", async () => {
  await fc.assert(
    fc.asyncProperty(anyUserData, fc.nat(1500), async (data, room) => {
      const limit = Buffer.byteLength((await write({ ...data, attempts: [] })).text) + room;
      const { text, leftOut } = await write(data, limit);
      const file = JSON.parse(text) as BackupFile;
      const byAge = oldestFirst(data.attempts);
      const oneMore = await write({ ...data, attempts: byAge.slice(Math.max(0, leftOut - 1)) });

      expect(Buffer.byteLength(text)).toBeLessThanOrEqual(limit);
      expect(file.studyItems).toEqual(data.studyItems);
      expect(oldestFirst(file.attempts)).toEqual(byAge.slice(leftOut));
      expect(Buffer.byteLength(oneMore.text) > limit).toBe(leftOut > 0);
    }),
    { seed: 2, numRuns: 50 },
  );
});

test("the name has the local time, and marks an incomplete file", () => {
  expect(backupFileName(now, true)).toBe("hv-progress-2027-07-10-0030.json");
  expect(backupFileName(now, false)).toBe("hv-progress-2027-07-10-0030-partial.json");
});
