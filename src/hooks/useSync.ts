import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import type { Change } from '@/api/types';
import { countChanges, countRefusedTombstones, listChanges } from '@/db/repositories/syncQueue';
import type { SyncEngine } from '@/sync/engine';
import type { SyncState } from '@/sync/state';
import { getSyncStatus, type QueueCounts, type SyncStatus } from '@/sync/status';

import { useDatabaseQuery } from './useDatabase';
import { useRuntime } from './useRuntime';

export interface SyncView extends SyncState, QueueCounts {
  status: SyncStatus;
}

/** Returns false in a build without a server address. The hooks below then must not be called. */
export function useIsSyncAvailable(): boolean {
  return useRuntime().sync !== null;
}

export function useSyncEngine(): SyncEngine {
  const { sync } = useRuntime();
  if (sync === null) throw new Error('useSyncEngine requires a build with a server address.');
  return sync;
}

export function useSyncView(): SyncView {
  const state = useStore(useSyncEngine().state);
  const queue = {
    pendingCount: useDatabaseQuery(countChanges, 'pending' as const),
    refusedCount: useDatabaseQuery(countChanges, 'refused' as const),
  };
  return { ...state, ...queue, status: getSyncStatus(state, queue) };
}

export function useRefusedChanges(limit: number): Change[] {
  return useDatabaseQuery(listChanges, 'refused' as const, limit);
}

export function useRefusedTombstoneCount(): number {
  return useDatabaseQuery(countRefusedTombstones);
}

/** Runs the sync engine, and tells it about the foreground. The root layout calls it once. */
export function useSyncLifecycle(): void {
  const { sync } = useRuntime();

  useEffect(() => {
    if (sync === null) return;
    const stopSync = sync.start();
    const subscription = AppState.addEventListener('change', (status) => {
      // iOS is `inactive` beneath a system sheet, where the socket stays useful.
      if (status !== 'inactive') sync.setForeground(status === 'active');
    });
    return () => {
      subscription.remove();
      stopSync();
    };
  }, [sync]);
}
