import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { MissingItemScreen } from '@/components/food/loadStates';
import { EntryEditor } from '@/components/serving/EntryEditor';
import { QuickAddForm } from '@/components/serving/QuickAddForm';
import { useEntry } from '@/hooks/useEntries';

export default function EntryEditorRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  // The form keeps the entry as it opened, so that neither a sync nor Delete replaces it on screen.
  const [entry] = useState(useEntry(id));
  if (!entry) return <MissingItemScreen noun="entry" />;
  return entry.foodId === null ? (
    <QuickAddForm entry={entry} />
  ) : (
    <EntryEditor entry={entry} foodId={entry.foodId} />
  );
}
