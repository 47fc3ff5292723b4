import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { BackHandler, Platform, type TextInput } from 'react-native';

import type { FoodTarget } from '@/components/food/navigation';
import { Button } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Chips';
import type { ChoiceOption } from '@/components/ui/choice';
import { Screen } from '@/components/ui/Screen';
import type { FoodAmount } from '@/domain/diary';
import type { Meal } from '@/domain/meals';
import { MAX_QUERY_LENGTH } from '@/domain/searchText';
import type { SearchFilter, SearchResult } from '@/foods/searchTypes';
import { useSelectAll } from '@/hooks/useSelectAll';

import { ResultList } from './ResultList';
import { SearchField } from './SearchField';

const FILTER_OPTIONS: ChoiceOption<SearchFilter>[] = [
  { value: 'all', label: 'All' },
  { value: 'favorites', label: 'Favorites' },
  { value: 'restaurants', label: 'Restaurants' },
  { value: 'brands', label: 'Brands' },
  { value: 'drinks', label: 'Drinks' },
  { value: 'custom', label: 'My foods' },
  { value: 'presets', label: 'Presets' },
];

interface Props {
  header: ReactNode;
  footer: ReactNode;
  target: FoodTarget;
  meal: Meal;
  /** Handles a result's "+" and returns whether it succeeded. It must be a stable function. */
  onAdd(amounts: FoodAmount[]): boolean;
}

/** The search field, chips and results, for logging a food or for adding it to a preset. */
export function FoodSearchScreen({ header, footer, target, meal, onAdd }: Props): ReactNode {
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<SearchFilter>('all');
  const [restaurant, setRestaurant] = useState<string>();
  const { inputProps, selectAll, releaseSelection } = useSelectAll(query, setQuery);
  const input = useRef<TextInput>(null);
  const hasAutoFocused = useRef(false);

  // `autoFocus` fails on a tab that mounts before it is shown.
  useFocusEffect(
    useCallback(() => {
      if (!hasAutoFocused.current) input.current?.focus();
      hasAutoFocused.current = true;
    }, []),
  );

  const selectFilter = useCallback((nextFilter: SearchFilter) => {
    setFilter(nextFilter);
    setRestaurant(undefined);
  }, []);

  const selectRestaurant = useCallback((name: string | undefined) => {
    setFilter('restaurants');
    setRestaurant(name);
    setQuery('');
  }, []);

  useFocusEffect(
    useCallback(() => {
      if (restaurant === undefined || Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        selectRestaurant(undefined);
        return true;
      });
      return () => subscription.remove();
    }, [restaurant, selectRestaurant]),
  );

  const addAmounts = useCallback(
    (amounts: FoodAmount[]) => {
      selectAll();
      return onAdd(amounts);
    },
    [onAdd, selectAll],
  );

  const openResult = useCallback(
    (result: SearchResult) => {
      if (result.kind === 'restaurant') return selectRestaurant(result.restaurant.name);
      if (result.kind === 'preset' && target === 'preset') return onAdd(result.preset.items);
      input.current?.blur();
      const pathname = result.kind === 'food' ? '/food/[id]' : '/preset/[id]';
      router.navigate({ pathname, params: { id: result.key, target } });
    },
    [target, onAdd, selectRestaurant],
  );

  function openScanner(): void {
    input.current?.blur();
    router.navigate({ pathname: '/scan', params: { target } });
  }

  return (
    <Screen
      hasOwnList
      hasUndoInFooter={!!footer}
      footer={footer}
      header={
        <>
          {header}
          <SearchField
            {...inputProps}
            ref={input}
            onBlur={releaseSelection}
            maxLength={MAX_QUERY_LENGTH}
            placeholder={restaurant ? `Search ${restaurant}` : 'Food, brand or restaurant'}
            onScanPress={openScanner}
          />
          <Chips label="Filter" options={FILTER_OPTIONS} value={filter} onChange={selectFilter} />
          {restaurant !== undefined && (
            <Button
              variant="pill"
              icon="chevron-back"
              label={restaurant}
              accessibilityLabel={`${restaurant}. Back to all restaurants`}
              onPress={() => selectRestaurant(undefined)}
            />
          )}
        </>
      }
    >
      <ResultList
        request={{ query: query.trim(), filter, restaurant, meal }}
        target={target}
        onOpen={openResult}
        onAdd={addAmounts}
        onSearchAll={() => selectFilter('all')}
      />
    </Screen>
  );
}
