import { z } from 'zod';

import { createOptionalNumberField } from './numberField';
import { formatDecimal, roundHalfUp } from './numbers';
import type { CarbCounts } from './nutrition';
import type { GoalSettings } from './plans';

const MAX_MEAL_GOAL_GRAMS = 500;
const MAX_DAY_GOAL_GRAMS = 1000;
/** A goal is stored as precisely as it is displayed, so that saving it again changes nothing. */
const GOAL_DECIMALS = 2;

type GoalTexts = Record<keyof CarbCounts, string>;

function createGoalFields(maxGrams: number): z.ZodType<CarbCounts, GoalTexts> {
  const field = createOptionalNumberField({ min: 0, max: maxGrams }).transform((grams) =>
    roundHalfUp(grams ?? 0, GOAL_DECIMALS),
  );
  return z.object({ carbs: field, netCarbs: field });
}

const mealGoalFields = createGoalFields(MAX_MEAL_GOAL_GRAMS);

/** Parses the form into `GoalSettings`. A blank field means no goal. */
export const goalFormSchema = z.object({
  headline: z.enum(['carbs', 'net']),
  goals: z.object({
    breakfast: mealGoalFields,
    lunch: mealGoalFields,
    dinner: mealGoalFields,
    snacks: mealGoalFields,
    day: createGoalFields(MAX_DAY_GOAL_GRAMS),
  }),
});

export type GoalFormValues = z.input<typeof goalFormSchema>;

function toGoalTexts({ carbs, netCarbs }: CarbCounts): GoalTexts {
  const formatGoal = (grams: number): string =>
    grams === 0 ? '' : formatDecimal(grams, GOAL_DECIMALS);
  return { carbs: formatGoal(carbs), netCarbs: formatGoal(netCarbs) };
}

export function toGoalFormValues({ headline, goals }: GoalSettings): GoalFormValues {
  return {
    headline,
    goals: {
      breakfast: toGoalTexts(goals.breakfast),
      lunch: toGoalTexts(goals.lunch),
      dinner: toGoalTexts(goals.dinner),
      snacks: toGoalTexts(goals.snacks),
      day: toGoalTexts(goals.day),
    },
  };
}
