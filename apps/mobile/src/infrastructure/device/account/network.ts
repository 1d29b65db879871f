import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import type { Network } from '@/infrastructure/ports/network';

export const network: Network = {
  isOnline: async () => (await getNetworkStateAsync()).isInternetReachable === true,

  onOnline(listener) {
    // Android also reports every change in the strength of a connection.
    let wasOnline = false;
    const subscription = addNetworkStateListener(({ isInternetReachable = false }) => {
      if (isInternetReachable && !wasOnline) listener();
      wasOnline = isInternetReachable;
    });
    return () => subscription.remove();
  },
};
