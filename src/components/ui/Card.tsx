import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStylesHook } from '@/theme/ThemeProvider';
import { RADIUS, SPACING } from '@/theme/tokens';

interface Props {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, style }: Props): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, styles.padded, style]}>{children}</View>;
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

/** A card whose children are rows, with a divider between them. */
export function RowCard({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.card}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

interface SegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualized list. Consecutive segments look like a single `RowCard`. */
export function CardSegment({ isFirst, isLast, children }: SegmentProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.segment, isFirst && styles.firstSegment, isLast && styles.lastSegment]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => {
  const surface = {
    paddingHorizontal: SPACING.lg,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  };
  return {
    card: { ...surface, borderWidth: 1, borderRadius: RADIUS.card },
    padded: { paddingVertical: SPACING.md, gap: SPACING.sm },
    divider: { height: 1, backgroundColor: colors.border },
    segment: { ...surface, borderLeftWidth: 1, borderRightWidth: 1 },
    firstSegment: {
      borderTopWidth: 1,
      borderTopLeftRadius: RADIUS.card,
      borderTopRightRadius: RADIUS.card,
    },
    lastSegment: {
      borderBottomWidth: 1,
      borderBottomLeftRadius: RADIUS.card,
      borderBottomRightRadius: RADIUS.card,
    },
  };
});
