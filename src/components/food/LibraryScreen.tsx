import { useMemo, useState, type ReactNode } from 'react';
import { FlatList, Keyboard } from 'react-native';

import { SearchField } from '@/components/search/SearchField';
import { Button } from '@/components/ui/Button';
import { CardSegment } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { Screen, screenStyles } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { createLabelFilter } from '@/foods/personalIndex';

import { FoodRow, type FoodSummary } from './FoodRow';
import type { TileKind } from './FoodTile';

/** A shorter list needs no search field. */
const MIN_SEARCHABLE_COUNT = 8;

export interface LibraryItem {
  id: string;
  tile: TileKind;
  summary: FoodSummary;
  onPress(): void;
}

interface Props {
  title: string;
  items: LibraryItem[];
  emptyState: ReactNode;
  createLabel: string;
  onCreate(): void;
}

/** The list behind My foods and Presets in Settings. */
export function LibraryScreen({
  title,
  items,
  emptyState,
  createLabel,
  onCreate,
}: Props): ReactNode {
  const [query, setQuery] = useState('');
  const filterItems = useMemo(
    () =>
      createLabelFilter(
        () => items,
        ({ summary }) => `${summary.name} ${summary.detail}`,
      ),
    [items],
  );
  const matches = filterItems([query]);

  return (
    <Screen
      hasOwnList
      header={
        <>
          <ScreenHeader title={title} navigation="back" />
          {(items.length >= MIN_SEARCHABLE_COUNT || query !== '') && (
            <SearchField
              accessibilityLabel={`Search ${title}`}
              placeholder={`Search ${title}`}
              value={query}
              onChangeText={setQuery}
            />
          )}
        </>
      }
      footer={<Button icon="add" label={createLabel} onPress={onCreate} />}
    >
      <FlatList
        data={matches}
        contentContainerStyle={screenStyles.listContent}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === matches.length - 1}>
            <FoodRow
              tile={item.tile}
              summary={item.summary}
              onPress={item.onPress}
              trailing={<Icon name="chevron-forward" size={18} color="textSecondary" />}
            />
          </CardSegment>
        )}
        ListEmptyComponent={
          items.length === 0 ? (
            <>{emptyState}</>
          ) : (
            <EmptyState icon="search-outline" title="No match" message="Try fewer words." />
          )
        }
      />
    </Screen>
  );
}
