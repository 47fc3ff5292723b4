import { useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, SectionList, StyleSheet, View } from 'react-native';

import { CatalogErrorState, CatalogLoadingState } from '@/components/food/loadStates';
import type { FoodTarget } from '@/components/food/navigation';
import { openPresetForm } from '@/components/preset/navigation';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { screenStyles } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import type { FoodAmount } from '@/domain/diary';
import type { SearchRequest, SearchResult, SearchSection } from '@/foods/searchTypes';
import { useFavoriteIds } from '@/hooks/useFavorites';
import { useFoodSearch } from '@/hooks/useFoodSearch';
import { useSettings } from '@/hooks/useSettings';
import { SPACING } from '@/theme/tokens';

import { createCustomFoodFromQuery, NoResults } from './NoResults';
import { ResultRow } from './ResultRow';

interface Props {
  request: SearchRequest;
  target: FoodTarget;
  onOpen(result: SearchResult): void;
  onAdd(amounts: FoodAmount[]): boolean;
  onSearchAll(): void;
}

export function ResultList({ request, target, onOpen, onAdd, onSearchAll }: Props): ReactNode {
  const settings = useSettings();
  const favoriteIds = useFavoriteIds();
  const { sections, correctedQuery, isOutdated, hasFailed, loadMore, retry } =
    useFoodSearch(request);
  const list = useRef<SectionList<SearchResult, SearchSection>>(null);
  const { query, filter, restaurant } = request;
  const hasResults = !hasFailed && !!sections?.length;

  useEffect(() => {
    list.current?.getScrollResponder()?.scrollTo({ y: 0, animated: false });
  }, [query, filter, restaurant]);

  function renderEmptyState(): ReactNode {
    if (hasFailed) return <CatalogErrorState onRetry={retry} />;
    if (!sections) return <CatalogLoadingState />;
    return !isOutdated && <NoResults request={request} target={target} onSearchAll={onSearchAll} />;
  }

  return (
    <SectionList
      ref={list}
      testID="search-results"
      sections={hasResults ? sections : []}
      style={styles.list}
      contentContainerStyle={screenStyles.listContent}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      stickySectionHeadersEnabled={false}
      initialNumToRender={12}
      windowSize={5}
      onEndReached={loadMore}
      renderSectionHeader={({ section }) => <SectionLabel isInList>{section.title}</SectionLabel>}
      renderItem={({ item, index, section }) => (
        <ResultRow
          result={item}
          isFirst={index === 0}
          isLast={index === section.data.length - 1}
          isFavorite={favoriteIds.includes(item.key)}
          isVendorImplied={restaurant !== undefined}
          settings={settings}
          onOpen={onOpen}
          onAdd={onAdd}
        />
      )}
      ListHeaderComponent={
        hasResults && correctedQuery !== null ? (
          <AppText variant="caption" color="textSecondary" style={styles.correction}>
            Showing results for “{correctedQuery}”
          </AppText>
        ) : null
      }
      ListEmptyComponent={<View>{renderEmptyState()}</View>}
      ListFooterComponent={
        hasResults ? (
          <View style={styles.footer}>
            {filter === 'presets' && target === 'diary' ? (
              <Button
                variant="text"
                icon="add"
                label="Create a preset"
                onPress={() => openPresetForm()}
              />
            ) : (
              <Button
                variant="text"
                icon="add"
                label="Create a custom food"
                onPress={() => createCustomFoodFromQuery(query, target)}
              />
            )}
          </View>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { marginTop: -SPACING.sm },
  correction: { marginTop: SPACING.md, marginLeft: SPACING.xs },
  footer: { marginTop: SPACING.md },
});
