import { getLibraryCounts, type LibraryCounts } from '@/db/repositories/libraryCounts';

import { useDatabaseQuery } from './useDatabase';

/** Returns the numbers of the user's own foods and presets. */
export function useLibraryCounts(): LibraryCounts {
  return useDatabaseQuery(getLibraryCounts);
}
