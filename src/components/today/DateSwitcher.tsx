import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { TitleButton } from '@/components/ui/TitleButton';
import {
  formatDate,
  formatDateInYear,
  getRelativeDayName,
  shiftDate,
  type LocalDate,
} from '@/domain/dates';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useServices } from '@/hooks/useRuntime';
import { selectDate } from '@/stores/diaryView';
import { SPACING } from '@/theme/tokens';

const MIN_FULL_DATE_WIDTH = 375;

interface Props {
  date: LocalDate;
  today: LocalDate;
}

export function DateSwitcher({ date, today }: Props): ReactNode {
  const { DateTimeDialog } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const relativeName = getRelativeDayName(date, today);
  const weekdayPattern = useIsNarrow(MIN_FULL_DATE_WIDTH) ? 'EEE, MMM d' : 'EEEE, MMMM d';
  const title = relativeName ?? formatDate(date, 'EEEE');
  const subtitle = formatDateInYear(date, relativeName ? weekdayPattern : 'MMMM d', today);

  function pickDate(pickedDate: LocalDate): void {
    setIsPickerOpen(false);
    selectDate(pickedDate);
  }

  return (
    <View style={styles.row}>
      <TitleButton
        title={title}
        subtitle={subtitle}
        actionName="Choose a date"
        onPress={() => setIsPickerOpen(true)}
      />
      <View style={styles.buttons}>
        {date !== today && (
          <IconButton
            icon="today-outline"
            accessibilityLabel="Go to today"
            variant="soft"
            onPress={() => selectDate(today)}
          />
        )}
        <IconButton
          icon="chevron-back"
          accessibilityLabel="Previous day"
          onPress={() => selectDate(shiftDate(date, -1))}
        />
        <IconButton
          icon="chevron-forward"
          accessibilityLabel="Next day"
          onPress={() => selectDate(shiftDate(date, 1))}
        />
      </View>
      {isPickerOpen && (
        <DateTimeDialog
          title="Date"
          mode="date"
          value={date}
          onSelect={pickDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  buttons: { flexDirection: 'row', gap: SPACING.sm, marginLeft: 'auto' },
});
