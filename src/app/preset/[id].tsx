import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MissingItemScreen, PendingQueryScreen } from '@/components/food/loadStates';
import { openPresetForm } from '@/components/preset/navigation';
import { LogAmountsForm } from '@/components/serving/LogAmountsForm';
import { IconButton } from '@/components/ui/IconButton';
import { usePresets } from '@/hooks/usePresets';
import { useSearchSlot } from '@/hooks/useSearchSlot';

export default function PresetPreviewRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const slot = useSearchSlot();
  const query = usePresets();
  if (!query.data) return <PendingQueryScreen query={query} />;
  const preset = query.data.find((candidate) => candidate.id === id);
  if (!preset) return <MissingItemScreen noun="preset" />;

  return (
    <LogAmountsForm
      title={preset.name}
      amounts={preset.items}
      initialSlot={slot}
      headerAction={
        <IconButton
          icon="create-outline"
          accessibilityLabel="Edit preset"
          onPress={() => openPresetForm(preset)}
        />
      }
    />
  );
}
