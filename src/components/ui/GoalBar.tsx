import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { formatGoalBalance, getGoalStatus } from '@/domain/goals';
import { GOAL_COLORS } from '@/theme/goalColors';
import { useTheme } from '@/theme/ThemeProvider';
import { RADIUS } from '@/theme/tokens';

interface Props {
  /** Names the goal for screen readers, such as "Breakfast goal". */
  label: string;
  totalGrams: number;
  /** Must be above 0. */
  goalGrams: number;
  isOnHero?: boolean;
}

export function GoalBar({ label, totalGrams, goalGrams, isOnHero = false }: Props): ReactNode {
  const { colors } = useTheme();
  const goalColors = GOAL_COLORS[getGoalStatus(totalGrams, goalGrams)];
  const percent = Math.min(100, (totalGrams / goalGrams) * 100);
  const animatedWidth = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%`, { duration: 300 }),
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuetext={formatGoalBalance(totalGrams, goalGrams)}
      style={[
        styles.track,
        { height: isOnHero ? 8 : 6, backgroundColor: isOnHero ? colors.heroTrack : colors.border },
      ]}
    >
      <Animated.View
        testID={`${label} fill`}
        style={[
          styles.fill,
          { backgroundColor: colors[isOnHero ? goalColors.hero : goalColors.bar] },
          animatedWidth,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: RADIUS.full, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: RADIUS.full },
});
