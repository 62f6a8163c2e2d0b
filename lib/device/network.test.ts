import { DeviceEventEmitter, NativeModules } from "react-native";
import type * as Network from "./network";

test("the connection is followed with no request to any server", async () => {
  // As on iOS, where the system does not say whether the internet is reachable.
  const wifi = { type: "wifi", isConnected: true };
  Object.assign(NativeModules.RNCNetInfo as object, {
    configure: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getCurrentState: () => Promise.resolve(wifi),
  });
  const request = (global.fetch = jest.fn());
  const { watchConnection } = jest.requireActual<typeof Network>("./network");

  const listener = jest.fn();
  const stop = watchConnection(listener);
  await new Promise((resolve) => setTimeout(resolve));
  expect(listener).toHaveBeenLastCalledWith(true);
  DeviceEventEmitter.emit("netInfo.networkStatusDidChange", { type: "none", isConnected: false });
  expect(listener).toHaveBeenLastCalledWith(false);
  stop();
  expect(request).not.toHaveBeenCalled();
});
