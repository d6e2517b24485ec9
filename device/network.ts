import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

export interface Network {
  getIsOnline(): Promise<boolean>;
  /** Returns the unsubscriber. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

// An unknown state counts as online: the request itself then reports any failure.
const isStateOnline = (state: NetworkState) => state.isConnected !== false;

export const deviceNetwork: Network = {
  getIsOnline: async () => isStateOnline(await getNetworkStateAsync()),
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(isStateOnline(state)));
    return () => subscription.remove();
  },
};
