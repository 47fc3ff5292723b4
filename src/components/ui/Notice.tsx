import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/theme/ThemeProvider';
import { RADIUS, SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { ErrorText } from './ErrorText';
import { Icon } from './Icon';

interface Props {
  children: string;
  tone?: 'info' | 'error';
}

/** A short note, or an error that belongs to no single field. */
export function Notice({ children, tone = 'info' }: Props): ReactNode {
  const styles = useStyles();
  const isError = tone === 'error';
  return (
    <View style={[styles.notice, isError && styles.error]}>
      <Icon
        name={isError ? 'alert-circle-outline' : 'information-circle-outline'}
        size={18}
        color={isError ? 'danger' : 'textSecondary'}
      />
      <View style={styles.text}>
        {isError ? (
          <ErrorText>{children}</ErrorText>
        ) : (
          <AppText variant="caption" color="textSecondary">
            {children}
          </AppText>
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  notice: {
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceNested,
  },
  error: { borderWidth: 1, borderColor: colors.danger, backgroundColor: colors.surface },
  text: { flex: 1 },
}));
