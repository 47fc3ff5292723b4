import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/tokens';

import { AppText } from './AppText';

/** Introduces a group of text fields, whose own labels look like a `SectionLabel`. */
export function FormHeading({ title, hint }: { title: string; hint: string }): ReactNode {
  return (
    <View style={styles.heading}>
      <AppText variant="heading" role="heading">
        {title}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {hint}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: SPACING.md } });
