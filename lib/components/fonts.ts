import hebrewFont from "@expo-google-fonts/noto-sans-hebrew/400Regular/NotoSansHebrew_400Regular.ttf";
import iconFont from "@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf";
import { loadAsync } from "expo-font";
import { logError } from "@/lib/device/log";
import { HEBREW_FONT } from "@/lib/theme/metrics";

/** Never rejects: without its fonts the app still runs, on the system's. */
export async function loadFonts(): Promise<void> {
  try {
    await loadAsync({ [HEBREW_FONT]: hebrewFont, MaterialDesignIcons: iconFont });
  } catch (error) {
    logError("Loading fonts", error);
  }
}
