import { getNetworkStateAsync } from 'expo-network';
import { network } from './network';

jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn() }));

test('a phone that reaches the internet is online', async () => {
  getNetworkStateAsync.mockResolvedValue({ isConnected: true, isInternetReachable: true });

  expect(await network.isOnline()).toBe(true);
});

test('Wi-Fi without internet is offline', async () => {
  getNetworkStateAsync.mockResolvedValue({ isConnected: true, isInternetReachable: false });

  expect(await network.isOnline()).toBe(false);
});
