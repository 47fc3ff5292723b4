import { randomUUID } from 'expo-crypto';

import { createDeviceSyncServices } from '@/services/device/createDeviceSyncServices';
import type { SyncServices } from '@/services/syncServices';

import { BILLING_BEHAVIORS, createFakeBilling, type BillingBehavior } from './fakeBilling';

const DEV_SERVER_PORT = 8000;

interface Options {
  /** The computer that runs `npm run dev`. */
  host: string;
  serverUrl?: string;
  billingBehavior?: BillingBehavior;
}

/** The real adapters with the fake store. The server's address may be plain HTTP. */
export function createDevSyncServices(options: Options): SyncServices {
  const {
    host,
    serverUrl = process.env.EXPO_PUBLIC_API_URL || `http://${host}:${DEV_SERVER_PORT}`,
    billingBehavior = BILLING_BEHAVIORS.find(
      (name) => name === process.env.EXPO_PUBLIC_FAKE_BILLING,
    ),
  } = options;
  return {
    ...createDeviceSyncServices(serverUrl.replace(/\/+$/, '')),
    billing: createFakeBilling(randomUUID, billingBehavior),
  };
}
