import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/theme/tokens';

import { AppText } from './AppText';

interface Props {
  children: string;
  /** Set in a virtualized list, which has no gap between its items. */
  isInList?: boolean;
}

export function SectionLabel({ children, isInList = false }: Props): ReactNode {
  return (
    <AppText
      variant="caption"
      weight="semibold"
      color="textSecondary"
      role="heading"
      style={isInList ? styles.listLabel : styles.label}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: SPACING.xs, marginBottom: -SPACING.xs, marginLeft: SPACING.xs },
  listLabel: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm, paddingLeft: SPACING.xs },
});
