import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { goBack, ScreenHeader } from '@/components/ui/ScreenHeader';
import { ValueRow } from '@/components/ui/ValueRow';
import { useSyncEngine, type SyncView } from '@/hooks/useSync';

import { formatEntryCount } from './restoreText';
import { StatusHero } from './StatusHero';
import { describeProgress, describeStatus, type StatusText } from './statusText';

function describeRestore(view: SyncView): StatusText {
  const { restore, failure } = view;
  if (restore.step === 'done' && !restore.summary.hasBackupRecords) {
    return {
      icon: 'cloud-outline',
      title: 'No backup yet',
      message: 'This account had nothing to restore. From now on, your diary is backed up to it.',
    };
  }
  if (restore.step === 'done') {
    return {
      icon: 'cloud-done-outline',
      title: 'Diary restored',
      message:
        restore.mode === 'merge'
          ? 'This phone’s diary and your backup are being combined. You can keep logging.'
          : 'This phone now matches your backup, and stays in sync from here on.',
    };
  }
  if (failure === null) {
    return {
      icon: 'cloud-download-outline',
      title: 'Getting your backup',
      message: describeProgress(view),
    };
  }
  const message =
    'Nothing on this phone has changed. The restore continues by itself as soon as it can.';
  return failure === 'storage' ? describeStatus(view) : { ...describeStatus(view), message };
}

interface Props {
  title: string;
  view: SyncView;
}

/** A restore while it downloads, waits to retry, or is done. */
export function RestoreProgressScreen({ title, view }: Props): ReactNode {
  const sync = useSyncEngine();
  const { account, restore, failure, isRunning } = view;
  const isDone = restore.step === 'done';
  const hasFailed = !isDone && failure !== null;

  function renderFooter(): ReactNode {
    if (isDone) return <Button label="Done" onPress={goBack} />;
    return (
      hasFailed && (
        <Button label="Try again" onPress={() => void sync.syncNow()} isBusy={isRunning} />
      )
    );
  }

  return (
    <Screen header={<ScreenHeader title={title} navigation="back" />} footer={renderFooter()}>
      <StatusHero {...describeRestore(view)} isBusy={!isDone && !hasFailed} />
      <RowCard>
        {account && <ValueRow label="Account" value={account.email} />}
        {isDone && (
          <ValueRow
            label="In the backup"
            value={formatEntryCount(restore.summary.backupEntryCount)}
          />
        )}
      </RowCard>
      {isDone && !restore.summary.hasBackupRecords && (
        <Button variant="text" label="Try another account" onPress={() => void sync.signOut()} />
      )}
    </Screen>
  );
}
