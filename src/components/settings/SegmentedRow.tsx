import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ChoiceProps } from '@/components/ui/choice';
import { ListRow } from '@/components/ui/ListRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';

/** A row of a `RowCard` with a segmented control. The controls of adjacent rows align. */
export function SegmentedRow<Value extends string>(props: ChoiceProps<Value>): ReactNode {
  return (
    <ListRow
      title={props.label}
      trailing={
        <View style={styles.control}>
          <SegmentedControl {...props} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ control: { minWidth: 176, maxWidth: '100%' } });
