import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/services/syncServices';

const STORAGE_KEY = 'sync';
/** The API's limit for the changes of a request and for the records of a page. */
export const MAX_BATCH_SIZE = 500;

const savedStateSchema = z.object({
  /** The account that the user signed in to, until they sign out. An unknown `email` is empty. */
  account: z.object({ id: z.string(), email: z.string() }).nullable(),
  entitlement: z.object({ syncAddOn: z.boolean(), checkedAt: z.number() }),
  /** The receipt of this phone's purchase, which is posted after each sign-in. */
  receipt: z.string().nullable(),
  /** True from a sign-in or purchase until the server has answered for the account. */
  isEntitlementCheckDue: z.boolean(),
  lastSyncAt: z.number().nullable(),
  /** The number of consecutive failed syncs. */
  attemptCount: z.number(),
  /** The most records that one request uploads, and the most that it downloads. */
  batchSize: z.number().default(MAX_BATCH_SIZE),
});

/** The part of the engine's state that survives a restart. */
export type SavedState = z.infer<typeof savedStateSchema>;

export const INITIAL_SAVED_STATE: SavedState = {
  account: null,
  entitlement: { syncAddOn: false, checkedAt: 0 },
  receipt: null,
  isEntitlementCheckDue: false,
  lastSyncAt: null,
  attemptCount: 0,
  batchSize: MAX_BATCH_SIZE,
};

/** Returns null for a missing or invalid value, and rejects when `storage` cannot be read. */
export async function loadSavedState(storage: KeyValueStorage): Promise<SavedState | null> {
  const text = await storage.getItem(STORAGE_KEY);
  try {
    return savedStateSchema.parse(JSON.parse(text ?? 'null'));
  } catch {
    return null;
  }
}

/** Writes the saved part of `state` whenever it changes. The next change repeats a failed write. */
export function persistSavedState(state: StoreApi<SavedState>, storage: KeyValueStorage): void {
  const serializeState = (): string => JSON.stringify(savedStateSchema.parse(state.getState()));
  let savedText: string | null = serializeState();
  state.subscribe(() => {
    const text = serializeState();
    if (text === savedText) return;
    savedText = text;
    storage.setItem(STORAGE_KEY, text).catch(() => {
      savedText = null;
    });
  });
}
