import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { TouchableRow } from './Touchable';

interface Props {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** A control or figure at the end of the row. It moves below the title when space runs out. */
  trailing?: ReactNode;
  /** Makes the row a button with a chevron. */
  onPress?(): void;
}

/** A row of a `RowCard`. */
export function ListRow({ title, subtitle, icon, trailing, onPress }: Props): ReactNode {
  const content = (
    <>
      {icon && <IconTile name={icon} />}
      <View style={styles.body}>
        <View style={styles.text}>
          <AppText weight="semibold">{title}</AppText>
          {subtitle !== undefined && (
            <AppText variant="caption" color="textSecondary">
              {subtitle}
            </AppText>
          )}
        </View>
        {trailing}
      </View>
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;

  const accessibilityLabel = subtitle === undefined ? title : `${title}, ${subtitle}`;
  return (
    <TouchableRow
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </TouchableRow>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    paddingVertical: SPACING.sm + SPACING.xxs,
  },
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  text: { flexGrow: 1, flexBasis: 96 },
});
