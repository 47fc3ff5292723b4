import { router, useScrollToTop } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import { FlatList } from 'react-native';

import { MonthSection } from '@/components/journal/MonthSection';
import { TrendsSection } from '@/components/journal/TrendsSection';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen, screenStyles } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useJournalMonths, useJournalSource, type LocalMonth } from '@/hooks/useJournal';

export default function JournalRoute(): ReactNode {
  const source = useJournalSource();
  const { months, loadNextPage } = useJournalMonths(source);
  const list = useRef<FlatList<LocalMonth>>(null);
  useScrollToTop(list);

  const exportButton = (
    <Button
      label="Export"
      variant="pill"
      icon="share-outline"
      onPress={() => router.navigate('/export')}
    />
  );
  return (
    <Screen hasOwnList header={<ScreenHeader title="Journal" trailing={exportButton} />}>
      <FlatList
        ref={list}
        testID="journal-list"
        data={months}
        keyExtractor={(month) => month}
        renderItem={({ item }) => <MonthSection source={source} month={item} />}
        // An item is a whole month, so few are rendered at a time.
        initialNumToRender={1}
        maxToRenderPerBatch={1}
        windowSize={7}
        onEndReached={loadNextPage}
        onEndReachedThreshold={2}
        contentContainerStyle={screenStyles.listContent}
        ListHeaderComponent={months.length > 0 ? <TrendsSection source={source} /> : null}
        ListEmptyComponent={
          <EmptyState
            icon="book-outline"
            title="Your journal writes itself"
            message="Every day you log shows up here with its carbs, along with your trends."
          >
            <Button label="Log your first food" onPress={() => router.navigate('/')} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
