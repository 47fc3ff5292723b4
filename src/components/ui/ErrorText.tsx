import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { AppText } from './AppText';

interface Props {
  children: string;
  align?: 'center';
}

/** An error beside its field, which screen readers announce when it appears. */
export function ErrorText({ children, align }: Props): ReactNode {
  useEffect(() => AccessibilityInfo.announceForAccessibility(children), [children]);
  return (
    <AppText variant="caption" weight="medium" color="danger" role="alert" align={align}>
      {children}
    </AppText>
  );
}
