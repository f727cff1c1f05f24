import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { Connectivity } from '@/services/types';

/** An unknown state counts as connected, so that the request itself reports a failure. */
function isStateConnected({ isConnected }: NetworkState): boolean {
  return isConnected !== false;
}

export const expoConnectivity: Connectivity = {
  isConnected: async () => isStateConnected(await getNetworkStateAsync()),
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(isStateConnected(state)));
    return () => subscription.remove();
  },
};
