import { useIsFocused } from 'expo-router';
import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '@/theme/ThemeProvider';
import { MAX_CONTENT_WIDTH, SPACING } from '@/theme/tokens';

import { FontScaleLimit } from './AppText';
import { Snackbar } from './Snackbar';

/** Keeps the error message below a focused field visible as well. */
const FOCUSED_FIELD_MARGIN = 56;
const BAR_FONT_SCALE_LIMIT = 1.4;

interface Props {
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** The main actions. They stay at the bottom, and above the keyboard. */
  footer?: ReactNode;
  /** Set when `children` is a list that scrolls itself; give it `screenStyles.listContent`. */
  hasOwnList?: boolean;
  /** Set when `footer` offers the snackbar's undo itself. */
  hasUndoInFooter?: boolean;
  children: ReactNode;
}

/** The frame of every route: safe areas, content width, keyboard avoidance and the snackbar. */
export function Screen({
  header,
  footer,
  hasOwnList = false,
  hasUndoInFooter = false,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const tabBarHeight = use(BottomTabBarHeightContext);
  const [footerHeight, setFooterHeight] = useState(0);
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  const bottomInset = tabBarHeight ?? insets.bottom;
  const paddingBottom = tabBarHeight === undefined ? insets.bottom : 0;

  return (
    <View style={[styles.screen, { paddingTop: insets.top + SPACING.md, paddingBottom }]}>
      {header && (
        <View style={[screenStyles.column, styles.header]}>
          <FontScaleLimit value={BAR_FONT_SCALE_LIMIT}>{header}</FontScaleLimit>
        </View>
      )}
      {hasOwnList ? (
        <View style={[styles.body, { marginBottom: Math.max(0, keyboardHeight - bottomInset) }]}>
          {children}
        </View>
      ) : (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
          keyboardShouldPersistTaps="handled"
          style={styles.body}
          contentContainerStyle={[screenStyles.listContent, styles.content]}
        >
          {children}
        </KeyboardAwareScrollView>
      )}
      <KeyboardStickyView offset={{ opened: bottomInset }}>
        <FontScaleLimit value={BAR_FONT_SCALE_LIMIT}>
          {isFocused && (
            <View style={screenStyles.column}>
              <Snackbar isUndoShownElsewhere={hasUndoInFooter} />
            </View>
          )}
          {footer && (
            <View
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
              style={styles.footer}
            >
              <View style={[screenStyles.column, styles.footerContent]}>{footer}</View>
            </View>
          )}
        </FontScaleLimit>
      </KeyboardStickyView>
    </View>
  );
}

const column = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
  paddingHorizontal: SPACING.lg,
} as const;

export const screenStyles = StyleSheet.create({
  column,
  listContent: { ...column, flexGrow: 1, paddingBottom: SPACING.xl },
});

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  body: { flex: 1 },
  content: { gap: SPACING.md },
  footer: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.background },
  footerContent: { gap: SPACING.xs, paddingVertical: SPACING.sm },
}));
