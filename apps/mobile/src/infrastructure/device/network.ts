import { getNetworkStateAsync } from 'expo-network';
import type { Network } from '../ports/network';

export const network: Network = {
  isOnline: async () => (await getNetworkStateAsync()).isInternetReachable === true,
};
