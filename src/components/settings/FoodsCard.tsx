import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { formatCount } from '@/domain/numbers';
import { useCatalogInfo } from '@/hooks/useCatalogInfo';
import { useLibraryCounts } from '@/hooks/useLibraryCounts';

function useCatalogSummary(): string {
  const { data: info, isError } = useCatalogInfo();
  if (info) return `Version ${info.dbVersion} · ${formatCount(info.foodCount, 'food')}`;
  return isError ? 'Didn’t open. Tap for details.' : 'Getting ready…';
}

export function FoodsCard(): ReactNode {
  const { customFoodCount, presetCount } = useLibraryCounts();
  const catalogSummary = useCatalogSummary();
  return (
    <RowCard>
      <ListRow
        icon="nutrition-outline"
        title="My foods"
        subtitle={formatCount(customFoodCount, 'food')}
        onPress={() => router.navigate('/my-foods')}
      />
      <ListRow
        icon="albums-outline"
        title="Presets"
        subtitle={formatCount(presetCount, 'preset')}
        onPress={() => router.navigate('/presets')}
      />
      <ListRow
        icon="server-outline"
        title="Food database"
        subtitle={catalogSummary}
        onPress={() => router.navigate('/food-database')}
      />
    </RowCard>
  );
}
