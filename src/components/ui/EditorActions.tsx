import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/tokens';

import { Button } from './Button';

interface Props {
  onSave(): void;
  /** Omitted for something that has not been saved yet. */
  onDelete?(): void;
}

/** The footer of an editor: Delete beside Save. */
export function EditorActions({ onSave, onDelete }: Props): ReactNode {
  return (
    <View style={styles.actions}>
      {onDelete && <Button variant="danger" label="Delete" onPress={onDelete} />}
      <View style={styles.save}>
        <Button label="Save" onPress={onSave} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACING.sm },
  save: { flex: 1 },
});
