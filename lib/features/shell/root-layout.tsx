import { DarkTheme, DefaultTheme, SplashScreen, Stack, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState, type ReactElement } from "react";
import { AppState } from "react-native";
import { ErrorBoundary } from "@/lib/components/error-boundary";
import { loadFonts } from "@/lib/components/fonts";
import { preloadDictionary } from "@/lib/device/bundled-dictionary";
import { watchAudioPack } from "@/lib/stores/audio-pack";
import { loadUserData } from "@/lib/stores/load-user-data";
import { watchNetwork } from "@/lib/stores/network";
import { useTheme } from "@/lib/stores/settings";
import { userStorage } from "@/lib/stores/storage";
import { guardStackScreen } from "./screen-guards";
import { useAppearance } from "./use-appearance";
import { useReminders } from "./use-reminders";

void SplashScreen.preventAutoHideAsync();

/** Mounted once the user's data is loaded: work that runs at each start belongs here. */
function App(): ReactElement {
  const { dark, colors } = useTheme();
  const base = dark ? DarkTheme : DefaultTheme;
  useReminders();

  useEffect(() => watchNetwork(), []);
  useEffect(() => watchAudioPack(), []);
  useEffect(() => preloadDictionary(), []);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", () => void userStorage.flush());
    return () => subscription.remove();
  }, []);

  return (
    <ThemeProvider value={{ ...base, colors: { ...base.colors, background: colors.page } }}>
      <StatusBar style={dark ? "light" : "dark"} />
      <Stack
        screenLayout={guardStackScreen}
        screenOptions={{ headerShown: false, animation: "fade" }}
      />
    </ThemeProvider>
  );
}

export function RootLayout(): ReactElement | null {
  const [ready, setReady] = useState(false);
  useAppearance();

  useEffect(() => {
    void Promise.all([loadUserData(), loadFonts()]).then(() => setReady(true));
  }, []);

  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!ready) return null;
  return (
    <ErrorBoundary>
      <App />
    </ErrorBoundary>
  );
}
