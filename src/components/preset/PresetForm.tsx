import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { FoodRow, summarizeAmount } from '@/components/food/FoodRow';
import { NutritionCard } from '@/components/food/NutritionCard';
import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { EditorActions } from '@/components/ui/EditorActions';
import { ErrorText } from '@/components/ui/ErrorText';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { goBack, ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { TextField } from '@/components/ui/TextField';
import { getTotals } from '@/domain/nutrition';
import { presetSchema } from '@/domain/presetForm';
import { useFormExit } from '@/hooks/useFormExit';
import { usePresetActions } from '@/hooks/usePresets';
import { useServices } from '@/hooks/useRuntime';
import { useSettings } from '@/hooks/useSettings';
import { updatePresetDraft, usePresetDraft } from '@/stores/presetDraft';
import { showSnackbar } from '@/stores/snackbar';

export function PresetForm(): ReactNode {
  const { id, name, items, isDirty } = usePresetDraft();
  const settings = useSettings();
  const { confirm } = useServices();
  const { savePreset, deletePreset } = usePresetActions();
  const submitAndLeave = useFormExit(isDirty);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const { data: preset, error } = presetSchema.safeParse({ name, items });
  const getError = (field: string): string | undefined =>
    hasSubmitted ? error?.issues.find((issue) => issue.path[0] === field)?.message : undefined;
  const itemsError = getError('items');

  function commitPreset(): boolean {
    setHasSubmitted(true);
    if (!preset || !savePreset(preset, id)) return false;
    showSnackbar({ text: `Saved ${preset.name}` });
    return true;
  }

  async function confirmDeletion(presetId: string): Promise<void> {
    const message = 'Entries you logged with it stay in your diary.';
    if (await confirm({ title: 'Delete this preset?', message, confirmLabel: 'Delete' })) {
      submitAndLeave(() => deletePreset(presetId), goBack);
    }
  }

  return (
    <Screen
      header={<ScreenHeader title={id ? 'Edit preset' : 'New preset'} navigation="close" />}
      footer={
        <EditorActions
          onSave={() => submitAndLeave(commitPreset, goBack)}
          onDelete={id ? () => void confirmDeletion(id) : undefined}
        />
      }
    >
      <TextField
        label="Name"
        placeholder="e.g. Usual breakfast"
        value={name}
        onChangeText={(text) => updatePresetDraft({ name: text })}
        error={getError('name')}
      />
      <NutritionCard totals={getTotals(items)} />
      <SectionLabel>Foods</SectionLabel>
      {items.length > 0 && (
        <RowCard>
          {items.map((item, index) => (
            <FoodRow
              key={index}
              summary={summarizeAmount(item, settings)}
              onPress={() => router.navigate({ pathname: '/preset/item', params: { index } })}
              trailing={
                <IconButton
                  icon="close"
                  variant="plain"
                  accessibilityLabel={`Remove ${item.foodSnapshot.name}`}
                  onPress={() =>
                    updatePresetDraft({ items: items.filter((other) => other !== item) })
                  }
                />
              }
            />
          ))}
        </RowCard>
      )}
      <Button
        variant="secondary"
        icon="add"
        label="Add food"
        onPress={() => router.navigate('/preset/search')}
      />
      {itemsError !== undefined && <ErrorText>{itemsError}</ErrorText>}
      {items.length > 0 && (
        <RowCard>
          <ListRow
            icon="flame-outline"
            title="Save as a cooked dish"
            subtitle="Log it by weight or by the portion"
            onPress={() => router.navigate('/preset/cook')}
          />
        </RowCard>
      )}
    </Screen>
  );
}
