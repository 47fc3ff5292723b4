import { router } from 'expo-router';
import { memo, useRef, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { describeSummary, FoodSummaryView, summarizeAmount } from '@/components/food/FoodRow';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import type { Entry } from '@/domain/diary';
import type { Settings } from '@/domain/settings';
import { useEntryActions } from '@/hooks/useEntries';
import { createStylesHook } from '@/theme/ThemeProvider';
import { SPACING } from '@/theme/tokens';

const DELETE_SWIPE_DISTANCE = 96;

function DeleteBackdrop(): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.backdrop}>
      <Icon name="trash-outline" color="onDanger" />
      <AppText weight="semibold" color="onDanger">
        Delete
      </AppText>
    </View>
  );
}

interface Props {
  entry: Entry;
  settings: Settings;
}

export const EntryRow = memo(function EntryRow({ entry, settings }: Props): ReactNode {
  const styles = useStyles();
  const { deleteEntry } = useEntryActions();
  const swipeable = useRef<SwipeableMethods>(null);
  const isSwiping = useRef(false);
  const summary = summarizeAmount(entry, settings);

  function deleteOrCloseRow(): void {
    if (!deleteEntry(entry)) swipeable.current?.close();
  }

  function openEditor(): void {
    if (!isSwiping.current) router.navigate({ pathname: '/entry/[id]', params: { id: entry.id } });
  }

  return (
    <Swipeable
      ref={swipeable}
      rightThreshold={DELETE_SWIPE_DISTANCE}
      renderRightActions={() => <DeleteBackdrop />}
      onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
      onSwipeableClose={() => (isSwiping.current = false)}
      onSwipeableWillOpen={deleteOrCloseRow}
    >
      <Pressable
        role="button"
        accessibilityLabel={describeSummary(summary)}
        accessibilityActions={[{ name: 'delete', label: 'Delete' }]}
        onAccessibilityAction={(event) =>
          event.nativeEvent.actionName === 'delete' && deleteEntry(entry)
        }
        onPress={openEditor}
        style={({ pressed }) => [styles.row, pressed && styles.pressedRow]}
      >
        <FoodSummaryView summary={summary} />
      </Pressable>
    </Swipeable>
  );
});

const useStyles = createStylesHook((colors) => ({
  row: { paddingHorizontal: SPACING.lg, backgroundColor: colors.surface },
  pressedRow: { backgroundColor: colors.surfaceNested },
  backdrop: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    backgroundColor: colors.danger,
  },
}));
