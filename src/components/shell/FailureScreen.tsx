import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { createStylesHook } from '@/theme/ThemeProvider';
import { SPACING } from '@/theme/tokens';

interface Props {
  title: string;
  message: string;
  error: Error;
  onRetry(): void;
}

/** Reports an error that leaves no screen to show. It depends on neither router nor database. */
export function FailureScreen({ title, message, error, onRetry }: Props): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <EmptyState icon="alert-circle-outline" title={title} message={message}>
        <Button label="Retry" onPress={onRetry} />
      </EmptyState>
      <AppText variant="caption" color="textSecondary" align="center" numberOfLines={6} selectable>
        {error.message}
      </AppText>
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: SPACING.xxxl,
    paddingHorizontal: SPACING.lg,
  },
}));
