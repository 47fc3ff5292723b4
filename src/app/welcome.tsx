import { Redirect, router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { PlanDisclaimer, PlanList } from '@/components/goals/PlanList';
import { WelcomeHero } from '@/components/goals/WelcomeHero';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { COMMON_PLANS, JUST_COUNT_PLAN, PLANS } from '@/domain/plans';
import { useSaveGoalSettings } from '@/hooks/useGoalSettings';
import { useDeviceSettings } from '@/stores/deviceSettings';

export default function WelcomeRoute(): ReactNode {
  const hasCompletedOnboarding = useDeviceSettings((settings) => settings.hasCompletedOnboarding);
  const saveGoalSettings = useSaveGoalSettings();
  const [plan, setPlan] = useState(JUST_COUNT_PLAN);
  const [isExpanded, setIsExpanded] = useState(false);
  if (hasCompletedOnboarding) return <Redirect href="/" />;

  function startDiary(): void {
    // "Just count" writes nothing, so that it cannot clear goals that a backup has restored.
    if (plan === JUST_COUNT_PLAN || saveGoalSettings(plan)) {
      useDeviceSettings.setState({ hasCompletedOnboarding: true });
    }
  }

  return (
    <Screen
      footer={
        <>
          <Button label="Start my diary" onPress={startDiary} />
          <Button
            label="Restore from backup"
            variant="text"
            onPress={() => router.navigate('/sync/restore')}
          />
        </>
      }
    >
      <WelcomeHero />
      <PlanList plans={isExpanded ? PLANS : COMMON_PLANS} selectedPlan={plan} onSelect={setPlan} />
      {!isExpanded && (
        <Button
          label="More plans"
          variant="text"
          icon="chevron-down"
          onPress={() => setIsExpanded(true)}
        />
      )}
      <PlanDisclaimer />
    </Screen>
  );
}
