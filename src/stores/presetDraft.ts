import { create } from 'zustand';

import { toFoodAmount, type FoodAmount } from '@/domain/diary';

/** The unsaved Preset form, which outlives the Search and Serving Picker screens above it. */
interface PresetDraft {
  /** Undefined for a new preset. */
  id: string | undefined;
  name: string;
  items: FoodAmount[];
  isDirty: boolean;
}

export const usePresetDraft = create<PresetDraft>()(() => ({
  id: undefined,
  name: '',
  items: [],
  isDirty: false,
}));

export function startPresetDraft({ id, name, items }: Omit<PresetDraft, 'isDirty'>): void {
  usePresetDraft.setState({ id, name, items: items.map(toFoodAmount), isDirty: false });
}

export function updatePresetDraft(changes: Partial<Pick<PresetDraft, 'name' | 'items'>>): void {
  usePresetDraft.setState({ ...changes, isDirty: true });
}

/** Appends copies, since the form tells items apart by identity and a food can be added twice. */
export function appendPresetItems(items: FoodAmount[]): void {
  updatePresetDraft({ items: [...usePresetDraft.getState().items, ...items.map(toFoodAmount)] });
}
