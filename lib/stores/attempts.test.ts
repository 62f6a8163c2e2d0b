import { makeAttempt, makeAttempts } from "@/tests/support/attempts";
import { memoryStorage } from "@/tests/support/memory-storage";
import { attemptValues, loadAttempts, recordAttempt } from "./attempts";
import { loadUserData } from "./load-user-data";
import { PAGE_SIZE } from "./persistence/attempt-log";
import { userStorage, useStorageStatus } from "./storage";

const settle = () => jest.advanceTimersByTimeAsync(0);

async function startWith(count: number) {
  await userStorage.replaceAll(attemptValues(makeAttempts(count)));
  await loadUserData();
  memoryStorage.calls.length = 0;
}

async function restart() {
  await settle();
  memoryStorage.failWhen = null;
  await loadUserData();
}

beforeEach(() => {
  jest.useFakeTimers();
  return loadUserData();
});

test("15,000 imported attempts and one answer are 15,001 after a restart", async () => {
  await startWith(15_000);
  recordAttempt(makeAttempt(15_000));
  await restart();
  expect(await loadAttempts()).toEqual(makeAttempts(15_001));
});

test("answers keep their order across pages, and the last can be corrected", async () => {
  const attempts = makeAttempts(2 * PAGE_SIZE);
  attempts.forEach(recordAttempt);
  const corrected = makeAttempt(attempts.length - 1, { grade: "easy" });
  recordAttempt(corrected);
  await restart();
  expect(await loadAttempts()).toEqual([...attempts.slice(0, -1), corrected]);
});

test("start-up reads no attempts", async () => {
  await startWith(1000);
  await loadUserData();
  expect(memoryStorage.calls.filter(({ key }) => key?.includes("attempts"))).toEqual([]);
});

test("an answer takes the same calls and bytes with 100,000 attempts as with 100", async () => {
  async function costAfter(count: number) {
    await startWith(count);
    recordAttempt(makeAttempt(count));
    await settle();
    return memoryStorage.calls.map(({ method, key = "" }) =>
      method === "set" ? memoryStorage.values.get(key)?.length : method,
    );
  }
  expect(await costAfter(100_100)).toEqual(await costAfter(100));
});

test("a failed write is reported, kept in memory and tried again", async () => {
  memoryStorage.failWhen = ({ method }) => method === "set";
  recordAttempt(makeAttempt(0));
  await settle();
  expect(useStorageStatus.getState().writeFailed).toBe(true);
  expect(await loadAttempts()).toEqual(makeAttempts(1));
  memoryStorage.failWhen = null;
  await jest.runOnlyPendingTimersAsync();
  await restart();
  expect(await loadAttempts()).toEqual(makeAttempts(1));
});

test("after an unreadable last page, answers go to a new one", async () => {
  await startWith(3);
  memoryStorage.failWhen = ({ method, key }) => method === "get" && !!key?.endsWith("attempts:0");
  recordAttempt(makeAttempt(3));
  await restart();
  expect(await loadAttempts()).toEqual(makeAttempts(4));
});

test("after an unreadable index, answers stay in memory and no page is overwritten", async () => {
  await startWith(3);
  memoryStorage.failWhen = ({ method }) => method === "get";
  recordAttempt(makeAttempt(3));
  expect(await loadAttempts()).toEqual([makeAttempt(3)]);
  expect(useStorageStatus.getState().readFailed).toBe(true);
  await restart();
  expect(await loadAttempts()).toEqual(makeAttempts(3));
});

test("after the data is replaced, answers join the new history", async () => {
  makeAttempts(5).forEach(recordAttempt);
  await settle();
  await userStorage.replaceAll(attemptValues(makeAttempts(1)));
  await loadUserData();
  recordAttempt(makeAttempt(1));
  await restart();
  expect(await loadAttempts()).toEqual(makeAttempts(2));
});
