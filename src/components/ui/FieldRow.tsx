import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsNarrow } from '@/hooks/useIsNarrow';
import { SPACING } from '@/theme/tokens';

const MIN_ROW_WIDTH = 330;

/** Lays out text fields side by side, in equal columns, where there is room. */
export function FieldRow({ children }: { children: ReactNode }): ReactNode {
  const isNarrow = useIsNarrow(MIN_ROW_WIDTH);
  return (
    <View style={isNarrow ? styles.stack : styles.row}>
      {Children.map(children, (field) => (
        <View style={!isNarrow && styles.column}>{field}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  stack: { gap: SPACING.md },
  column: { flex: 1 },
});
