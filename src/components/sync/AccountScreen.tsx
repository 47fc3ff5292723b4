import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, Linking } from 'react-native';

import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ValueRow } from '@/components/ui/ValueRow';
import { useSyncEngine, type SyncView } from '@/hooks/useSync';
import { useToday } from '@/hooks/useToday';
import { showSnackbar } from '@/stores/snackbar';
import { useTheme } from '@/theme/ThemeProvider';

import { AccountActions } from './AccountActions';
import { RefusedRecords } from './RefusedRecords';
import { StatusHero } from './StatusHero';
import { describeStatus, formatSyncTime } from './statusText';

function getUploadFraction({ status, progress }: SyncView): number | undefined {
  if (status !== 'syncing' || !progress || progress.uploadedCount === progress.uploadTotal)
    return undefined;
  return progress.uploadedCount / progress.uploadTotal;
}

/** The Sync section of a signed-in account. */
export function AccountScreen({ view }: { view: SyncView }): ReactNode {
  const sync = useSyncEngine();
  const today = useToday();
  const { colors } = useTheme();
  const [isSyncRequested, setIsSyncRequested] = useState(false);
  const { account, entitlement, lastSyncAt, refusedCount } = view;
  const webAddress = sync.serverUrl.replace(/^https?:\/\//, '');

  async function syncNow(): Promise<void> {
    setIsSyncRequested(true);
    await sync.syncNow();
    setIsSyncRequested(false);
  }

  async function restorePurchase(): Promise<void> {
    if (view.purchaseRequest !== null) return;
    await sync.requestPurchase('restore');
    const { purchaseError, session } = sync.state.getState();
    if (session)
      showSnackbar({ text: purchaseError ?? 'The sync add-on is active on this account.' });
  }

  function openWebView(): void {
    Linking.openURL(sync.serverUrl).catch(() =>
      showSnackbar({ text: `Couldn’t open a browser. Go to ${webAddress}.` }),
    );
  }

  return (
    <Screen header={<ScreenHeader title="Sync" navigation="back" />}>
      <StatusHero
        {...describeStatus(view)}
        isBusy={view.status === 'syncing'}
        fraction={getUploadFraction(view)}
      />
      {refusedCount > 0 && <RefusedRecords refusedCount={refusedCount} />}
      <RowCard>
        <ValueRow label="Sync add-on" value={entitlement.syncAddOn ? 'Purchased' : 'Checking…'} />
        {account && <ValueRow label="Account" value={account.email} />}
        <ValueRow
          label="Last synced"
          value={lastSyncAt === null ? 'Not yet' : formatSyncTime(lastSyncAt, today)}
        />
      </RowCard>
      {entitlement.syncAddOn && (
        <Button label="Sync now" onPress={() => void syncNow()} isBusy={isSyncRequested} />
      )}
      <RowCard>
        <ListRow
          icon="globe-outline"
          title="View your diary online"
          subtitle={webAddress}
          onPress={openWebView}
        />
        <ListRow
          icon="cloud-download-outline"
          title="Restore from backup"
          subtitle="Bring your diary to this phone"
          onPress={() => router.push('/sync/restore')}
        />
        <ListRow
          icon="receipt-outline"
          title="Restore purchase"
          subtitle="Bought it on another device?"
          trailing={
            view.purchaseRequest && <ActivityIndicator color={colors.primary} aria-hidden />
          }
          onPress={() => void restorePurchase()}
        />
      </RowCard>
      <AccountActions view={view} />
    </Screen>
  );
}
