import { useIsFocused } from "expo-router";
import { createContext, useLayoutEffect } from "react";
import { create } from "zustand";
import { useSystemKeyboardOpen } from "@/lib/device/system-keyboard";

const useHideRequests = create(() => ({ count: 0 }));

/** True inside a tab while the bar is below it, and so keeps it clear of the home bar. */
export const AboveTabBarContext = createContext(false);

/** Hides the tab bar while `hidden` is true and the calling screen is in front. */
export function useHideTabBar(hidden: boolean): void {
  const active = useIsFocused() && hidden;
  useLayoutEffect(() => {
    if (!active) return;
    useHideRequests.setState(({ count }) => ({ count: count + 1 }));
    return () => useHideRequests.setState(({ count }) => ({ count: count - 1 }));
  }, [active]);
}

export function useTabBarShown(): boolean {
  const requested = useHideRequests(({ count }) => count > 0);
  return !useSystemKeyboardOpen() && !requested;
}
