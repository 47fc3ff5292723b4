import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import type { LocalDate } from '@/domain/dates';
import { useIsSyncAvailable, useSyncView, type SyncView } from '@/hooks/useSync';
import { useToday } from '@/hooks/useToday';

import { describeStatus, formatSyncTime } from './statusText';

const NEUTRAL_TITLE = 'Sync and backup';

function openSync(): void {
  router.push('/sync');
}

function getSubtitle({ status, account, lastSyncAt }: SyncView, today: LocalDate): string {
  if (status === 'notPurchased') return 'Add-on for your other devices and the web';
  if (account === null) return 'You have the add-on';
  if (account.email === '') return 'To keep syncing this diary';
  if (status !== 'upToDate' || lastSyncAt === null) return account.email;
  return `Last synced: ${formatSyncTime(lastSyncAt, today)}`;
}

function StatusRow(): ReactNode {
  const view = useSyncView();
  const today = useToday();
  const { icon, title } = describeStatus(view);
  return (
    <ListRow
      icon={icon}
      title={view.status === 'notPurchased' ? NEUTRAL_TITLE : title}
      subtitle={getSubtitle(view, today)}
      onPress={openSync}
    />
  );
}

/** The Settings row that shows the sync status and opens the Sync section. */
export function SyncSettingsRow(): ReactNode {
  return useIsSyncAvailable() ? (
    <StatusRow />
  ) : (
    <ListRow
      icon="cloud-offline-outline"
      title={NEUTRAL_TITLE}
      subtitle="Not available in this version"
      onPress={openSync}
    />
  );
}
