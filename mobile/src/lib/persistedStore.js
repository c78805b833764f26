import { createStore } from 'zustand';

/** A store whose `saveState(changes)` applies at once, and resolves when `storage` has the state. */
export async function createPersistedStore(storage, key, initialState) {
  const storedState = JSON.parse(await storage.getItem(key));
  const store = createStore(() => storedState ?? initialState);
  return {
    ...store,
    async saveState(changes) {
      store.setState(changes);
      await storage.setItem(key, JSON.stringify(store.getState()));
    },
  };
}
