import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useIsSyncAvailable } from '@/hooks/useSync';

export default function SyncLayout(): ReactNode {
  if (useIsSyncAvailable()) return <Stack screenOptions={{ headerShown: false }} />;
  return (
    <Screen header={<ScreenHeader title="Sync" navigation="back" />}>
      <EmptyState
        icon="cloud-offline-outline"
        title="Sync isn’t available"
        message="This version of Crumbtrail has no sync server. Your diary works as usual on this phone, and you can export it from the Journal."
      />
    </Screen>
  );
}
