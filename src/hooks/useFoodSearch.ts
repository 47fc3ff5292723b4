import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';

import { createPersonalIndex, type PersonalIndex } from '@/foods/personalIndex';
import { searchAllSources } from '@/foods/searchAllSources';
import { mergeSections } from '@/foods/searchResults';
import type { SearchRequest, SearchSection } from '@/foods/searchTypes';

import { useFoodSources } from './useFoodQuery';
import { useRuntime } from './useRuntime';

export interface FoodSearch {
  /** Undefined until the first results arrive. Later requests keep the last results meanwhile. */
  sections: SearchSection[] | undefined;
  correctedQuery: string | null;
  /** True while `sections` still belong to the previous request. */
  isOutdated: boolean;
  hasFailed: boolean;
  loadMore(): void;
  retry(): void;
}

interface DiaryState {
  version: number;
  personalIndex: PersonalIndex;
}

/** Follows the diary only when the screen gains focus, so that a one-tap add moves no row. */
function useDiaryStateAtFocus(): DiaryState {
  const { store } = useRuntime();
  const readState = useCallback(
    () => ({ version: store.getVersion(), personalIndex: createPersonalIndex(store.db) }),
    [store],
  );
  const [state, setState] = useState(readState);
  useFocusEffect(
    useCallback(() => {
      setState((current) => (current.version === store.getVersion() ? current : readState()));
    }, [store, readState]),
  );
  return state;
}

export function useFoodSearch(request: SearchRequest): FoodSearch {
  const sources = useFoodSources();
  const { version, personalIndex } = useDiaryStateAtFocus();
  const { data, isError, isPlaceholderData, hasNextPage, isFetching, fetchNextPage, refetch } =
    useInfiniteQuery({
      queryKey: ['foodSearch', request, version],
      queryFn: ({ pageParam }) =>
        searchAllSources({ ...sources, personalIndex }, request, pageParam),
      initialPageParam: 0,
      getNextPageParam: (lastPage, pages) => (lastPage.hasMore ? pages.length : undefined),
      placeholderData: keepPreviousData,
    });

  return {
    sections: useMemo(() => data && mergeSections(data.pages), [data]),
    correctedQuery: data?.pages[0]?.correctedQuery ?? null,
    isOutdated: isPlaceholderData,
    hasFailed: isError,
    loadMore: () => void (hasNextPage && !isFetching && fetchNextPage()),
    retry: () => void refetch(),
  };
}
