import type { StateCreator, StoreApi } from "zustand";
import type * as Zustand from "zustand";

const zustand = jest.requireActual<typeof Zustand>("zustand");
const stores = new Set<StoreApi<unknown>>();

function createTracked(initializer: StateCreator<unknown>) {
  const store = zustand.create(initializer);
  stores.add(store);
  return store;
}

/** zustand, remembering each store that the app creates. */
export const trackedZustand = {
  ...zustand,
  create: (initializer?: StateCreator<unknown>) =>
    initializer ? createTracked(initializer) : createTracked,
};

/** Forgets all that the app held in memory. */
export function resetStores() {
  for (const store of stores) store.setState(store.getInitialState(), true);
}
