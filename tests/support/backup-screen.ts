import type { UserData } from "@/lib/core/backup/backup-file";
import { DEFAULT_SETTINGS } from "@/lib/core/user-data/settings";
import { readUserData } from "@/lib/stores/backup";
import { loadUserData } from "@/lib/stores/load-user-data";
import { replaceUserData } from "@/lib/stores/replace-user-data";
import { files, textFile } from "./fake-files";
import { press, renderApp, restartApp, settle } from "./render-app";

/** Opens Settings on a phone that holds this data. */
export async function openSettingsWith(data: Partial<UserData>) {
  await loadUserData();
  await replaceUserData(() => ({
    settings: DEFAULT_SETTINGS,
    studyItems: [],
    attempts: [],
    ...data,
  }));
  await renderApp("/settings");
}

/** Presses a button, and waits for the work behind the progress dialog. */
export async function pressAndWait(name: string | RegExp) {
  await press("button", name);
  await settle(500);
}

export async function pickBackup(content: string | object) {
  files.toPick = textFile(typeof content === "string" ? content : JSON.stringify(content));
  await pressAndWait(/^Import progress/);
}

export async function dataAfterRestart() {
  await restartApp("/settings");
  return (await readUserData()).data;
}
