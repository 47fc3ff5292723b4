import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { TouchableRow } from '@/components/ui/Touchable';
import {
  formatDate,
  formatDateInYear,
  getRelativeDayName,
  shiftDate,
  type LocalDate,
} from '@/domain/dates';
import { useServices } from '@/hooks/useRuntime';
import { selectDate } from '@/stores/diaryView';
import { SPACING } from '@/theme/tokens';

interface Props {
  date: LocalDate;
  today: LocalDate;
}

export function DateSwitcher({ date, today }: Props): ReactNode {
  const { DateTimeDialog } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const relativeName = getRelativeDayName(date, today);
  const title = relativeName ?? formatDate(date, 'EEEE');
  const subtitle = formatDateInYear(date, relativeName ? 'EEEE, MMMM d' : 'MMMM d', today);

  function pickDate(pickedDate: LocalDate): void {
    setIsPickerOpen(false);
    selectDate(pickedDate);
  }

  return (
    <View style={styles.row}>
      <TouchableRow
        accessibilityLabel={`${title}, ${subtitle}. Choose a date`}
        onPress={() => setIsPickerOpen(true)}
        style={styles.title}
      >
        <AppText variant="title">{title}</AppText>
        <View style={styles.subtitle}>
          <AppText variant="caption" color="textSecondary" style={styles.subtitleText}>
            {subtitle}
          </AppText>
          <Icon name="chevron-down" size={13} color="textSecondary" />
        </View>
      </TouchableRow>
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
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.xs },
  title: { flexGrow: 1, flexShrink: 1 },
  subtitle: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  subtitleText: { flexShrink: 1 },
  buttons: { flexDirection: 'row', gap: SPACING.sm, marginLeft: 'auto' },
});
