import { useSyncExternalStore } from "react";
import { Keyboard, Platform } from "react-native";

const EVENTS =
  Platform.OS === "ios"
    ? ({ show: "keyboardWillShow", hide: "keyboardWillHide" } as const)
    : ({ show: "keyboardDidShow", hide: "keyboardDidHide" } as const);

/** For a field that asks for no keyboard, iOS shows an empty one, which covers no home bar. */
const MIN_HEIGHT = 40;

// `Keyboard.isVisible()` changes only after iOS's animation, too late to lay out along with it.
let isOpen = false;
const listeners = new Set<() => void>();

function announce(open: boolean): void {
  isOpen = open;
  listeners.forEach((listener) => listener());
}

Keyboard.addListener(EVENTS.show, (event) => announce(event.endCoordinates.height >= MIN_HEIGHT));
Keyboard.addListener(EVENTS.hide, () => announce(false));

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Always false on the web, where the browser makes room for the keyboard itself. */
export function useSystemKeyboardOpen(): boolean {
  return useSyncExternalStore(subscribe, () => isOpen);
}
