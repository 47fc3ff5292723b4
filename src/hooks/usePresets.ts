import type { UseQueryResult } from '@tanstack/react-query';

import { deletePreset, listPresets, savePreset } from '@/db/repositories/presets';
import type { Preset } from '@/domain/diary';
import { refreshPresets } from '@/foods/loadFoods';

import { useWrite } from './useDatabase';
import { useFoodQuery } from './useFoodQuery';

/** Lists the presets with the current version of each item's food. */
export function usePresets(): UseQueryResult<Preset[]> {
  return useFoodQuery(['presets'], (sources) => refreshPresets(sources, listPresets(sources.db)));
}

/** Each action returns whether it was saved. */
interface PresetActions {
  /** Creates the preset when `id` is undefined. */
  savePreset(preset: Omit<Preset, 'id'>, id: string | undefined): boolean;
  deletePreset(id: string): boolean;
}

export function usePresetActions(): PresetActions {
  const write = useWrite();
  return {
    savePreset: (preset, id) => write((writer) => savePreset(writer, preset, id)).ok,
    deletePreset: (id) => write((writer) => deletePreset(writer, id)).ok,
  };
}
