import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { SPACING } from '@/theme/tokens';

interface Props {
  label: string;
  onPress(): void;
  isBusy: boolean;
  isDisabled?: boolean;
  variant?: 'danger';
  error: string | null | undefined;
}

/** A screen's main action and its failure, which stays in view however the content is scrolled. */
export function SubmitFooter({ error, ...buttonProps }: Props): ReactNode {
  return (
    <View style={styles.footer}>
      {!!error && <Notice tone="error">{error}</Notice>}
      <Button {...buttonProps} />
    </View>
  );
}

const styles = StyleSheet.create({ footer: { gap: SPACING.sm } });
