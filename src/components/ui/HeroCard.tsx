import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook, useTheme } from '@/theme/ThemeProvider';
import { RADIUS, SPACING } from '@/theme/tokens';

import { AppText } from './AppText';

/** The dark gradient card that holds a screen's main figure. Use the `hero*` colors inside it. */
export function HeroCard({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <LinearGradient
      colors={[colors.heroStart, colors.heroEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
    >
      {children}
    </LinearGradient>
  );
}

/** A large number and its unit: "47.0 g carbs". */
export function HeroFigure({ value, unit }: { value: string; unit: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.figure}>
      <AppText variant="hero" color="heroText" isNumeric>
        {value}
      </AppText>
      <AppText variant="large" weight="medium" color="heroTextSecondary">
        {unit}
      </AppText>
    </View>
  );
}

export interface HeroStat {
  label: string;
  value: string;
}

export function HeroStats({ stats }: { stats: HeroStat[] }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.stats}>
      {stats.map(({ label, value }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={styles.stat}
        >
          <AppText weight="semibold" color="heroText" isNumeric>
            {value}
          </AppText>
          <AppText variant="caption" color="heroTextSecondary">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADIUS.card },
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
  stats: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.heroInset,
  },
  stat: { flexGrow: 1, alignItems: 'center' },
}));
