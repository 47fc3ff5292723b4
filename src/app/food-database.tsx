import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { CatalogErrorState, CatalogLoadingState } from '@/components/food/loadStates';
import { CatalogDetails } from '@/components/settings/CatalogDetails';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useCatalogInfo } from '@/hooks/useCatalogInfo';

export default function FoodDatabaseRoute(): ReactNode {
  const { data: info, isPending, isError, refetch } = useCatalogInfo();
  return (
    <Screen header={<ScreenHeader title="Food database" navigation="back" />}>
      {info && <CatalogDetails info={info} />}
      {info && (
        <Button
          variant="text"
          icon="add"
          label="Add a missing food"
          onPress={() => router.navigate('/custom-food')}
        />
      )}
      {isPending && <CatalogLoadingState />}
      {isError && <CatalogErrorState onRetry={() => void refetch()} />}
    </Screen>
  );
}
