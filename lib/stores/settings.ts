import { create } from "zustand";
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from "@/lib/core/user-data/settings";
import { THEMES, type Theme } from "@/lib/theme/themes";
import { userStorage } from "./storage";

export const SETTINGS_NAME = "settings";

export const useSettings = create<Settings>(() => DEFAULT_SETTINGS);

export function useTheme(): Theme {
  return useSettings((settings) => THEMES[settings.theme] ?? THEMES[0]);
}

export function updateSettings(change: Partial<Settings>): void {
  useSettings.setState(change);
  userStorage.save(SETTINGS_NAME, useSettings.getState());
}

export async function loadSettings(): Promise<void> {
  useSettings.setState((await userStorage.read(SETTINGS_NAME, settingsSchema)) ?? DEFAULT_SETTINGS);
}
