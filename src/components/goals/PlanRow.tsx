import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { listMatchingPlans, PLANS, type GoalSettings, type Plan } from '@/domain/plans';

import { PlanDisclaimer, PlanList } from './PlanList';

interface Props {
  /** The values of the form; undefined while one of them is invalid. */
  settings: GoalSettings | undefined;
  onSelect(plan: Plan): void;
}

/** Names the plan that the form's values match, and opens the list of plans. */
export function PlanRow({ settings, onSelect }: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const [lastPlan, setLastPlan] = useState<Plan>();
  const matchingPlans = settings ? listMatchingPlans(settings) : [];
  const plans = lastPlan && matchingPlans.includes(lastPlan) ? [lastPlan] : matchingPlans;

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectPlan(plan: Plan): void {
    setIsOpen(false);
    setLastPlan(plan);
    onSelect(plan);
  }

  return (
    <>
      <ListRow
        icon="flag-outline"
        title="Plan"
        subtitle={plans.map((plan) => plan.name).join(' or ') || 'Custom'}
        onPress={openSheet}
      />
      {isOpen && (
        <Sheet title="Start from a plan" onClose={() => setIsOpen(false)}>
          <PlanDisclaimer />
          <PlanList
            plans={PLANS}
            selectedPlan={plans.length === 1 ? plans[0] : undefined}
            onSelect={selectPlan}
          />
        </Sheet>
      )}
    </>
  );
}
