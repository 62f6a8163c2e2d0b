import { onChangeInOtherTab } from "@/lib/device/other-tabs";
import { forgetAttempts } from "./attempts";
import { loadSettings } from "./settings";
import { userStorage } from "./storage";
import { loadStudyList } from "./study-list";

let catchingUp: ReturnType<typeof setTimeout> | undefined;

/** A tab that kept its own copy would save it over the other's answers. One reload serves a burst. */
function catchUp(): void {
  clearTimeout(catchingUp);
  catchingUp = setTimeout(() => void userStorage.refresh().then(reloadUserData));
}

/** Fills the stores that the first screen waits for. Never rejects. */
export async function loadUserData(): Promise<void> {
  onChangeInOtherTab(catchUp);
  await userStorage.open();
  await reloadUserData();
}

/** Makes the stores match the storage, as after `userStorage.replaceAll`. Never rejects. */
async function reloadUserData(): Promise<void> {
  forgetAttempts();
  await Promise.all([loadSettings(), loadStudyList()]);
}
