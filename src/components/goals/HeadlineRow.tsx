import type { ReactNode } from 'react';

import { SegmentedRow } from '@/components/settings/SegmentedRow';
import type { ChoiceOption } from '@/components/ui/choice';
import { HEADLINE_LABELS, type Headline } from '@/domain/nutrition';

const OPTIONS: ChoiceOption<Headline>[] = [
  { value: 'carbs', label: HEADLINE_LABELS.carbs },
  { value: 'net', label: HEADLINE_LABELS.net },
];

interface Props {
  value: Headline;
  onChange(value: Headline): void;
}

export function HeadlineRow(props: Props): ReactNode {
  return <SegmentedRow label="Headline" options={OPTIONS} {...props} />;
}
