import { forgetAttempts } from "./attempts";
import { loadSettings } from "./settings";
import { userStorage } from "./storage";
import { loadStudyList } from "./study-list";

/** Fills the stores that the first screen waits for. Never rejects. */
export async function loadUserData(): Promise<void> {
  await userStorage.open();
  await reloadUserData();
}

/** Makes the stores match the storage, as after `userStorage.replaceAll`. Never rejects. */
export async function reloadUserData(): Promise<void> {
  forgetAttempts();
  await Promise.all([loadSettings(), loadStudyList()]);
}
