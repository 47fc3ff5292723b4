import { useRef, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { AppText, MAX_FONT_SCALES } from '@/components/ui/AppText';
import { ErrorText } from '@/components/ui/ErrorText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { TouchableRow } from '@/components/ui/Touchable';
import type { FoodSnapshot } from '@/domain/food';
import { formatPortionSize } from '@/domain/portionText';
import { findServingOption, stepQuantity } from '@/domain/servings';
import { getDisplayUnit, MEASURE_UNITS, type UnitSystem } from '@/domain/units';
import type { PortionForm } from '@/hooks/usePortionForm';
import { SELECTS_NATIVELY_ON_FOCUS, useSelectAll } from '@/hooks/useSelectAll';
import { createStylesHook } from '@/theme/ThemeProvider';
import { FONTS, MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/tokens';

interface Props {
  food: FoodSnapshot;
  form: PortionForm;
  units: UnitSystem;
  autoFocus: boolean;
}

export function QuantityStepper({ food, form, units, autoFocus }: Props): ReactNode {
  const styles = useStyles();
  const input = useRef<TextInput>(null);
  const { inputProps, selectAll, releaseSelection } = useSelectAll(
    form.quantityText,
    form.setQuantityText,
  );
  const { portion, option } = form;
  const displayUnit = food.basis === 'count' ? null : getDisplayUnit(food.basis, units);
  const size = portion && formatPortionSize(portion, food.basis, units);

  function changeQuantity(direction: 1 | -1): void {
    const current = portion ?? { servingLabel: option.label, grams: option.grams, quantity: 0 };
    const quantity = stepQuantity(current, direction);
    if (quantity > 0) form.setPortion({ ...current, quantity });
  }

  function switchToDisplayUnit(): void {
    const unitOption = displayUnit && findServingOption(food, displayUnit);
    if (unitOption) form.selectOption(unitOption);
    selectAll();
    input.current?.focus();
  }

  return (
    <View style={styles.stepper}>
      <View style={styles.controls}>
        <IconButton
          icon="remove"
          variant="soft"
          accessibilityLabel="Decrease quantity"
          onPress={() => changeQuantity(-1)}
        />
        <TextInput
          ref={input}
          accessibilityLabel="Quantity"
          inputMode="decimal"
          autoFocus={autoFocus}
          selectTextOnFocus={SELECTS_NATIVELY_ON_FOCUS}
          onFocus={selectAll}
          onBlur={releaseSelection}
          maxFontSizeMultiplier={MAX_FONT_SCALES.title}
          {...inputProps}
          style={[styles.input, form.error !== undefined && styles.invalidInput]}
        />
        <IconButton
          icon="add"
          variant="soft"
          accessibilityLabel="Increase quantity"
          onPress={() => changeQuantity(1)}
        />
      </View>
      {form.error !== undefined && (
        <View style={styles.error}>
          <ErrorText align="center">{form.error}</ErrorText>
        </View>
      )}
      {displayUnit && displayUnit !== option.label && (
        <TouchableRow
          accessibilityLabel={`${size ?? 'Amount'}. Enter in ${MEASURE_UNITS[displayUnit].name.toLowerCase()}`}
          onPress={switchToDisplayUnit}
          style={styles.size}
        >
          <Icon name="scale-outline" size={15} />
          <AppText variant="caption" weight="semibold" color="primary" isNumeric>
            {size ?? `Enter in ${displayUnit}`}
          </AppText>
        </TouchableRow>
      )}
      {displayUnit === option.label && (
        <View style={styles.size}>
          <AppText variant="caption" color="textSecondary">
            {MEASURE_UNITS[displayUnit].name.toLowerCase()}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  stepper: { paddingTop: SPACING.md },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xl,
    marginBottom: SPACING.md,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    padding: 0,
    borderWidth: 1,
    borderColor: colors.surfaceNested,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceNested,
    color: colors.text,
    fontFamily: FONTS.bold,
    fontSize: 26,
    fontVariant: ['tabular-nums'],
    textAlign: 'center',
  },
  invalidInput: { borderColor: colors.danger },
  error: { marginBottom: SPACING.md },
  size: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: SPACING.xs,
    minHeight: MIN_TOUCH_SIZE,
    marginTop: -SPACING.md,
    paddingHorizontal: SPACING.xl,
  },
}));
