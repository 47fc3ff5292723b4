import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { TouchableRow } from './Touchable';

interface Props {
  title: string;
  subtitle: string;
  /** Ends the accessibility label, such as "Choose a date". */
  actionName: string;
  /** Draws attention to the subtitle. */
  isEmphasized?: boolean;
  onPress(): void;
}

/** A tab's title and subtitle, which open a selector. */
export function TitleButton({
  title,
  subtitle,
  actionName,
  isEmphasized,
  onPress,
}: Props): ReactNode {
  const color = isEmphasized ? 'warningText' : 'textSecondary';
  return (
    <TouchableRow
      accessibilityLabel={`${title}, ${subtitle}. ${actionName}`}
      onPress={onPress}
      style={styles.button}
    >
      <AppText variant="title">{title}</AppText>
      <View style={styles.subtitle}>
        <AppText
          variant="caption"
          weight={isEmphasized ? 'semibold' : 'regular'}
          color={color}
          style={styles.subtitleText}
        >
          {subtitle}
        </AppText>
        <Icon name="chevron-down" size={13} color={color} />
      </View>
    </TouchableRow>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
  subtitle: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  subtitleText: { flexShrink: 1 },
});
