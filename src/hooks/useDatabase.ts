import { replaceEqualDeep } from '@tanstack/react-query';
import { useCallback, useMemo, useSyncExternalStore } from 'react';

import type { Database, UserStore, Writer } from '@/db/userStore';
import { showSnackbar } from '@/stores/snackbar';

import { useRuntime } from './useRuntime';

/** Returns a number that changes with every committed write to the user database. */
export function useDatabaseVersion(): number {
  const { store } = useRuntime();
  return useSyncExternalStore(store.subscribe, store.getVersion);
}

/** Returns a function that calls `read` once per write. Unchanged parts keep their identity. */
function createCachedReader<Result>(store: UserStore, read: () => Result): () => Result {
  let cache: { version: number; result: Result } | undefined;
  return () => {
    const version = store.getVersion();
    if (cache?.version !== version)
      cache = { version, result: replaceEqualDeep(cache?.result, read()) };
    return cache.result;
  };
}

/**
 * Returns `read(db, ...args)`, and renders again when a write changes that result. `read` must be a
 * stable function.
 */
export function useDatabaseQuery<Args extends (string | number | null | undefined)[], Result>(
  read: (db: Database, ...args: Args) => Result,
  ...args: Args
): Result {
  const { store } = useRuntime();
  const argsKey = JSON.stringify(args);
  const getResult = useMemo(
    () => createCachedReader(store, () => read(store.db, ...args)),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- `argsKey` stands for `args`.
    [store, read, argsKey],
  );
  return useSyncExternalStore(store.subscribe, getResult);
}

export type WriteResult<Value> = { ok: true; value: Value } | { ok: false };
export type Write = <Value>(action: (writer: Writer) => Value) => WriteResult<Value>;

/** Returns a function that runs one user action as one transaction, and shows its failure. */
export function useWrite(): Write {
  const { store } = useRuntime();
  return useCallback<Write>(
    (action) => {
      try {
        return { ok: true, value: store.write(action) };
      } catch {
        showSnackbar({
          text: 'Couldn’t save. Check that your phone has free space and try again.',
        });
        return { ok: false };
      }
    },
    [store],
  );
}
