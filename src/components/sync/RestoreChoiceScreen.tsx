import { useState, type ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card, RowCard } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ValueRow } from '@/components/ui/ValueRow';
import { useServices } from '@/hooks/useRuntime';
import { useSyncEngine, type SyncView } from '@/hooks/useSync';
import type { BackupSummary, RestoreMode } from '@/sync/state';

import { describeReplace, formatEntryCount, MERGE_DESCRIPTION } from './restoreText';
import { StatusHero } from './StatusHero';
import { describeStatus } from './statusText';

interface Props {
  title: string;
  view: SyncView;
  summary: BackupSummary;
  /** Further actions beneath the choices. */
  children?: ReactNode;
}

export function RestoreChoiceScreen({ title, view, summary, children }: Props): ReactNode {
  const sync = useSyncEngine();
  const { confirm } = useServices();
  const [chosenMode, setChosenMode] = useState<RestoreMode | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const isApplying = view.restore.step === 'applying';

  async function chooseMode(mode: RestoreMode): Promise<void> {
    const isConfirmed =
      mode === 'merge' ||
      (await confirm({
        title: 'Replace this phone’s diary?',
        message: `${describeReplace(summary)} This can’t be undone.`,
        confirmLabel: 'Replace',
      }));
    if (!isConfirmed) return;
    setChosenMode(mode);
    setHasFailed(false);
    await sync.chooseRestoreMode(mode).catch(() => setHasFailed(true));
  }

  function renderChoice(mode: RestoreMode, label: string, description: string): ReactNode {
    return (
      <Card>
        <AppText variant="heading" role="heading">
          {mode === 'merge' ? 'Keep both' : 'Keep only the backup'}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {description}
        </AppText>
        <Button
          label={label}
          variant={mode === 'merge' ? 'primary' : 'secondary'}
          onPress={() => void chooseMode(mode)}
          isBusy={isApplying && chosenMode === mode}
          isDisabled={isApplying}
        />
      </Card>
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={title} navigation="back" />}
      footer={
        hasFailed && (
          <Notice tone="error">
            That didn’t work, and your diary is as it was. Check that your phone has free space and
            try again.
          </Notice>
        )
      }
    >
      <StatusHero {...describeStatus(view)} />
      <RowCard>
        {view.account && <ValueRow label="Account" value={view.account.email} />}
        <ValueRow label="In the backup" value={formatEntryCount(summary.backupEntryCount)} />
        <ValueRow label="On this phone" value={formatEntryCount(summary.localEntryCount)} />
      </RowCard>
      {renderChoice('merge', 'Merge', MERGE_DESCRIPTION)}
      {renderChoice('replace', 'Replace', describeReplace(summary))}
      {children}
    </Screen>
  );
}
