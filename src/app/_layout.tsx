import { DefaultTheme, Stack, ThemeProvider, type ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { FailureScreen } from '@/components/shell/FailureScreen';
import { useCatalogInfo } from '@/hooks/useCatalogInfo';
import { useSyncLifecycle } from '@/hooks/useSync';
import { useTodayUpdates } from '@/hooks/useToday';
import { useTheme } from '@/theme/ThemeProvider';

/** Puts the tabs beneath any screen that a link opens directly. */
export const unstable_settings = { anchor: '(tabs)' };

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactNode {
  return (
    <FailureScreen
      title="Something went wrong"
      message="Everything you saved is still in your diary."
      error={error}
      onRetry={() => void retry()}
    />
  );
}

export default function RootLayout(): ReactNode {
  const { colors, colorScheme } = useTheme();
  useTodayUpdates();
  useSyncLifecycle();
  // Starts opening the catalog, so that it is ready for the first search.
  useCatalogInfo();

  const navigationTheme = {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  return (
    <ThemeProvider value={navigationTheme}>
      <Stack screenOptions={{ headerShown: false }} />
    </ThemeProvider>
  );
}
