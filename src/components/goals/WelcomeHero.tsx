import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { HeroCard } from '@/components/ui/HeroCard';
import { SPACING } from '@/theme/tokens';

export function WelcomeHero(): ReactNode {
  return (
    <HeroCard>
      <View style={styles.text}>
        <AppText variant="caption" weight="semibold" color="heroWithin">
          Crumbtrail
        </AppText>
        <AppText variant="title" role="heading" color="heroText">
          How do you count carbs?
        </AppText>
        <AppText color="heroTextSecondary">
          Pick a starting point. You can change every number later, and it all works offline.
        </AppText>
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({ text: { gap: SPACING.sm, paddingVertical: SPACING.sm } });
