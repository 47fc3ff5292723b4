import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { formatCount } from '@/domain/numbers';
import { useServices } from '@/hooks/useRuntime';
import { useSyncEngine, type SyncView } from '@/hooks/useSync';

/** Sign out, and Delete account while the session is valid. */
export function AccountActions({ view }: { view: SyncView }): ReactNode {
  const sync = useSyncEngine();
  const { confirm } = useServices();
  const unsyncedCount = view.pendingCount + view.refusedCount;

  async function confirmSignOut(): Promise<void> {
    const queueText = `${formatCount(unsyncedCount, 'change hasn’t', 'changes haven’t')} been backed up yet. `;
    const isConfirmed = await confirm({
      title: 'Sign out?',
      message: `${unsyncedCount > 0 ? queueText : ''}Your diary stays on this phone, and stops syncing until you sign in again.`,
      confirmLabel: 'Sign out',
    });
    if (isConfirmed) await sync.signOut();
  }

  return (
    <>
      <Button variant="secondary" label="Sign out" onPress={() => void confirmSignOut()} />
      {view.session && (
        <Button
          variant="danger"
          label="Delete account"
          onPress={() => router.push('/sync/delete-account')}
        />
      )}
    </>
  );
}
