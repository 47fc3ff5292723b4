import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { AppProviders } from '@/components/shell/AppProviders';
import type { Services } from '@/services/types';

const routes = require.context('./app');

/** Registers the app's root component. Entry points differ only in the `services` they pass. */
export function registerApp(services: Services): void {
  void preventAutoHideAsync();
  registerRootComponent(function App(): ReactNode {
    return (
      <AppProviders services={services}>
        <ExpoRoot context={routes} />
      </AppProviders>
    );
  });
}
