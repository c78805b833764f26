import { createStore } from 'zustand';

const STORAGE_KEY = 'preferences';
const DEFAULT_PREFERENCES = { theme: 'system' };

/** Settings of this phone. They outlive a session, so one that belongs to a user has its id in its name. */
export async function createPreferenceStore(storage) {
  const storedPreferences = JSON.parse(await storage.getItem(STORAGE_KEY));
  const store = createStore(() => ({ ...DEFAULT_PREFERENCES, ...storedPreferences }));
  return {
    ...store,
    async setPreference(name, value) {
      store.setState({ [name]: value });
      await storage.setItem(STORAGE_KEY, JSON.stringify(store.getState()));
    },
  };
}
