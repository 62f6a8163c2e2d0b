import type { BackupFile, Progress, UserData } from "@/lib/core/backup/backup-file";
import { mergeProgress, replaceSettings } from "@/lib/core/backup/merge";
import { isOutOfRoom } from "@/lib/device/out-of-room";
import { forgetAttempts, loadAttempts } from "./attempts";
import { replaceUserData } from "./replace-user-data";
import { updateSettings, useSettings } from "./settings";
import { userStorage, useStorageStatus } from "./storage";
import { useStudyList } from "./study-list";

type OnProgress = (fraction: number) => void;

/** Merging would drop what could not be read. */
export class UnreadableDataError extends Error {}

/** Everything on this phone, unsaved changes too. Not `complete` if something is unreadable. */
export async function readUserData(): Promise<{ data: UserData; complete: boolean }> {
  const settings = useSettings.getState();
  const studyItems = [...useStudyList.getState().items.values()];
  const attempts = await loadAttempts();
  return {
    data: { settings, studyItems, attempts },
    complete: !useStorageStatus.getState().readFailed,
  };
}

export function mergeBackup(file: Progress, onProgress?: OnProgress): Promise<UserData> {
  return replaceUserData(async () => {
    const { data, complete } = await readUserData();
    if (!complete) throw new UnreadableDataError("Some stored data is unreadable");
    return { ...mergeProgress(data, file), settings: data.settings };
  }, onProgress);
}

/** `mayNotify` is whether this phone already allows notifications. */
export function replaceWithBackup(
  { studyItems, attempts, settings }: BackupFile,
  mayNotify: boolean,
  onProgress?: OnProgress,
): Promise<UserData> {
  return replaceUserData(
    () => ({
      studyItems,
      attempts,
      settings: replaceSettings(useSettings.getState(), settings, mayNotify),
    }),
    onProgress,
  );
}

/** Empties the study list and the history, and keeps the settings. */
export async function resetProgress(): Promise<void> {
  try {
    await replaceUserData(() => ({
      studyItems: [],
      attempts: [],
      settings: useSettings.getState(),
    }));
  } catch (error) {
    if (!isOutOfRoom(error)) throw error;
    // Resetting is how a full storage is freed, so it cannot need room for a copy of the settings.
    await userStorage.replaceAll(new Map());
    forgetAttempts();
    useStudyList.setState({ items: new Map() });
    updateSettings({});
  }
}
