import type { StoreApi } from "zustand";

const stores: StoreApi<unknown>[] = [];

export function registerStore<Store extends StoreApi<unknown>>(store: Store) {
  stores.push(store);
  return store;
}

/** Module-level stores outlive a render, so each simulated launch resets them. */
export function resetStores() {
  stores.forEach((store) => store.setState(store.getInitialState(), true));
}
