import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MissingItemScreen } from '@/components/food/loadStates';
import { PresetItemForm } from '@/components/preset/PresetItemForm';
import type { FoodAmount, Portion } from '@/domain/diary';
import { useSnapshotFood } from '@/hooks/useFood';
import { updatePresetDraft, usePresetDraft } from '@/stores/presetDraft';

function ItemForm({ item, items }: { item: FoodAmount; items: FoodAmount[] }): ReactNode {
  const food = useSnapshotFood(item.foodId ?? '', item.foodSnapshot);

  function updateItem(portion: Portion): void {
    updatePresetDraft({
      items: items.map((other) => (other === item ? { ...item, ...portion } : other)),
    });
  }

  return <PresetItemForm food={food} portion={item} submitLabel="Update" onSubmit={updateItem} />;
}

export default function PresetItemRoute(): ReactNode {
  const { index } = useLocalSearchParams<{ index: string }>();
  const items = usePresetDraft((draft) => draft.items);
  const item = items[Number(index)];
  return item ? <ItemForm item={item} items={items} /> : <MissingItemScreen noun="food" />;
}
