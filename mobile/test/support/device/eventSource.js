import { act } from '@testing-library/react-native';

/** The `subscribe` of a device adapter, with an `emit` for the test. */
export function createEventSource() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: (value) => act(async () => listeners.forEach((listener) => listener(value))),
  };
}
