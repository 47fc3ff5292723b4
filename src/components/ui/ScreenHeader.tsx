import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** Returns to the previous screen, or to Today when a link opened this one directly. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface Props {
  title: string;
  /** `back` for a screen that browses, `close` for a form; none on a tab. */
  navigation?: 'back' | 'close';
  trailing?: ReactNode;
}

export function ScreenHeader({ title, navigation, trailing }: Props): ReactNode {
  return (
    <View style={styles.header}>
      {navigation === 'back' && (
        <IconButton icon="chevron-back" accessibilityLabel="Back" onPress={goBack} />
      )}
      {navigation === 'close' && (
        <IconButton icon="close" accessibilityLabel="Close" onPress={goBack} />
      )}
      <View style={styles.title}>
        {title !== '' && (
          <AppText variant="title" role="heading" numberOfLines={2}>
            {title}
          </AppText>
        )}
      </View>
      {trailing && <View>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_TOUCH_SIZE,
  },
  title: { flex: 1 },
});
