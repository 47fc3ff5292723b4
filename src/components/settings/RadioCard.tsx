import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { TouchableRow } from '@/components/ui/Touchable';
import { createStylesHook } from '@/theme/ThemeProvider';
import { RADIUS, SPACING } from '@/theme/tokens';

interface Props {
  title: string;
  subtitle: string;
  isSelected: boolean;
  onSelect(): void;
}

/** One choice of a radio group, as a card of its own. */
export function RadioCard({ title, subtitle, isSelected, onSelect }: Props): ReactNode {
  const styles = useStyles();
  return (
    <TouchableRow
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={`${title}, ${subtitle}`}
      onPress={() => onSelect()}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <View style={styles.text}>
        <AppText weight="semibold">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {subtitle}
        </AppText>
      </View>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isSelected ? 'primary' : 'textSecondary'}
      />
    </TouchableRow>
  );
}

export function RadioGroup({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={useStyles().group}>
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  group: { gap: SPACING.sm },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  // The padding gives up what the border gains, so that selecting a card moves nothing.
  selectedCard: {
    paddingHorizontal: SPACING.lg - 1,
    paddingVertical: SPACING.md - 1,
    borderWidth: 2,
    borderColor: colors.primary,
  },
  text: { flex: 1 },
}));
