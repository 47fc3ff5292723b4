import type { ReactNode } from 'react';

import { CatalogDetails } from '@/components/settings/CatalogDetails';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useCatalogInfo } from '@/hooks/useCatalogInfo';

export default function FoodDatabaseRoute(): ReactNode {
  const { data: info, isPending, isError, refetch } = useCatalogInfo();
  return (
    <Screen header={<ScreenHeader title="Food database" navigation="back" />}>
      {info && <CatalogDetails info={info} />}
      {isPending && (
        <EmptyState
          icon="server-outline"
          title="Getting the foods ready"
          message="This takes a moment after an install or update, and needs no connection."
          isLoading
        />
      )}
      {isError && (
        <EmptyState
          icon="alert-circle-outline"
          title="The food database didn’t open"
          message="Your diary is safe. Check that your phone has free space, then try again."
        >
          <Button label="Try again" onPress={() => void refetch()} />
        </EmptyState>
      )}
    </Screen>
  );
}
