import type { ReactNode } from 'react';

import { RadioCard, RadioGroup } from '@/components/settings/RadioCard';
import { Notice } from '@/components/ui/Notice';
import type { Plan } from '@/domain/plans';

interface Props {
  plans: Plan[];
  selectedPlan: Plan | undefined;
  onSelect(plan: Plan): void;
}

export function PlanList({ plans, selectedPlan, onSelect }: Props): ReactNode {
  return (
    <RadioGroup label="Plan">
      {plans.map((plan) => (
        <RadioCard
          key={plan.name}
          title={plan.name}
          subtitle={plan.summary}
          isSelected={plan === selectedPlan}
          onSelect={() => onSelect(plan)}
        />
      ))}
    </RadioGroup>
  );
}

export function PlanDisclaimer(): ReactNode {
  return (
    <Notice>
      Plans are starting points, and Crumbtrail isn’t affiliated with their authors. If you use
      insulin or are pregnant, set your goals with your care team.
    </Notice>
  );
}
