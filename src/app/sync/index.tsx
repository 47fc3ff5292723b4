import type { ReactNode } from 'react';

import { AccountActions } from '@/components/sync/AccountActions';
import { AccountScreen } from '@/components/sync/AccountScreen';
import { PurchaseScreen } from '@/components/sync/PurchaseScreen';
import { RestoreChoiceScreen } from '@/components/sync/RestoreChoiceScreen';
import { SignInScreen } from '@/components/sync/SignInScreen';
import { describeStatus } from '@/components/sync/statusText';
import { useSyncView } from '@/hooks/useSync';

export default function SyncRoute(): ReactNode {
  const view = useSyncView();
  const { status, restore } = view;

  if (status === 'notPurchased') return <PurchaseScreen title="Sync" view={view} />;
  if (status === 'signedOut' || status === 'sessionEnded') {
    return (
      <SignInScreen
        key={status}
        title="Sync"
        hero={describeStatus(view)}
        canSignUp={status === 'signedOut'}
      >
        {status === 'sessionEnded' && <AccountActions view={view} />}
      </SignInScreen>
    );
  }
  if (restore.step === 'choosing' || restore.step === 'applying') {
    return (
      <RestoreChoiceScreen title="Sync" view={view} summary={restore.summary}>
        <AccountActions view={view} />
      </RestoreChoiceScreen>
    );
  }
  return <AccountScreen view={view} />;
}
