import type { Attempt } from "../user-data/attempt";
import type { Settings } from "../user-data/settings";
import type { StudyItem } from "../user-data/study-item";

export const BACKUP_FORMAT = "hv-progress";
export const BACKUP_VERSION = 1;

/** "20 MB" by either count: export keeps within the smaller, and import takes the larger. */
export const MAX_EXPORT_BYTES = 20_000_000;
export const MAX_IMPORT_BYTES = 20 * 1024 * 1024;

export interface Progress {
  studyItems: readonly StudyItem[];
  attempts: readonly Attempt[];
}

export interface UserData extends Progress {
  settings: Settings;
}

export interface BackupFile extends Progress {
  format: typeof BACKUP_FORMAT;
  version: number;
  exportedAt: string;
  dictionaryVersion: string;
  /** Every required setting, and those optional ones that the file has. */
  settings: Partial<Settings>;
}
