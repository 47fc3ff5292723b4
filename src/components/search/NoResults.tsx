import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { NoCustomFoods, NoPresets } from '@/components/food/emptyStates';
import type { FoodTarget } from '@/components/food/navigation';
import { openPresetForm } from '@/components/preset/navigation';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { parseBarcode } from '@/domain/barcode';
import type { SearchRequest } from '@/foods/searchTypes';

interface Props {
  request: SearchRequest;
  target: FoodTarget;
  onSearchAll(): void;
}

/** Opens the Custom Food form with `query` as the name, or as the barcode when it is one. */
export function createCustomFoodFromQuery(query: string, target: FoodTarget): void {
  const prefill = parseBarcode(query).ok ? { barcode: query } : { name: query };
  router.navigate({ pathname: '/custom-food', params: { ...prefill, target } });
}

export function NoResults({ request: { query, filter }, target, onSearchAll }: Props): ReactNode {
  const createFoodButton = (
    <Button
      icon="add"
      label="Create a custom food"
      onPress={() => createCustomFoodFromQuery(query, target)}
    />
  );

  if (query === '' && filter === 'favorites') {
    return (
      <EmptyState
        icon="star-outline"
        title="No favorites yet"
        message="Open any food and tap the star to keep it here."
      >
        <Button variant="secondary" label="Search all foods" onPress={onSearchAll} />
      </EmptyState>
    );
  }
  if (query === '' && filter === 'custom') return <NoCustomFoods>{createFoodButton}</NoCustomFoods>;
  if (query === '' && filter === 'presets') {
    return (
      <NoPresets>
        {target === 'diary' && (
          <Button icon="add" label="Create a preset" onPress={() => openPresetForm()} />
        )}
      </NoPresets>
    );
  }
  return (
    <EmptyState
      icon="search-outline"
      title="No match"
      message="Try fewer words, or add it from its label."
    >
      {createFoodButton}
      {filter !== 'all' && <Button variant="text" label="Search all foods" onPress={onSearchAll} />}
    </EmptyState>
  );
}
