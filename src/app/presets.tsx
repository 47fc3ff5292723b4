import type { ReactNode } from 'react';

import { NoPresets } from '@/components/food/emptyStates';
import { summarizePreset } from '@/components/food/FoodRow';
import { LibraryScreen } from '@/components/food/LibraryScreen';
import { PendingQueryScreen } from '@/components/food/loadStates';
import { openPresetForm } from '@/components/preset/navigation';
import { usePresets } from '@/hooks/usePresets';
import { useSettings } from '@/hooks/useSettings';

export default function PresetsRoute(): ReactNode {
  const settings = useSettings();
  const query = usePresets();
  if (!query.data) return <PendingQueryScreen query={query} />;

  const items = query.data.map((preset) => ({
    id: preset.id,
    tile: 'preset' as const,
    summary: summarizePreset(preset, settings),
    onPress: () => openPresetForm(preset),
  }));
  return (
    <LibraryScreen
      title="Presets"
      items={items}
      emptyState={<NoPresets />}
      createLabel="New preset"
      onCreate={() => openPresetForm()}
    />
  );
}
