import { z } from "zod";
import { attemptSchema } from "../user-data/attempt";
import { settingsSchema, type Settings } from "../user-data/settings";
import { studyItemSchema } from "../user-data/study-item";
import { timestampSchema } from "../user-data/timestamp";
import { BACKUP_FORMAT, BACKUP_VERSION, type BackupFile } from "./backup-file";
import { mapInBatches, type Pace } from "./batches";

export type BackupReading =
  | { kind: "read"; backup: BackupFile }
  | { kind: "newerVersion" }
  | { kind: "unrecognised"; cause: unknown };

/** All that a file of any version must have. */
const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int().min(1) });

const fileSchema = headerSchema.extend({
  exportedAt: timestampSchema,
  dictionaryVersion: z.string(),
  studyItems: studyItemSchema.array(),
  attempts: z.unknown().array(),
  settings: z.looseObject({}),
});

/** Leaves out the defaults, so that a file with no language does not change the phone's. */
function readSettings(written: object): Partial<Settings> {
  const entries = Object.entries(settingsSchema.parse(written));
  return Object.fromEntries(entries.filter(([name]) => name in written));
}

/** One impossible value refuses the whole file. Unknown fields are dropped. */
export async function readBackup(text: string, pace: Pace): Promise<BackupReading> {
  try {
    // To JavaScript a byte order mark is white space; to JSON it is not.
    const json: unknown = JSON.parse(text.trimStart());
    if (headerSchema.parse(json).version > BACKUP_VERSION) return { kind: "newerVersion" };
    const file = fileSchema.parse(json);
    const settings = readSettings(file.settings);
    const attempts = await mapInBatches(file.attempts, (row) => attemptSchema.parse(row), pace);
    return { kind: "read", backup: { ...file, settings, attempts } };
  } catch (cause) {
    return { kind: "unrecognised", cause };
  }
}
