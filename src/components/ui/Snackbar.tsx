import type { ReactNode } from 'react';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { undoLastAction, useSnackbar } from '@/stores/snackbar';
import { createStylesHook } from '@/theme/ThemeProvider';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { TouchableRow } from './Touchable';

/** Shows the message of `showSnackbar`. The focused `Screen` renders it above its footer. */
export function Snackbar({ isUndoShownElsewhere }: { isUndoShownElsewhere: boolean }): ReactNode {
  const styles = useStyles();
  const message = useSnackbar((state) => state.message);
  if (message === null || (message.onUndo && isUndoShownElsewhere)) return null;

  return (
    <Animated.View entering={FadeInDown.duration(150)} role="status" style={styles.snackbar}>
      <AppText color="background" numberOfLines={3} style={styles.text}>
        {message.text}
      </AppText>
      {message.onUndo && (
        <TouchableRow accessibilityLabel="Undo" onPress={undoLastAction} style={styles.action}>
          <AppText weight="bold" color="background">
            Undo
          </AppText>
        </TouchableRow>
      )}
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  snackbar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 48,
    marginVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.text,
  },
  text: { flex: 1, marginVertical: SPACING.sm, marginHorizontal: SPACING.lg },
  action: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.lg },
}));
