import type { ReactNode } from 'react';

import { RadioCards } from '@/components/ui/RadioCards';
import { Notice } from '@/components/ui/Notice';
import type { Plan } from '@/domain/plans';

interface Props {
  plans: Plan[];
  selectedPlan: Plan | undefined;
  onSelect(plan: Plan): void;
}

export function PlanList({ plans, selectedPlan, onSelect }: Props): ReactNode {
  const options = plans.map((plan) => ({ value: plan, title: plan.name, subtitle: plan.summary }));
  return <RadioCards label="Plan" options={options} value={selectedPlan} onChange={onSelect} />;
}

export function PlanDisclaimer(): ReactNode {
  return (
    <Notice>
      Plans are starting points, and Crumbtrail isn’t affiliated with their authors. If you use
      insulin or are pregnant, set your goals with your care team.
    </Notice>
  );
}
