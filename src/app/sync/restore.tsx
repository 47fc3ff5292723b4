import { useEffect, useState, type ReactNode } from 'react';

import { PurchaseScreen } from '@/components/sync/PurchaseScreen';
import { RestoreChoiceScreen } from '@/components/sync/RestoreChoiceScreen';
import { RestoreProgressScreen } from '@/components/sync/RestoreProgressScreen';
import { formatEntryCount } from '@/components/sync/restoreText';
import { SignInScreen } from '@/components/sync/SignInScreen';
import { useLeaveWhen } from '@/components/sync/useLeaveWhen';
import { useSyncEngine, useSyncView } from '@/hooks/useSync';
import { useDeviceSettings } from '@/stores/deviceSettings';
import { showSnackbar } from '@/stores/snackbar';

const TITLE = 'Restore';

export default function RestoreRoute(): ReactNode {
  const sync = useSyncEngine();
  const view = useSyncView();
  const { restore, session, status } = view;
  const hasCompletedOnboarding = useDeviceSettings((settings) => settings.hasCompletedOnboarding);
  const [isFirstLaunch] = useState(!hasCompletedOnboarding);

  useEffect(() => {
    sync.requestRestore();
    return sync.cancelRestore;
  }, [sync]);

  // A finished restore's result ends with its session, so the next sign-in here restores again.
  useEffect(() => {
    if (session === null) sync.requestRestore();
  }, [sync, session]);

  // A restored diary has its own goals, so it skips the plan. Without a backup, the user picks one.
  useEffect(() => {
    if (!isFirstLaunch || restore.step !== 'done' || !restore.summary.hasBackupRecords) return;
    useDeviceSettings.setState({ hasCompletedOnboarding: true });
    showSnackbar({ text: `Restored ${formatEntryCount(restore.summary.backupEntryCount)}` });
  }, [isFirstLaunch, restore]);
  // The first-launch screen beneath then redirects to Today.
  useLeaveWhen(isFirstLaunch && hasCompletedOnboarding);

  if (session === null) {
    return (
      <SignInScreen
        title={TITLE}
        canSignUp={false}
        hero={{
          icon: 'cloud-download-outline',
          title: 'Bring your diary back',
          message: 'Sign in with the account that you used for sync on your other device.',
        }}
      />
    );
  }
  if (status === 'notPurchased') return <PurchaseScreen title={TITLE} view={view} />;
  if (restore.step === 'choosing' || restore.step === 'applying') {
    return <RestoreChoiceScreen title={TITLE} view={view} summary={restore.summary} />;
  }
  return <RestoreProgressScreen title={TITLE} view={view} />;
}
