import { createContext, use, useMemo, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { useDeviceSettings } from '@/stores/deviceSettings';

import { COLORS, type Colors, type ColorScheme } from './tokens';

interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
}

const ThemeContext = createContext<Theme>({ colorScheme: 'light', colors: COLORS.light });

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const appearance = useDeviceSettings((settings) => settings.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemScheme : appearance;
  const theme = useMemo(() => ({ colorScheme, colors: COLORS[colorScheme] }), [colorScheme]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Builds a style sheet once per color scheme, and returns a hook that selects the current one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(createStyles(COLORS.light)),
    dark: StyleSheet.create(createStyles(COLORS.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().colorScheme];
  };
}
