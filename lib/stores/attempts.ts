import { create } from "zustand";
import type { Attempt } from "@/lib/core/user-data/attempt";
import { AttemptLog } from "./persistence/attempt-log";
import { userStorage } from "./storage";

export { attemptValues } from "./persistence/attempt-log";

interface Attempts {
  /** A new log stands for a new history, as after an import. */
  log: AttemptLog;
  /** The attempt that was last recorded or corrected. */
  latest: Attempt | null;
}

export const useAttempts = create<Attempts>(() => ({
  log: new AttemptLog(userStorage),
  latest: null,
}));

/** Appends the attempt, or corrects a recent one that has the same id. */
export function recordAttempt(attempt: Attempt): void {
  void useAttempts.getState().log.put(attempt);
  useAttempts.setState({ latest: attempt });
}

/**
 * The whole history in the order stored, unsaved answers included. Never rejects: if a page is
 * unreadable it is left out, and `readFailed` is set in `useStorageStatus`.
 */
export async function loadAttempts(): Promise<Attempt[]> {
  const attempts: Attempt[] = [];
  await useAttempts.getState().log.read((page) => attempts.push(...page));
  return attempts;
}

/** Drops what is known of the history, which is read again when it is next needed. */
export function forgetAttempts(): void {
  useAttempts.setState({ log: new AttemptLog(userStorage) });
}
