import type { ApiClient } from '@/api/client';
import type { Session } from '@/api/types';

import type { Billing } from './billing';

/** Keeps the session token out of backups. Every method can reject. */
export interface SessionStore {
  read(): Promise<Session | null>;
  write(session: Session): Promise<void>;
  clear(): Promise<void>;
}

/** The part of AsyncStorage that sync uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

/** Everything that the sync engine needs from its device. */
export interface SyncServices {
  api: ApiClient;
  billing: Billing;
  sessionStore: SessionStore;
  storage: KeyValueStorage;
  /** Calls `listener` whenever connectivity changes. Returns a function that unsubscribes. */
  subscribeToNetwork(listener: () => void): () => void;
}
