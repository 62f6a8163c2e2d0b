import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { AppState } from "react-native";

const TICK_MS = 15_000;

/** The time, kept fresh while the screen is in front. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());
  useFocusEffect(
    useCallback(() => {
      const refresh = (): void => setNow(new Date());
      refresh();
      const timer = setInterval(refresh, TICK_MS);
      const appState = AppState.addEventListener("change", refresh);
      return () => {
        clearInterval(timer);
        appState.remove();
      };
    }, []),
  );
  return now;
}
