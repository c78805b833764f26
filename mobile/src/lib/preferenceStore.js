import { createPersistedStore } from './persistedStore.js';

/** Settings of this phone. They outlive a session, so one that belongs to a user has its id in its name. */
export function createPreferenceStore(storage) {
  return createPersistedStore(storage, 'preferences', { theme: 'system' });
}
