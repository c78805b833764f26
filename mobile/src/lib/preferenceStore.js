import { createStore } from 'zustand';
import { throwStorageError } from '../api/errors.js';

const STORAGE_KEY = 'preferences';
const DEFAULT_PREFERENCES = { theme: 'system' };

/** Settings of this phone. They outlive a session, so one that belongs to a user has its id in its name. */
export async function createPreferenceStore(storage) {
  const storedPreferences = JSON.parse(await storage.getItem(STORAGE_KEY));
  const store = createStore(() => storedPreferences ?? DEFAULT_PREFERENCES);
  return {
    ...store,

    /** Applies `value` only once it is stored, so no setting is shown that a restart would undo. */
    async savePreference(name, value) {
      const text = JSON.stringify({ ...store.getState(), [name]: value });
      await storage.setItem(STORAGE_KEY, text).catch(throwStorageError);
      store.setState({ [name]: value });
    },
  };
}
