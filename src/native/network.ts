import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { Network } from '../platform/device';

/** Ignores isInternetReachable, which is false wherever Android's own connectivity probe is blocked. */
function isConnected(state: NetworkState): boolean {
  return state.isConnected !== false;
}

export const network: Network = {
  isOnline: async () => isConnected(await getNetworkStateAsync()),

  subscribe(listener) {
    let wasOnline: boolean | undefined;
    // Android repeats the event at every change of signal strength.
    const subscription = addNetworkStateListener((state) => {
      const isOnline = isConnected(state);
      if (isOnline === wasOnline) return;
      wasOnline = isOnline;
      listener(isOnline);
    });
    return () => subscription.remove();
  },
};
