import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { Connectivity } from '@/services/types';

/** Android reports `isConnected: false` for a transport that expo-network cannot name, such as USB. */
function isStateConnected({ isConnected, isInternetReachable }: NetworkState): boolean {
  return isConnected !== false || isInternetReachable === true;
}

export const expoConnectivity: Connectivity = {
  isConnected: async () => isStateConnected(await getNetworkStateAsync()),
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(isStateConnected(state)));
    return () => subscription.remove();
  },
};
