import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { HeroCard } from '@/components/ui/HeroCard';
import { Icon } from '@/components/ui/Icon';
import { createStylesHook, useTheme } from '@/theme/ThemeProvider';
import { RADIUS, SPACING } from '@/theme/tokens';

import type { StatusText } from './statusText';

interface Props extends StatusText {
  isBusy?: boolean;
  /** Shows a progress bar; from 0 to 1. */
  fraction?: number;
}

export function StatusHero({ icon, title, message, isBusy = false, fraction }: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.round((fraction ?? 0) * 100);
  return (
    <HeroCard>
      <View style={styles.icons}>
        <Icon name={icon} size={32} color="heroText" />
        {isBusy && <ActivityIndicator color={colors.heroText} aria-hidden />}
      </View>
      <View style={styles.text}>
        <AppText variant="title" color="heroText" role="heading" aria-live="polite">
          {title}
        </AppText>
        <AppText variant="caption" color="heroTextSecondary" style={styles.message}>
          {message}
        </AppText>
      </View>
      {fraction !== undefined && (
        <View
          accessible
          role="progressbar"
          aria-label="Sync progress"
          aria-valuetext={`${percent}%`}
          style={styles.track}
        >
          <View style={[styles.fill, { width: `${percent}%` }]} />
        </View>
      )}
    </HeroCard>
  );
}

const useStyles = createStylesHook((colors) => ({
  icons: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  text: { gap: SPACING.xs },
  // Two lines, so that the controls below stay in place when the status changes.
  message: { minHeight: 36 },
  track: { height: 8, borderRadius: RADIUS.full, backgroundColor: colors.heroTrack },
  fill: { height: '100%', borderRadius: RADIUS.full, backgroundColor: colors.heroWithin },
}));
