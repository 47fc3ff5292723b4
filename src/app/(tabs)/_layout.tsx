import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { useServices } from '@/hooks/useRuntime';
import { useTimeZoneReload } from '@/hooks/useTimeZoneReload';
import { useDeviceSettings } from '@/stores/deviceSettings';
import { setClock, startSearchSession } from '@/stores/diaryView';
import { useTheme } from '@/theme/ThemeProvider';
import { FONTS, SPACING } from '@/theme/tokens';

const TAB_BAR_HEIGHT = 58;

function createTabOptions(title: string, icon: 'today' | 'search' | 'book' | 'settings') {
  return {
    title,
    tabBarAccessibilityLabel: `${title} tab`,
    tabBarIcon: ({ focused }: { focused: boolean }): ReactNode => (
      <Icon
        name={focused ? icon : `${icon}-outline`}
        size={24}
        color={focused ? 'primary' : 'textSecondary'}
      />
    ),
  };
}

export default function TabsLayout(): ReactNode {
  const { colors } = useTheme();
  useTimeZoneReload();
  const { getNow } = useServices();
  const insets = useSafeAreaInsets();
  const hasCompletedOnboarding = useDeviceSettings((settings) => settings.hasCompletedOnboarding);
  if (!hasCompletedOnboarding) return <Redirect href="/welcome" />;

  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { fontFamily: FONTS.semibold, fontSize: 11, lineHeight: 14 },
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          paddingTop: SPACING.xxs,
          borderTopColor: colors.border,
          backgroundColor: colors.surface,
          elevation: 0,
        },
      }}
    >
      <Tabs.Screen name="index" options={createTabOptions('Today', 'today')} />
      <Tabs.Screen
        name="search"
        options={createTabOptions('Search', 'search')}
        listeners={({ navigation }) => ({
          tabPress() {
            if (navigation.isFocused()) return;
            setClock(getNow());
            startSearchSession(null);
          },
        })}
      />
      <Tabs.Screen name="journal" options={createTabOptions('Journal', 'book')} />
      <Tabs.Screen name="settings" options={createTabOptions('Settings', 'settings')} />
    </Tabs>
  );
}
