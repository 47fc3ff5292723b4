import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';

import { settings } from '../schema';
import type { Database, Writer } from '../userStore';
import { saveRecord, whereLive } from './records';

export function getSettings(db: Database): Settings {
  const rows = db.select().from(settings).where(whereLive(settings)).all();
  return { ...DEFAULT_SETTINGS, ...Object.fromEntries(rows.map((row) => [row.id, row.value])) };
}

/** Writes nothing when `value` is already in effect, so that a default never becomes a record. */
export function saveSetting<Key extends keyof Settings>(
  writer: Writer,
  key: Key,
  value: Settings[Key],
): void {
  if (getSettings(writer.db)[key] !== value) saveRecord(writer, settings, { id: key, value });
}
