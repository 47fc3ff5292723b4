import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FieldRow } from '@/components/ui/FieldRow';
import { FormField } from '@/components/ui/FormField';
import type { GoalFormValues } from '@/domain/goalForm';
import type { GoalScope } from '@/domain/goals';
import { MEAL_LABELS } from '@/domain/meals';
import { HEADLINE_LABELS } from '@/domain/nutrition';
import type { GoalSettings } from '@/domain/plans';
import { SPACING } from '@/theme/tokens';

const FIELDS = [
  { key: 'carbs', label: HEADLINE_LABELS.carbs },
  { key: 'netCarbs', label: HEADLINE_LABELS.net },
] as const;
/** Below this window width, in units of the text size, the label goes above the fields. */
const MIN_INLINE_WIDTH = 360;

interface Props {
  control: Control<GoalFormValues, unknown, GoalSettings>;
  scope: GoalScope;
}

/** The carb goal and the net-carb goal of one meal, or of the day. */
export function GoalFields({ control, scope }: Props): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const isInline = width / fontScale >= MIN_INLINE_WIDTH;
  const scopeLabel = scope === 'day' ? 'Whole day' : MEAL_LABELS[scope];
  return (
    <View style={[styles.row, isInline && styles.inlineRow]}>
      <AppText weight="semibold" style={isInline && styles.inlineLabel}>
        {scopeLabel}
      </AppText>
      <View style={isInline && styles.inlineFields}>
        <FieldRow>
          {FIELDS.map(({ key, label }) => (
            <FormField
              key={key}
              control={control}
              name={`goals.${scope}.${key}`}
              label={label}
              accessibilityLabel={`${scopeLabel} ${label.toLowerCase()} goal in grams`}
              placeholder="–"
              suffix="g"
              isNumeric
            />
          ))}
        </FieldRow>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, paddingVertical: SPACING.md },
  inlineRow: { flexDirection: 'row', paddingTop: SPACING.sm },
  // The margin centers the label on the inputs, below their captions.
  inlineLabel: { flex: 2, marginTop: 37 },
  inlineFields: { flex: 5 },
});
