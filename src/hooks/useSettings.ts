import { getSettings } from '@/db/repositories/settings';
import type { Settings } from '@/domain/settings';

import { useDatabaseQuery } from './useDatabase';

/** Reads the synced settings. Call it once per screen and pass the values to list rows. */
export function useSettings(): Settings {
  return useDatabaseQuery(getSettings);
}
