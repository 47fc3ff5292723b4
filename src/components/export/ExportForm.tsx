import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PERIOD_OPTIONS, type Period } from '@/components/journal/periods';
import { RadioCards } from '@/components/ui/RadioCards';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { DateRow } from '@/components/ui/DateRow';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { getTrailingRange, type DateRange } from '@/domain/dates';
import { getExportProblem, type ExportFormat } from '@/domain/exportRange';
import { formatCount } from '@/domain/numbers';
import { useEntryCounts, useExport } from '@/hooks/useExport';
import { useToday } from '@/hooks/useToday';
import { SPACING } from '@/theme/tokens';

type QuickRange = Period | 'all';

const RANGE_OPTIONS = [...PERIOD_OPTIONS, { value: 'all', label: 'All' }] as const;
const FORMAT_OPTIONS = [
  { value: 'csv', title: 'Spreadsheet (CSV)', subtitle: 'One row per food, for any spreadsheet' },
  { value: 'pdf', title: 'Report (PDF)', subtitle: 'A summary, then each day’s meals and times' },
] as const;
const FAILURE_MESSAGE =
  'The export didn’t finish. Check that your phone has free space, then try again.';

interface Props {
  header: ReactNode;
  /** From the first entry to the last. */
  loggedRange: DateRange;
}

export function ExportForm({ header, loggedRange }: Props): ReactNode {
  const today = useToday();
  const [format, setFormat] = useState<ExportFormat>('csv');
  const [selection, setSelection] = useState<QuickRange | DateRange>('7');

  function getQuickRange(quickRange: QuickRange): DateRange {
    return quickRange === 'all' ? loggedRange : getTrailingRange(today, Number(quickRange));
  }

  const isCustom = typeof selection === 'object';
  const range = isCustom ? selection : getQuickRange(selection);
  const { entryCount, dayCount } = useEntryCounts(range);
  const { startExport, isRunning, hasFailed } = useExport(format, range);
  const problem = getExportProblem(format, range, entryCount);
  const error = problem ?? (hasFailed ? FAILURE_MESSAGE : null);

  return (
    <Screen
      header={header}
      footer={
        <View style={styles.footer}>
          {error === null ? (
            <AppText variant="caption" color="textSecondary" align="center" aria-live="polite">
              {`${formatCount(entryCount, 'entry', 'entries')} on ${formatCount(dayCount, 'day')}`}
            </AppText>
          ) : (
            <Notice tone="error">{error}</Notice>
          )}
          <Button
            label={`Send ${format.toUpperCase()}`}
            icon="mail-outline"
            isDisabled={problem !== null}
            isBusy={isRunning}
            onPress={() => startExport('mail')}
          />
          <Button
            variant="text"
            label="Share or save instead"
            icon="share-outline"
            isDisabled={problem !== null || isRunning}
            onPress={() => startExport('share')}
          />
        </View>
      }
    >
      <SectionLabel>Dates</SectionLabel>
      <SegmentedControl<QuickRange | 'custom'>
        label="Date range"
        options={RANGE_OPTIONS}
        value={isCustom ? 'custom' : selection}
        onChange={(value) => value !== 'custom' && setSelection(value)}
      />
      <RowCard>
        <DateRow
          label="From"
          value={range.from}
          onChange={(from) => setSelection({ ...range, from })}
        />
        <DateRow label="To" value={range.to} onChange={(to) => setSelection({ ...range, to })} />
      </RowCard>
      <SectionLabel>Format</SectionLabel>
      <RadioCards<ExportFormat>
        label="File format"
        options={FORMAT_OPTIONS}
        value={format}
        onChange={setFormat}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ footer: { gap: SPACING.sm } });
