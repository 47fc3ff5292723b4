import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';
import { SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface Props {
  icon: IconName;
  title: string;
  /** Says what to do next. */
  message: string;
  isLoading?: boolean;
  /** Buttons. */
  children?: ReactNode;
}

/** The empty, loading or error state of a screen or list. */
export function EmptyState({ icon, title, message, isLoading, children }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <IconTile name={icon} size={72} />
      <View style={styles.text}>
        <AppText variant="heading" role="heading" align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      </View>
      {isLoading && <ActivityIndicator color={colors.primary} aria-label="Loading" />}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: SPACING.lg,
    paddingVertical: SPACING.xxl,
    paddingHorizontal: SPACING.lg,
  },
  text: { gap: SPACING.xs, width: '100%', maxWidth: 320 },
  actions: { gap: SPACING.xs, width: '100%', maxWidth: 320 },
});
