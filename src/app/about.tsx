import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AboutTopic } from '@/components/settings/AboutTopic';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export default function AboutRoute(): ReactNode {
  return (
    <Screen header={<ScreenHeader title="About" navigation="back" />}>
      <AboutTopic
        icon="medkit-outline"
        title="Not medical advice"
        paragraphs={[
          'Every value is an estimate. Recipes, portions and labels change, so check the package or menu when a number matters.',
          'Crumbtrail never calculates an insulin dose. Agree on your goals, and on whether to count total or net carbs, with your care team.',
        ]}
      />
      <AboutTopic
        icon="lock-closed-outline"
        title="Privacy"
        paragraphs={[
          'Your diary is stored on this phone and is part of the phone’s own backup. There are no ads, and searches and barcode lookups stay on the phone.',
          'Crumbtrail sends your diary elsewhere only when you export it or sign in to Sync. Deleting your Sync account removes it from the server.',
        ]}
      />
      <AboutTopic
        icon="library-outline"
        title="Sources"
        paragraphs={[
          'Nutrition values come from published food databases, labels and menus. Brand, restaurant and plan names belong to their owners, who don’t endorse Crumbtrail.',
          'The typefaces are Inter and Space Grotesk (SIL Open Font License). The icons are Ionicons (MIT License) and Material Design Icons (Apache License 2.0).',
        ]}
      >
        <Button
          label="Food data sources"
          variant="pill"
          icon="server-outline"
          onPress={() => router.navigate('/food-database')}
        />
      </AboutTopic>
      <AppText variant="caption" color="textSecondary" align="center">
        Crumbtrail {Constants.expoConfig?.version}
      </AppText>
    </Screen>
  );
}
