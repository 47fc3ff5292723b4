import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { FoodAmount } from '@/domain/diary';
import { refreshAmounts, type FoodSources } from '@/foods/loadFoods';

import { useDatabaseVersion } from './useDatabase';
import { useRuntime } from './useRuntime';

export function useFoodSources(): FoodSources {
  const { store, catalog } = useRuntime();
  return { db: store.db, catalog };
}

/** Runs `load` for `key`, and again after each write. The last result stays until the next. */
export function useFoodQuery<Result>(
  key: unknown[],
  load: (sources: FoodSources) => Promise<Result>,
): UseQueryResult<Result> {
  const sources = useFoodSources();
  const version = useDatabaseVersion();
  return useQuery({
    queryKey: [...key, version],
    queryFn: () => load(sources),
    placeholderData: keepPreviousData,
  });
}

/** Returns `amounts` as they would be logged now, with the current version of each food. */
export function useRefreshedAmounts(amounts: FoodAmount[]): UseQueryResult<FoodAmount[]> {
  return useFoodQuery(['refreshedAmounts', amounts], (sources) => refreshAmounts(sources, amounts));
}
