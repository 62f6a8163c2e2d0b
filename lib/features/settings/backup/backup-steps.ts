import { create } from "zustand";
import type { BackupFile, Progress } from "@/lib/core/backup/backup-file";
import type { Pace } from "@/lib/core/backup/batches";
import type { WrittenBackup } from "@/lib/core/backup/write-backup";
import { logError } from "@/lib/device/log";
import { isOutOfRoom } from "@/lib/device/out-of-room";
import { UnreadableDataError } from "@/lib/stores/backup";

export type Task = "export" | "read" | "import" | "reset";

export interface PreparedExport extends WrittenBackup {
  name: string;
  /** Some stored data could not be read, so the file lacks it. */
  unreadable: boolean;
}

/** A picked file, less the verbs that the dictionary lacks. */
export type PreparedImport = BackupFile & { unknownVerbs: number };

/** What the backup dialog shows. */
export type Step =
  | { kind: "working"; task: Task; percent: number }
  | { kind: "confirmExport"; file: PreparedExport }
  | { kind: "chooseMode"; file: PreparedImport }
  | { kind: "imported"; result: Progress; unknownVerbs: number; remindersRefused: boolean }
  | { kind: "confirmReset" }
  | { kind: "refused"; cause: "unrecognised" | "newerVersion" | "tooLarge" }
  | { kind: "failed"; task: Task; cause: "unreadable" | "noRoom" | "other" };

export const useBackupStep = create<{ step: Step | null }>(() => ({ step: null }));

export function showStep(step: Step | null): void {
  useBackupStep.setState({ step });
}

/** Long enough for the dialog to be drawn before the thread is next kept busy. */
const FIRST_PAINT_MS = 50;

function wait(ms: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, ms));
}

const DIALOG_GONE_MS = 300;

/** iOS presents a system sheet on the open dialog, which then cannot close: so close it first. */
export function closeDialog(): Promise<void> {
  showStep(null);
  return wait(DIALOG_GONE_MS);
}

export function showFailure(task: Task, error: unknown): void {
  logError(`Backup: ${task}`, error);
  const cause =
    error instanceof UnreadableDataError ? "unreadable" : isOutOfRoom(error) ? "noRoom" : "other";
  showStep({ kind: "failed", task, cause });
}

export interface Meter {
  report: (fraction: number) => void;
  /** Reports, and then lets the screen paint. */
  pace: Pace;
}

/** Covers the screen with a progress dialog while the job runs, then shows the step that it gives. */
export async function runTask(
  task: Task,
  job: (meter: Meter) => Promise<Step | null>,
): Promise<void> {
  // A double tap can land twice before the dialog is drawn.
  if (useBackupStep.getState().step?.kind === "working") return;
  let shown: number | undefined;
  function report(fraction: number): void {
    const percent = Math.floor(fraction * 100);
    if (percent !== shown) showStep({ kind: "working", task, percent });
    shown = percent;
  }
  function pace(fraction: number): Promise<void> {
    report(fraction);
    return wait(0);
  }
  report(0);
  await wait(FIRST_PAINT_MS);
  try {
    showStep(await job({ report, pace }));
  } catch (error) {
    showFailure(task, error);
  }
}
