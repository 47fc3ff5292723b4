import { useRef, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import type { Entry, MealSlot } from '@/domain/diary';
import { MEAL_LABELS } from '@/domain/meals';
import { formatGrams } from '@/domain/numbers';
import { getHeadlineCount, getTotals, type Headline } from '@/domain/nutrition';
import { useEntryActions } from '@/hooks/useEntries';
import { useRefreshedAmounts } from '@/hooks/useFoodQuery';
import { useToday } from '@/hooks/useToday';

interface Props {
  slot: MealSlot;
  /** The same meal's entries on the day before. */
  previousEntries: Entry[];
  headline: Headline;
}

export function RepeatMealButton({ slot, previousEntries, headline }: Props): ReactNode {
  const { logAmounts } = useEntryActions();
  const { data: amounts } = useRefreshedAmounts(previousEntries);
  const action = slot.date === useToday() ? 'Repeat yesterday' : 'Repeat previous day';
  const hasLogged = useRef(false);
  if (!amounts) return null;

  const label = `${action} · ${formatGrams(getHeadlineCount(getTotals(amounts), headline))}`;
  return (
    <Button
      variant="pill"
      icon="repeat"
      label={label}
      accessibilityLabel={`${label}, ${MEAL_LABELS[slot.meal]}`}
      onPress={() => (hasLogged.current ||= logAmounts(amounts, slot))}
    />
  );
}
