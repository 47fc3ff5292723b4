import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { RuntimeContext } from '@/hooks/useRuntime';
import { useStartup } from '@/hooks/useStartup';
import type { Services } from '@/services/types';
import { useDeviceSettings } from '@/stores/deviceSettings';
import { ThemeProvider, useTheme } from '@/theme/ThemeProvider';

import { FailureScreen } from './FailureScreen';

interface Props {
  services: Services;
  children: ReactNode;
}

/** Queries read local databases, so they run offline and are stale only when their key changes. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: Infinity,
        gcTime: 60_000,
        structuralSharing: false,
      },
      mutations: { networkMode: 'always' },
    },
  });
}

function StartupGate({ services, children }: Props): ReactNode {
  const { data: runtime, error, refetch } = useStartup(services);
  const { colorScheme } = useTheme();
  const appearance = useDeviceSettings((settings) => settings.appearance);

  useEffect(() => services.setSystemAppearance(appearance), [services, appearance]);
  useEffect(() => {
    if (runtime || error) hideSplashScreen();
  }, [runtime, error]);

  return (
    <>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      {runtime && <RuntimeContext value={runtime}>{children}</RuntimeContext>}
      {error && (
        <FailureScreen
          title="Your diary didn’t open"
          message="Nothing has been deleted. Check that your phone has free space, then try again."
          error={error}
          onRetry={() => void refetch()}
        />
      )}
    </>
  );
}

/** Starts the app on `services`, and renders `children` once the user database is open. */
export function AppProviders({ services, children }: Props): ReactNode {
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView style={styles.root}>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <ThemeProvider>
            <StartupGate services={services}>{children}</StartupGate>
          </ThemeProvider>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
