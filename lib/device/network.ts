import NetInfo from "@react-native-community/netinfo";

/** Tells whether the device has a connection, now and at each change. Gives back how to stop. */
export function watchConnection(listener: (online: boolean) => void): () => void {
  // Left on, NetInfo polls an outside address to learn whether the internet is reachable.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
