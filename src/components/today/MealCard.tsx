import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { describeCarbCounts, formatOtherCount } from '@/components/ui/CarbFigures';
import { Divider } from '@/components/ui/Card';
import { GoalBar } from '@/components/ui/GoalBar';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import type { Entry, MealSlot } from '@/domain/diary';
import { formatGoalBalance, getGoalStatus } from '@/domain/goals';
import { MEAL_LABELS, type Meal } from '@/domain/meals';
import { getHeadlineCount, getTotals } from '@/domain/nutrition';
import type { Settings } from '@/domain/settings';
import { formatProgress } from '@/domain/totalsText';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { startSearchSession } from '@/stores/diaryView';
import { GOAL_COLORS } from '@/theme/goalColors';
import { createStylesHook } from '@/theme/ThemeProvider';
import { RADIUS, SPACING } from '@/theme/tokens';

import { EntryRow } from './EntryRow';
import { MealMenu } from './MealMenu';
import { RepeatMealButton } from './RepeatMealButton';

const MEAL_ICONS: Record<Meal, IconName> = {
  breakfast: 'sunny-outline',
  lunch: 'restaurant-outline',
  dinner: 'moon-outline',
  snacks: 'nutrition-outline',
};

/** On a narrower screen the two counts stack, so that the buttons stay beside them. */
const MIN_INLINE_FIGURES_WIDTH = 375;
const COLLAPSE = LinearTransition.duration(180);

interface Props {
  slot: MealSlot;
  entries: Entry[];
  previousEntries: Entry[];
  goalGrams: number;
  settings: Settings;
}

export function MealCard({
  slot,
  entries,
  previousEntries,
  goalGrams,
  settings,
}: Props): ReactNode {
  const styles = useStyles();
  const isNarrow = useIsNarrow(MIN_INLINE_FIGURES_WIDTH);
  const { headline } = settings;
  const mealLabel = MEAL_LABELS[slot.meal];
  const totals = getTotals(entries);
  const totalGrams = getHeadlineCount(totals, headline);
  const status = getGoalStatus(totalGrams, goalGrams);
  const isEmpty = entries.length === 0;

  function openSearch(): void {
    startSearchSession(slot.meal);
    router.navigate('/search');
  }

  return (
    <Animated.View layout={COLLAPSE} testID={`${mealLabel} card`} style={styles.card}>
      <View style={styles.summary}>
        <View style={styles.header}>
          <View style={styles.identity}>
            <IconTile name={MEAL_ICONS[slot.meal]} />
            <View
              accessible
              role="heading"
              aria-label={`${mealLabel}: ${describeCarbCounts(totals)}`}
              style={styles.title}
            >
              <AppText variant="heading">{mealLabel}</AppText>
              <View style={!isNarrow && styles.inlineFigures}>
                <AppText
                  variant="caption"
                  weight={isEmpty ? 'regular' : 'semibold'}
                  color={isEmpty ? 'textSecondary' : GOAL_COLORS[status].text}
                  isNumeric
                >
                  {formatProgress(totalGrams, goalGrams)}
                </AppText>
                {!isEmpty && (
                  <AppText variant="caption" color="textSecondary" isNumeric>
                    {formatOtherCount(totals, headline)}
                  </AppText>
                )}
              </View>
              {status === 'over' && (
                <AppText variant="caption" weight="semibold" color="danger" isNumeric>
                  {formatGoalBalance(totalGrams, goalGrams)}
                </AppText>
              )}
            </View>
          </View>
          <View style={styles.buttons}>
            {!isEmpty && <MealMenu slot={slot} entries={entries} />}
            <IconButton
              icon="add"
              variant="filled"
              accessibilityLabel={`Add food to ${mealLabel}`}
              onPress={openSearch}
            />
          </View>
        </View>
        {goalGrams > 0 && (
          <GoalBar label={`${mealLabel} goal`} totalGrams={totalGrams} goalGrams={goalGrams} />
        )}
      </View>
      {isEmpty && (
        <View style={styles.empty}>
          <AppText variant="caption" color="textSecondary">
            Nothing logged yet. Tap + to add food.
          </AppText>
          {previousEntries.length > 0 && (
            <RepeatMealButton slot={slot} previousEntries={previousEntries} headline={headline} />
          )}
        </View>
      )}
      {entries.map((entry, index) => (
        <Animated.View key={entry.id} layout={COLLAPSE}>
          {index > 0 && (
            <View style={styles.divider}>
              <Divider />
            </View>
          )}
          <EntryRow entry={entry} settings={settings} />
        </Animated.View>
      ))}
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    overflow: 'hidden',
    paddingBottom: SPACING.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  summary: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  identity: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, maxWidth: '100%' },
  title: { flexShrink: 1 },
  inlineFigures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  buttons: { flexDirection: 'row', marginLeft: 'auto' },
  empty: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm + SPACING.xxs,
  },
  divider: { paddingHorizontal: SPACING.lg },
}));
