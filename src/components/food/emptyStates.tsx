import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';

interface Props {
  children?: ReactNode;
}

export function NoCustomFoods({ children }: Props): ReactNode {
  return (
    <EmptyState
      icon="nutrition-outline"
      title="No foods of your own yet"
      message="Add a food from its label once, and it’s always here."
    >
      {children}
    </EmptyState>
  );
}

export function NoPresets({ children }: Props): ReactNode {
  return (
    <EmptyState
      icon="albums-outline"
      title="No presets yet"
      message="A preset logs several foods at once, like your usual breakfast."
    >
      {children}
    </EmptyState>
  );
}
