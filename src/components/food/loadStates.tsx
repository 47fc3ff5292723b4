import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { goBack, ScreenHeader } from '@/components/ui/ScreenHeader';
import { useCatalogInfo } from '@/hooks/useCatalogInfo';

/** Explains a wait for the catalog's first copy. Any other load is too short to show. */
export function CatalogLoadingState(): ReactNode {
  if (!useCatalogInfo().isPending) return null;
  return (
    <EmptyState
      icon="server-outline"
      title="Unpacking the food database"
      message="This happens once after an install or update. No connection is needed."
      isLoading
    />
  );
}

export function CatalogErrorState({ onRetry }: { onRetry(): void }): ReactNode {
  return (
    <EmptyState
      icon="alert-circle-outline"
      title="The food database didn’t open"
      message="Your diary is safe, and Quick add and My foods still work. Check that your phone has free space, then try again."
    >
      <Button label="Retry" onPress={onRetry} />
    </EmptyState>
  );
}

/** Replaces a screen whose food, preset or entry no longer exists. */
export function MissingItemScreen({ noun }: { noun: 'food' | 'preset' | 'entry' }): ReactNode {
  return (
    <Screen header={<ScreenHeader title="" navigation="close" />}>
      <EmptyState
        icon="trash-outline"
        title={`This ${noun} is gone`}
        message="It was deleted, perhaps on another device."
      >
        <Button label="Go back" onPress={goBack} />
      </EmptyState>
    </Screen>
  );
}

/** Replaces a screen until its `query` has data. */
export function PendingQueryScreen({ query }: { query: UseQueryResult }): ReactNode {
  return (
    <Screen header={<ScreenHeader title="" navigation="close" />}>
      {query.isError ? (
        <CatalogErrorState onRetry={() => void query.refetch()} />
      ) : (
        <CatalogLoadingState />
      )}
    </Screen>
  );
}
