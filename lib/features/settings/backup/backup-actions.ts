import { Platform } from "react-native";
import { MAX_IMPORT_BYTES } from "@/lib/core/backup/backup-file";
import { usableProgress } from "@/lib/core/backup/merge";
import { readBackup } from "@/lib/core/backup/read-backup";
import { backupFileName, writeBackup } from "@/lib/core/backup/write-backup";
import { dictionary } from "@/lib/device/bundled-dictionary";
import { pickFile, shareJsonFile } from "@/lib/device/json-files";
import { logError } from "@/lib/device/log";
import type { PickedFile } from "@/lib/device/picked-file";
import { hasReminderPermission } from "@/lib/device/reminders";
import { i18n } from "@/lib/i18n/i18n";
import { mergeBackup, readUserData, replaceWithBackup, resetProgress } from "@/lib/stores/backup";
import { showToast } from "@/lib/stores/toast";
import {
  closeDialog,
  runTask,
  showFailure,
  type PreparedExport,
  type PreparedImport,
} from "./backup-steps";

async function share({ name, text }: PreparedExport): Promise<null> {
  if (Platform.OS === "ios") await closeDialog();
  await shareJsonFile(name, text);
  return null;
}

/** A file that would lack something is shared only after the user agrees. */
export function startExport(): Promise<void> {
  return runTask("export", async ({ pace }) => {
    const now = new Date();
    const { data, complete } = await readUserData();
    const written = await writeBackup(data, { now, dictionaryVersion: dictionary.version, pace });
    const whole = complete && written.leftOut === 0;
    const file = { ...written, name: backupFileName(now, whole), unreadable: !complete };
    return whole ? share(file) : { kind: "confirmExport", file };
  });
}

export function finishExport(file: PreparedExport): Promise<void> {
  return runTask("export", () => share(file));
}

function openFile(picked: PickedFile): Promise<void> {
  return runTask("read", async ({ pace }) => {
    if (picked.size > MAX_IMPORT_BYTES) return { kind: "refused", cause: "tooLarge" };
    const reading = await readBackup(await picked.text(), pace);
    if (reading.kind === "unrecognised") logError("Reading a backup", reading.cause);
    if (reading.kind !== "read") return { kind: "refused", cause: reading.kind };
    const usable = usableProgress(reading.backup, new Set(dictionary.listVerbIds()));
    return { kind: "chooseMode", file: { ...reading.backup, ...usable } };
  });
}

export function startImport(): Promise<void> {
  return pickFile().then(
    (picked) => (picked ? openFile(picked) : undefined),
    (error: unknown) => showFailure("read", error),
  );
}

export function finishMerge(file: PreparedImport): Promise<void> {
  return runTask("import", async ({ report }) => {
    const result = await mergeBackup(file, report);
    return { kind: "imported", result, unknownVerbs: file.unknownVerbs, remindersRefused: false };
  });
}

export function finishReplace(file: PreparedImport): Promise<void> {
  return runTask("import", async ({ report }) => {
    const remindersRefused = file.settings.remindersOn === true && !(await hasReminderPermission());
    const result = await replaceWithBackup(file, !remindersRefused, report);
    return { kind: "imported", result, unknownVerbs: file.unknownVerbs, remindersRefused };
  });
}

export function finishReset(): Promise<void> {
  return runTask("reset", async () => {
    await resetProgress();
    showToast(i18n.t("backup:reset.done"));
    return null;
  });
}
