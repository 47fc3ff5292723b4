import type { GoalStatus } from '@/domain/goals';

import type { ColorName } from './tokens';

interface GoalColors {
  bar: ColorName;
  text: ColorName;
  /** For bars and text on the hero card. */
  hero: ColorName;
}

export const GOAL_COLORS: Record<GoalStatus, GoalColors> = {
  none: { bar: 'action', text: 'text', hero: 'heroWithin' },
  within: { bar: 'action', text: 'text', hero: 'heroWithin' },
  warning: { bar: 'warningBar', text: 'warningText', hero: 'heroWarning' },
  over: { bar: 'danger', text: 'danger', hero: 'heroOver' },
};
