import { Platform } from "react-native";
import { APP_VERSION } from "./app-info";

const MAX_ENTRIES = 50;

/** In memory only. It leaves the phone when the user shares it, and in no other way. */
const entries: string[] = [];

export function logError(context: string, error: unknown): void {
  const stack = error instanceof Error ? (error.stack ?? "") : "";
  entries.push(`${new Date().toISOString()} ${context}\n${String(error)}\n${stack}`);
  if (entries.length > MAX_ENTRIES) entries.shift();
}

export function readLog(): string {
  return [`${APP_VERSION}, ${Platform.OS} ${Platform.Version}`, ...entries].join("\n\n");
}
