import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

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
import { SPACING } from '@/theme/tokens';

import {
  describeRemoval,
  formatEntryCount,
  MERGE_DESCRIPTION,
  REPLACE_DESCRIPTION,
} from './restoreText';
import { StatusHero } from './StatusHero';
import { describeStatus } from './statusText';

interface ChoiceCardProps {
  title: string;
  description: string;
  children: ReactNode;
}

function ChoiceCard({ title, description, children }: ChoiceCardProps): ReactNode {
  return (
    <Card style={styles.choice}>
      <AppText variant="heading" role="heading">
        {title}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {description}
      </AppText>
      {children}
    </Card>
  );
}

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
        message: `${describeRemoval(summary)} Edits that haven’t synced are dropped. This can’t be undone.`,
        confirmLabel: 'Replace',
      }));
    if (!isConfirmed) return;
    setChosenMode(mode);
    setHasFailed(false);
    await sync.chooseRestoreMode(mode).catch(() => setHasFailed(true));
  }

  const isRemovingRecords = summary.removedEntryCount + summary.removedItemCount > 0;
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
      <ChoiceCard title="Keep both" description={MERGE_DESCRIPTION}>
        <Button
          label="Merge"
          onPress={() => void chooseMode('merge')}
          isBusy={isApplying && chosenMode === 'merge'}
          isDisabled={isApplying}
        />
      </ChoiceCard>
      <ChoiceCard title="Keep only the backup" description={REPLACE_DESCRIPTION}>
        <AppText variant="caption" weight="semibold" color={isRemovingRecords ? 'danger' : 'text'}>
          {describeRemoval(summary)}
        </AppText>
        <Button
          label="Replace"
          variant="secondary"
          onPress={() => void chooseMode('replace')}
          isBusy={isApplying && chosenMode === 'replace'}
          isDisabled={isApplying}
        />
      </ChoiceCard>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({ choice: { paddingVertical: SPACING.lg } });
