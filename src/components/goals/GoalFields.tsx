import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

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

interface Props {
  control: Control<GoalFormValues, unknown, GoalSettings>;
  scope: GoalScope;
}

/** The carb goal and the net-carb goal of one meal, or of the day. */
export function GoalFields({ control, scope }: Props): ReactNode {
  const scopeLabel = scope === 'day' ? 'Whole day' : MEAL_LABELS[scope];
  return (
    <View style={styles.row}>
      <AppText weight="semibold" style={styles.label}>
        {scopeLabel}
      </AppText>
      <View style={styles.fields}>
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
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  label: { flexGrow: 1, minWidth: 84 },
  fields: { flexGrow: 3, flexBasis: 216 },
});
