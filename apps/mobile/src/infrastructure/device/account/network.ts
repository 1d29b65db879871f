import { getNetworkStateAsync } from 'expo-network';
import type { Network } from '@/infrastructure/ports/network';

export const network: Network = {
  isOnline: async () => (await getNetworkStateAsync()).isInternetReachable === true,
};
