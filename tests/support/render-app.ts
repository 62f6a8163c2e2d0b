import { act, fireEvent, screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import type { ComponentType } from "react";
import { resetStores } from "./stores";

/** Lets promises, and timers due within `ms`, run. The app is on Jest's fake clock. */
export async function settle(ms = 0) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
}

/**
 * Starts the real app at `url` over `memoryStorage`, and waits for its first screen.
 * `routes` adds or replaces routes by file name, to try a component inside the app's frame.
 */
export async function renderApp(url = "/", routes: Record<string, ComponentType> = {}) {
  const overrides = Object.fromEntries(
    Object.entries(routes).map(([name, route]) => [name, { default: route }]),
  );
  const app = renderRouter({ appDir: "app", overrides }, { initialUrl: url });
  await settle();
  return app;
}

/** Kills the app and starts it again: storage stays, memory and timers are lost. */
export async function restartApp(url = "/") {
  await settle();
  screen.unmount();
  const now = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(now);
  resetStores();
  return renderApp(url);
}

/** Taps the control with this role and accessible name, and lets what it started finish. */
export async function press(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}
