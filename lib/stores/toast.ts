import { AccessibilityInfo } from "react-native";
import { create } from "zustand";

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

const DURATION_MS = { plain: 4000, withAction: 8000 };

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

let timer: ReturnType<typeof setTimeout> | undefined;

export function hideToast(): void {
  clearTimeout(timer);
  useToast.setState({ toast: null });
}

/** Takes the place of the toast that is showing, if any. */
export function showToast(message: string, action?: Toast["action"]): void {
  clearTimeout(timer);
  timer = setTimeout(hideToast, action ? DURATION_MS.withAction : DURATION_MS.plain);
  useToast.setState({ toast: { message, action } });
  AccessibilityInfo.announceForAccessibility(message);
}
