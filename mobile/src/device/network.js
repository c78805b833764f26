import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

// `isInternetReachable` is false on an Android network that reaches only the company's server.
export const network = {
  getIsConnected: async () => (await getNetworkStateAsync()).isConnected !== false,
  subscribe(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) =>
      listener(isConnected !== false),
    );
    return () => subscription.remove();
  },
};
