import AsyncStorage from '@react-native-async-storage/async-storage';
import { addNetworkStateListener, type NetworkState } from 'expo-network';

import { createApiClient } from '@/api/client';

import { createAccountBilling } from '../accountBilling';
import type { SyncServices } from '../syncServices';
import { secureSessionStore } from './secureSessionStore';

/** Android also emits an event for each change of signal strength or bandwidth, which this ignores. */
function subscribeToNetwork(listener: () => void): () => void {
  let previousState: NetworkState | undefined;
  const subscription = addNetworkStateListener((state) => {
    const hasChanged =
      state.type !== previousState?.type ||
      state.isConnected !== previousState?.isConnected ||
      state.isInternetReachable !== previousState?.isInternetReachable;
    previousState = state;
    if (hasChanged) listener();
  });
  return () => subscription.remove();
}

export function createDeviceSyncServices(serverUrl: string): SyncServices {
  const api = createApiClient(serverUrl);
  return {
    api,
    billing: createAccountBilling(api, secureSessionStore),
    sessionStore: secureSessionStore,
    storage: AsyncStorage,
    subscribeToNetwork,
  };
}
