const listeners = new Set<(online: boolean) => void>();
let connected = true;

/** Connects or disconnects the phone. Once the app is running, call it inside `act`. */
export function setOnline(online: boolean) {
  connected = online;
  for (const listener of listeners) listener(online);
}

export function resetNetwork() {
  listeners.clear();
  connected = true;
}

export const fakeNetwork = {
  watchConnection(listener: (online: boolean) => void) {
    listeners.add(listener);
    listener(connected);
    return () => listeners.delete(listener);
  },
};
