/** React Query listens only to browser events, so the phone's state has to be passed to it. */
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

export async function refreshConnectivity(network) {
  onlineManager.setOnline(await network.getIsConnected());
}

export function useDeviceStateListeners({ network, appState }) {
  useEffect(
    () => network.subscribe((isConnected) => onlineManager.setOnline(isConnected)),
    [network],
  );
  useEffect(
    () =>
      appState.subscribe((state) => {
        focusManager.setFocused(state === 'active');
        // A suspended app misses network events.
        if (state === 'active') refreshConnectivity(network);
      }),
    [appState, network],
  );
}

export function useIsOnline() {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
