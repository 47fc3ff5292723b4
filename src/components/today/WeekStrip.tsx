import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { formatDate, getWeekRange, listDates, type LocalDate } from '@/domain/dates';
import { useLoggedDates } from '@/hooks/useDay';
import { selectDate } from '@/stores/diaryView';
import { createStylesHook } from '@/theme/ThemeProvider';
import { RADIUS, SPACING } from '@/theme/tokens';

/** Seven columns leave no room for larger text. */
const MAX_FONT_SCALE = 1.2;

interface Props {
  selectedDate: LocalDate;
  today: LocalDate;
}

export const WeekStrip = memo(function WeekStrip({ selectedDate, today }: Props): ReactNode {
  const styles = useStyles();
  const week = getWeekRange(selectedDate);
  const loggedDates = useLoggedDates(week);

  return (
    <View role="radiogroup" aria-label="Day of the week" style={styles.strip}>
      {listDates(week).map((date) => {
        const isSelected = date === selectedDate;
        const isLogged = loggedDates.includes(date);
        return (
          <Touchable
            key={date}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={`${formatDate(date, 'EEEE, MMMM d')}${isLogged ? ', has entries' : ''}`}
            hitSlop={SPACING.xxs}
            onPress={() => selectDate(date)}
            style={[styles.day, date === today && styles.today, isSelected && styles.selectedDay]}
          >
            <AppText
              variant="caption"
              weight="medium"
              color={isSelected ? 'onPrimary' : 'textSecondary'}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {formatDate(date, 'EEE')}
            </AppText>
            <AppText
              variant="large"
              color={isSelected ? 'onPrimary' : 'text'}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              isNumeric
            >
              {formatDate(date, 'd')}
            </AppText>
            <View
              style={[styles.dot, isLogged && (isSelected ? styles.selectedDot : styles.loggedDot)]}
            />
          </Touchable>
        );
      })}
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  strip: { flexDirection: 'row', gap: SPACING.xs },
  day: {
    flex: 1,
    alignItems: 'center',
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.xs + SPACING.xxs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.control,
  },
  today: { borderColor: colors.primary },
  selectedDay: { borderColor: colors.primary, backgroundColor: colors.primary },
  dot: { width: 5, height: 5, borderRadius: RADIUS.full },
  loggedDot: { backgroundColor: colors.action },
  selectedDot: { backgroundColor: colors.onPrimary },
}));
