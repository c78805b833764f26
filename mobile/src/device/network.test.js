import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { network } from './network.js';

jest.mock('expo-network', () => ({
  getNetworkStateAsync: jest.fn(),
  addNetworkStateListener: jest.fn(),
}));

test('a network without internet access counts as connected', async () => {
  getNetworkStateAsync.mockResolvedValue({ isConnected: true, isInternetReachable: false });

  expect(await network.getIsConnected()).toBe(true);
});

test('a listener is notified of a lost connection', () => {
  const listener = jest.fn();
  network.subscribe(listener);

  addNetworkStateListener.mock.lastCall[0]({ isConnected: false });

  expect(listener).toHaveBeenCalledWith(false);
});
