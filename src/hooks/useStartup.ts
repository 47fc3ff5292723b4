import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { openRuntime, type Runtime } from '@/services/runtime';
import type { Services } from '@/services/types';
import { useDeviceSettings } from '@/stores/deviceSettings';
import { setClock } from '@/stores/diaryView';
import { loadFonts } from '@/theme/fonts';

async function startApp(services: Services): Promise<Runtime> {
  await Promise.all([loadFonts(), useDeviceSettings.persist.rehydrate()]);
  setClock(services.getNow());
  return openRuntime(services);
}

/** Loads the fonts and device settings, and opens the user database. `refetch` tries again. */
export function useStartup(services: Services): UseQueryResult<Runtime> {
  return useQuery({ queryKey: ['startup'], queryFn: () => startApp(services) });
}
