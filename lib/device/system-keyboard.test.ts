import { act, renderHook } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";
import { useSystemKeyboardOpen } from "./system-keyboard";

function show(height: number) {
  act(() => void DeviceEventEmitter.emit("keyboardWillShow", { endCoordinates: { height } }));
}

test("the empty keyboard that iOS shows beside the built-in one does not count", () => {
  const { result } = renderHook(useSystemKeyboardOpen);
  show(336);
  expect(result.current).toBe(true);
  show(0);
  expect(result.current).toBe(false);
});
