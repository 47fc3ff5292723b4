import type { ReactNode } from 'react';

import type { ChoiceOption } from '@/components/ui/choice';
import { ListRow } from '@/components/ui/ListRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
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
  return (
    <ListRow
      title="Headline"
      trailing={<SegmentedControl label="Headline" options={OPTIONS} {...props} />}
    />
  );
}
