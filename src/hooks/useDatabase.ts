import { useCallback, useMemo, useSyncExternalStore } from 'react';

import type { Database, Writer } from '@/db/userStore';
import { showSnackbar } from '@/stores/snackbar';

import { useRuntime } from './useRuntime';

/** Returns a number that changes with every committed write to the user database. */
export function useDatabaseVersion(): number {
  const { store } = useRuntime();
  return useSyncExternalStore(store.subscribe, store.getVersion);
}

/** Returns `read(db, ...args)`, and reads again after each write. `read` must be a stable function. */
export function useDatabaseQuery<Args extends (string | number | null | undefined)[], Result>(
  read: (db: Database, ...args: Args) => Result,
  ...args: Args
): Result {
  const { db } = useRuntime().store;
  const version = useDatabaseVersion();
  const argsKey = JSON.stringify(args);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- `argsKey` stands for `args`, and `version` invalidates the result.
  return useMemo(() => read(db, ...args), [db, read, argsKey, version]);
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
