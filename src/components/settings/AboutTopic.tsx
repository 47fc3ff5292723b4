import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { SPACING } from '@/theme/tokens';

interface Props {
  icon: IconName;
  title: string;
  paragraphs: string[];
  /** A button beneath the text. */
  children?: ReactNode;
}

export function AboutTopic({ icon, title, paragraphs, children }: Props): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile name={icon} />
        <AppText variant="heading" role="heading" style={styles.title}>
          {title}
        </AppText>
      </View>
      {paragraphs.map((paragraph) => (
        <AppText key={paragraph} color="textSecondary">
          {paragraph}
        </AppText>
      ))}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
