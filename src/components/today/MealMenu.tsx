import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { openPresetForm } from '@/components/preset/navigation';
import { RowCard } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import type { Entry, MealSlot } from '@/domain/diary';
import { MEAL_LABELS } from '@/domain/meals';

interface Props {
  slot: MealSlot;
  entries: Entry[];
}

export function MealMenu({ slot, entries }: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const mealLabel = MEAL_LABELS[slot.meal];

  function copyMeal(): void {
    setIsOpen(false);
    router.navigate({ pathname: '/copy-meal', params: { ...slot } });
  }

  function saveAsPreset(): void {
    setIsOpen(false);
    openPresetForm({ items: entries });
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        variant="plain"
        accessibilityLabel={`${mealLabel} options`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={mealLabel} onClose={() => setIsOpen(false)}>
          <RowCard>
            <ListRow
              icon="copy-outline"
              title="Copy meal"
              subtitle="To another day or meal"
              onPress={copyMeal}
            />
            <ListRow
              icon="albums-outline"
              title="Save as preset"
              subtitle="Log it again in one step"
              onPress={saveAsPreset}
            />
          </RowCard>
        </Sheet>
      )}
    </>
  );
}
