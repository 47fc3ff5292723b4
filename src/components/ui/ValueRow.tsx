import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface Props {
  label: string;
  value: string;
  /** Shows a chevron; the parent handles the press. */
  isSelector?: boolean;
}

/** A label and its value in a `RowCard`. */
export function ValueRow({ label, value, isSelector = false }: Props): ReactNode {
  return (
    <View style={styles.row}>
      <AppText color="textSecondary">{label}</AppText>
      <View style={styles.value}>
        <AppText weight="semibold" align="right" style={styles.valueText}>
          {value}
        </AppText>
        {isSelector && <Icon name="chevron-down" size={18} color="textSecondary" />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACING.lg,
    minHeight: 52,
    paddingVertical: SPACING.sm,
  },
  value: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    marginLeft: 'auto',
  },
  valueText: { flexShrink: 1, minWidth: 0 },
});
