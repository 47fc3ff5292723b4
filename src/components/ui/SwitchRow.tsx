import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';
import { SPACING } from '@/theme/tokens';

import { AppText } from './AppText';

interface Props {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ label, value, onChange }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <AppText weight="medium" aria-hidden style={styles.label}>
        {label}
      </AppText>
      <Switch
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        trackColor={{ false: colors.textSecondary, true: colors.action }}
        thumbColor={colors.heroText}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    paddingVertical: SPACING.sm,
  },
  label: { flex: 1 },
});
