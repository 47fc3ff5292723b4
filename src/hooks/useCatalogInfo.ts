import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { CatalogInfo } from '@/catalog/types';

import { useRuntime } from './useRuntime';

/** Opens the catalog and describes it. It is pending while the first launch copies the file. */
export function useCatalogInfo(): UseQueryResult<CatalogInfo> {
  const { catalog } = useRuntime();
  return useQuery({
    queryKey: ['catalogInfo'],
    queryFn: catalog.getInfo,
  });
}
