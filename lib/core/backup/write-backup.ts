import { format } from "date-fns/format";
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  MAX_EXPORT_BYTES,
  type BackupFile,
  type UserData,
} from "./backup-file";
import { mapInBatches, type Pace } from "./batches";
import { oldestFirst } from "./merge";

export interface WrittenBackup {
  text: string;
  /** How many of the oldest attempts did not fit. */
  leftOut: number;
}

interface WriteOptions {
  now: Date;
  dictionaryVersion: string;
  pace: Pace;
  maxBytes?: number;
}

interface Row {
  at: string;
  text: string;
  /** With the comma that follows it. */
  bytes: number;
}

/** The newest rows that fit, in their own order. */
function fitRows(rows: readonly Row[], room: number): readonly Row[] {
  let excess = rows.reduce((sum, row) => sum + row.bytes, 0) - room;
  if (excess <= 0) return rows;
  const dropped = new Set<Row>();
  for (const row of oldestFirst(rows)) {
    if (excess <= 0) break;
    dropped.add(row);
    excess -= row.bytes;
  }
  return rows.filter((row) => !dropped.has(row));
}

/** Holds the settings and every study item, whatever the limit. */
export async function writeBackup(
  { settings, studyItems, attempts }: UserData,
  { now, dictionaryVersion, pace, maxBytes = MAX_EXPORT_BYTES }: WriteOptions,
): Promise<WrittenBackup> {
  const encoder = new TextEncoder();
  const head: Omit<BackupFile, "attempts"> = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: now.toISOString(),
    dictionaryVersion,
    settings,
    studyItems,
  };
  const opening = `${JSON.stringify(head).slice(0, -1)},"attempts":[`;
  const closing = "]}";
  const rows = await mapInBatches(
    attempts,
    (attempt): Row => {
      const text = JSON.stringify(attempt);
      return { at: attempt.at, text, bytes: encoder.encode(text).length + 1 };
    },
    pace,
  );
  // The last row has no comma.
  const kept = fitRows(rows, maxBytes - encoder.encode(opening + closing).length + 1);
  return {
    text: opening + kept.map((row) => row.text).join(",") + closing,
    leftOut: rows.length - kept.length,
  };
}

/** The name outlives the warning that something is missing from the file. */
export function backupFileName(now: Date, complete: boolean): string {
  return `${BACKUP_FORMAT}-${format(now, "yyyy-MM-dd-HHmm")}${complete ? "" : "-partial"}.json`;
}
