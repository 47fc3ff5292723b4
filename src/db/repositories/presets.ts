import { sql } from 'drizzle-orm';

import { toFoodAmount, type Preset } from '@/domain/diary';

import { presets } from '../schema';
import type { Database, Writer } from '../userStore';
import { saveRecord, setRecordDeleted, whereLive } from './records';

export function listPresets(db: Database): Preset[] {
  return db
    .select()
    .from(presets)
    .where(whereLive(presets))
    .orderBy(sql`${presets.name} collate nocase`)
    .all();
}

/** Updates the preset with `id`, or creates one without it. Returns the preset's id. */
export function savePreset(
  writer: Writer,
  preset: Omit<Preset, 'id'>,
  id = writer.createId(),
): string {
  saveRecord(writer, presets, { id, name: preset.name, items: preset.items.map(toFoodAmount) });
  return id;
}

export function deletePreset(writer: Writer, id: string): void {
  setRecordDeleted(writer, presets, id, true);
}
