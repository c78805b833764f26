import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

/** Holds the result of `useRestoredServices`, for the lifetime of the app. */
export const ServicesContext = createContext(null);

/** Holds the result of `openSession`, while a user is signed in. */
export const SessionContext = createContext(null);

export function useServices() {
  return useContext(ServicesContext);
}

export function useDevice() {
  return useServices().device;
}

/** Returns `[value, setValue]` of a preference of this phone. `setValue` rejects if it cannot store it. */
export function usePreference(name) {
  const { preferenceStore } = useServices();
  const value = useStore(preferenceStore, (preferences) => preferences[name]);
  return [value, (newValue) => preferenceStore.savePreference(name, newValue)];
}

export function useSession() {
  return useContext(SessionContext);
}

export function useApi() {
  return useSession().api;
}
