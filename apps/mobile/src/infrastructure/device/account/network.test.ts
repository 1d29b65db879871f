import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { network } from './network';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

test('a phone that reaches the internet is online', async () => {
  getNetworkStateAsync.mockResolvedValue({ isConnected: true, isInternetReachable: true });

  expect(await network.isOnline()).toBe(true);
});

test('Wi-Fi without internet is offline', async () => {
  getNetworkStateAsync.mockResolvedValue({ isConnected: true, isInternetReachable: false });

  expect(await network.isOnline()).toBe(false);
});

test('each return of the internet is reported once', () => {
  const listener = jest.fn();
  network.onOnline(listener);
  const [emit] = addNetworkStateListener.mock.lastCall;

  for (const isInternetReachable of [false, true, true, false, true]) emit({ isInternetReachable });

  expect(listener).toHaveBeenCalledTimes(2);
});
