import AsyncStorage from '@react-native-async-storage/async-storage';
import { addNetworkStateListener } from 'expo-network';

import { createApiClient } from '@/api/client';

import { createAccountBilling } from '../accountBilling';
import type { SyncServices } from '../syncServices';
import { secureSessionStore } from './secureSessionStore';

export function createDeviceSyncServices(serverUrl: string): SyncServices {
  const api = createApiClient(serverUrl);
  return {
    api,
    billing: createAccountBilling(api, secureSessionStore),
    sessionStore: secureSessionStore,
    storage: AsyncStorage,
    subscribeToNetwork(listener) {
      const subscription = addNetworkStateListener(() => listener());
      return () => subscription.remove();
    },
  };
}
