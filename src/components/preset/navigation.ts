import { router } from 'expo-router';

import type { Preset } from '@/domain/diary';
import { startPresetDraft } from '@/stores/presetDraft';

/** Opens the Preset form. Without an `id` in `preset`, saving creates a new one. */
export function openPresetForm(preset: Partial<Preset> = {}): void {
  const { id, name = '', items = [] } = preset;
  startPresetDraft({ id, name, items });
  router.navigate('/preset/edit');
}
