import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AppearanceRow } from '@/components/settings/AppearanceRow';
import { CountingCard } from '@/components/settings/CountingCard';
import { FoodsCard } from '@/components/settings/FoodsCard';
import { SyncSettingsRow } from '@/components/sync/SyncSettingsRow';
import { RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionLabel } from '@/components/ui/SectionLabel';

export default function SettingsRoute(): ReactNode {
  return (
    <Screen header={<ScreenHeader title="Settings" />}>
      <SectionLabel>Counting</SectionLabel>
      <CountingCard />
      <SectionLabel>Foods</SectionLabel>
      <FoodsCard />
      <SectionLabel>Sync</SectionLabel>
      <RowCard>
        <SyncSettingsRow />
      </RowCard>
      <SectionLabel>App</SectionLabel>
      <RowCard>
        <AppearanceRow />
        <ListRow
          icon="information-circle-outline"
          title="About"
          subtitle="Sources, privacy, estimates"
          onPress={() => router.navigate('/about')}
        />
      </RowCard>
    </Screen>
  );
}
