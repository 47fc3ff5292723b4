import type { ReactNode } from 'react';

import { MissingItemScreen } from '@/components/food/loadStates';
import { CookedDishForm } from '@/components/preset/CookedDishForm';
import { usePresetDraft } from '@/stores/presetDraft';

export default function CookedDishRoute(): ReactNode {
  const hasItems = usePresetDraft((draft) => draft.items.length > 0);
  return hasItems ? <CookedDishForm /> : <MissingItemScreen noun="preset" />;
}
