import { EMPTY_GOAL_SET, getGoalGrams, GOAL_SCOPES, type GoalSet } from './goals';
import { MEALS } from './meals';
import { formatDecimal } from './numbers';
import type { CarbCounts, Headline } from './nutrition';

/** Everything that a plan fills in. */
export interface GoalSettings {
  headline: Headline;
  goals: GoalSet;
}

export interface Plan extends GoalSettings {
  name: string;
  summary: string;
}

function createCarbGoal(carbs: number): CarbCounts {
  return { carbs, netCarbs: 0 };
}

function createDailyNetPlan(name: string, netCarbs: number): Plan {
  return {
    name,
    summary: `Net carbs · ${netCarbs} g a day`,
    headline: 'net',
    goals: { ...EMPTY_GOAL_SET, day: { carbs: 0, netCarbs } },
  };
}

export const JUST_COUNT_PLAN: Plan = {
  name: 'Just count',
  summary: 'No goals for now',
  headline: 'carbs',
  goals: EMPTY_GOAL_SET,
};

/** The plans that the first launch shows before "More plans". */
export const COMMON_PLANS: Plan[] = [
  JUST_COUNT_PLAN,
  {
    name: 'Diabetes carb counting',
    summary: 'Total carbs · 45 g a meal, 15 g for snacks',
    headline: 'carbs',
    goals: {
      ...EMPTY_GOAL_SET,
      breakfast: createCarbGoal(45),
      lunch: createCarbGoal(45),
      dinner: createCarbGoal(45),
      snacks: createCarbGoal(15),
    },
  },
  createDailyNetPlan('Keto', 20),
  createDailyNetPlan('Low carb', 50),
];

export const PLANS: Plan[] = [
  ...COMMON_PLANS,
  createDailyNetPlan('Liberal low carb', 100),
  createDailyNetPlan('Atkins 20', 20),
  createDailyNetPlan('Atkins 40', 40),
  createDailyNetPlan('Atkins 100', 100),
  createDailyNetPlan('South Beach, phase 1', 40),
  {
    name: 'Bernstein 6-12-12',
    summary: 'Total carbs · 6, 12 and 12 g by meal',
    headline: 'carbs',
    goals: {
      ...EMPTY_GOAL_SET,
      breakfast: createCarbGoal(6),
      lunch: createCarbGoal(12),
      dinner: createCarbGoal(12),
    },
  },
];

/** Lists the plans with exactly these values. No plan is stored, and some share their values. */
export function listMatchingPlans({ headline, goals }: GoalSettings): Plan[] {
  return PLANS.filter(
    (plan) =>
      plan.headline === headline &&
      GOAL_SCOPES.every(
        (scope) =>
          plan.goals[scope].carbs === goals[scope].carbs &&
          plan.goals[scope].netCarbs === goals[scope].netCarbs,
      ),
  );
}

/** Formats the headline's goals: "45 / 45 / 45 / 15 g · 150 g a day" or "20 g net a day". */
export function formatGoalSummary({ headline, goals }: GoalSettings): string {
  const unit = headline === 'net' ? 'g net' : 'g';
  const mealGoals = MEALS.map((meal) => getGoalGrams(goals, meal, headline));
  const dayGoal = getGoalGrams(goals, 'day', headline);
  const parts: string[] = [];
  if (mealGoals.some((grams) => grams > 0)) {
    const mealTexts = mealGoals.map((grams) => (grams > 0 ? formatDecimal(grams) : '–'));
    parts.push(`${mealTexts.join(' / ')} ${unit}`);
  }
  if (dayGoal > 0) parts.push(`${formatDecimal(dayGoal)} ${unit} a day`);
  return parts.join(' · ') || `No ${headline === 'net' ? 'net-carb' : 'carb'} goals set`;
}
