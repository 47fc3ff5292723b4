import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ValueRow } from '@/components/ui/ValueRow';
import { useSyncEngine, type SyncView } from '@/hooks/useSync';

import { AccountActions } from './AccountActions';
import { StatusHero } from './StatusHero';
import { describeStatus } from './statusText';
import { SubmitFooter } from './SubmitFooter';

export function PurchaseScreen({ title, view }: { title: string; view: SyncView }): ReactNode {
  const sync = useSyncEngine();
  const { account, purchaseRequest, purchaseError } = view;
  return (
    <Screen
      header={<ScreenHeader title={title} navigation="back" />}
      footer={
        <SubmitFooter
          label={purchaseRequest === 'buy' ? 'Waiting for the store…' : 'Buy'}
          onPress={() => void sync.requestPurchase('buy')}
          isBusy={purchaseRequest === 'buy'}
          isDisabled={purchaseRequest !== null}
          error={purchaseError}
        />
      }
    >
      <StatusHero {...describeStatus(view)} />
      <RowCard>
        <ListRow
          icon="phone-portrait-outline"
          title="All your devices"
          subtitle="Log on your phone, see it on your tablet"
        />
        <ListRow
          icon="cloud-upload-outline"
          title="Automatic backup"
          subtitle="Bring your diary to a new phone"
        />
        <ListRow
          icon="globe-outline"
          title="Your diary online"
          subtitle="Read and print it from any browser"
        />
      </RowCard>
      <RowCard>
        <ValueRow label="Sync add-on" value="Not purchased" />
        {account ? (
          <ValueRow label="Account" value={account.email} />
        ) : (
          <ListRow
            icon="person-outline"
            title="Sign in"
            subtitle="Already syncing on another device?"
            onPress={() => router.push('/sync/sign-in')}
          />
        )}
      </RowCard>
      <Button
        variant="secondary"
        label="Restore purchase"
        onPress={() => void sync.requestPurchase('restore')}
        isBusy={purchaseRequest === 'restore'}
        isDisabled={purchaseRequest !== null}
      />
      {account && <AccountActions view={view} />}
    </Screen>
  );
}
