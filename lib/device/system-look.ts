import { setBackgroundColorAsync } from "expo-system-ui";
import { Appearance } from "react-native";
import type { Palette } from "@/lib/theme/palettes";
import { logError } from "./log";

/** Matches the window, the system keyboard and native pickers to the theme. */
export function applySystemLook({ dark, colors }: Palette): void {
  Appearance.setColorScheme(dark ? "dark" : "light");
  setBackgroundColorAsync(colors.page).catch((error: unknown) => logError("Window colour", error));
}
