import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ExportForm } from '@/components/export/ExportForm';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useLoggedRange } from '@/hooks/useExport';

export default function ExportRoute(): ReactNode {
  const loggedRange = useLoggedRange();
  const header = <ScreenHeader title="Export" navigation="back" />;
  if (loggedRange) return <ExportForm header={header} loggedRange={loggedRange} />;

  return (
    <Screen header={header}>
      <EmptyState
        icon="document-text-outline"
        title="Nothing to export yet"
        message="Once you have logged a food, you can send your diary as a spreadsheet or a PDF report."
      >
        <Button label="Log your first food" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
