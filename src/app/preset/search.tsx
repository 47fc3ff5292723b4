import type { ReactNode } from 'react';

import { FoodSearchScreen } from '@/components/search/FoodSearchScreen';
import { RunningTotal } from '@/components/search/RunningTotal';
import { goBack, ScreenHeader } from '@/components/ui/ScreenHeader';
import type { FoodAmount } from '@/domain/diary';
import { useSearchSlot } from '@/hooks/useSearchSlot';
import { playConfirmationHaptic } from '@/services/haptics';
import { appendPresetItems, usePresetDraft } from '@/stores/presetDraft';

function addAmounts(amounts: FoodAmount[]): boolean {
  appendPresetItems(amounts);
  playConfirmationHaptic();
  return true;
}

export default function PresetSearchRoute(): ReactNode {
  const { meal } = useSearchSlot();
  const items = usePresetDraft((draft) => draft.items);
  return (
    <FoodSearchScreen
      target="preset"
      meal={meal}
      onAdd={addAmounts}
      header={<ScreenHeader title="Add to preset" navigation="back" />}
      footer={
        items.length > 0 && (
          <RunningTotal name="Preset" amounts={items} goalGrams={0} onDone={goBack} />
        )
      }
    />
  );
}
