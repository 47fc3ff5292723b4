import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { AppProviders } from '@/components/shell/AppProviders';
import type { Database, Writer } from '@/db/userStore';
import type { Services } from '@/services/types';
import { useDeviceSettings } from '@/stores/deviceSettings';
import { useDiaryView } from '@/stores/diaryView';
import { dismissSnackbar } from '@/stores/snackbar';
import { openNodeStore } from '@dev/node/openNodeStore';

import { createTestServices } from './createTestServices';

/** The date of every screen test unless it passes `now`: a Wednesday. */
export const TEST_DATE = '2027-01-13';

export interface RenderOptions {
  /** Writes the diary that exists before the app starts. */
  seed?(writer: Writer): void;
  services?: Partial<Services>;
  /** The local date and time at which the app starts. */
  now?: string;
  isFirstLaunch?: boolean;
}

export interface TestApp {
  services: Services;
  /** The app's user database, for assertions. */
  db: Database;
  /** Closes the app and starts it again on the same storage. */
  restart(): Promise<void>;
}

/** Advances the fake clock by `milliseconds` and lets promises and renders finish. */
export async function advanceTime(milliseconds = 0): Promise<void> {
  // A query's result renders from a timer, and that render can start another query.
  // A timer that is set while the fake clock advances is due a millisecond later.
  for (const step of [milliseconds, 0, 1, 1]) await act(() => jest.advanceTimersByTimeAsync(step));
}

async function launchApp(services: Services): Promise<void> {
  dismissSnackbar();
  useDiaryView.setState(useDiaryView.getInitialState());
  renderRouter('src/app', {
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  await advanceTime();
}

/** Starts the real routes on real SQLite, with fake timers. */
export async function renderApp(options: RenderOptions = {}): Promise<TestApp> {
  const { seed, now = `${TEST_DATE}T08:30`, isFirstLaunch = false } = options;
  jest.useFakeTimers({ now: new Date(now) });
  await AsyncStorage.clear();
  useDeviceSettings.setState({ appearance: 'system', hasCompletedOnboarding: !isFirstLaunch });

  const services = createTestServices(options.services);
  const store = await openNodeStore({ connection: await services.openUserConnection() });
  if (seed) store.write(seed);
  await launchApp(services);

  return {
    services,
    db: store.db,
    async restart() {
      screen.unmount();
      await launchApp(services);
    },
  };
}
