import * as SecureStore from 'expo-secure-store';

import type { SessionStore } from '../syncServices';

const KEY = 'session';

/** A `THIS_DEVICE_ONLY` keychain item does not move to another phone with a backup. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureSessionStore: SessionStore = {
  read: async () => JSON.parse((await SecureStore.getItemAsync(KEY, OPTIONS)) ?? 'null'),
  write: (session) => SecureStore.setItemAsync(KEY, JSON.stringify(session), OPTIONS),
  clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
