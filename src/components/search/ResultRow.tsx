import { memo, useEffect, useRef, useState, type ReactNode } from 'react';

import { FoodRow, summarizeAmount, summarizePreset } from '@/components/food/FoodRow';
import { CardSegment } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import type { FoodAmount } from '@/domain/diary';
import { getFoodLabel } from '@/domain/food';
import { formatCount } from '@/domain/numbers';
import type { Settings } from '@/domain/settings';
import type { SearchResult } from '@/foods/searchTypes';

/** The "+" shows a check mark for this long, and ignores the second tap of a double tap. */
const CONFIRMATION_DURATION_MS = 700;

interface AddButtonProps {
  name: string;
  /** Returns whether the food was added. */
  onAdd(): boolean;
}

function AddButton({ name, onAdd }: AddButtonProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  function addOnce(): void {
    if (timer.current !== undefined || !onAdd()) return;
    setIsConfirming(true);
    timer.current = setTimeout(() => {
      timer.current = undefined;
      setIsConfirming(false);
    }, CONFIRMATION_DURATION_MS);
  }

  return (
    <IconButton
      icon={isConfirming ? 'checkmark' : 'add'}
      variant={isConfirming ? 'filled' : 'outline'}
      accessibilityLabel={`Add ${name}`}
      onPress={addOnce}
    />
  );
}

interface Props {
  result: SearchResult;
  isFirst: boolean;
  isLast: boolean;
  isFavorite: boolean;
  /** Set in one chain's menu, whose rows need not repeat its name. */
  isVendorImplied: boolean;
  settings: Settings;
  onOpen(result: SearchResult): void;
  onAdd(amounts: FoodAmount[]): boolean;
}

function omitRestaurant(amount: FoodAmount): FoodAmount {
  return { ...amount, foodSnapshot: { ...amount.foodSnapshot, restaurant: null } };
}

function renderResult({
  result,
  isFavorite,
  isVendorImplied,
  settings,
  onOpen,
  onAdd,
}: Props): ReactNode {
  if (result.kind === 'restaurant') {
    const { name, itemCount } = result.restaurant;
    return (
      <ListRow
        icon="storefront-outline"
        title={name}
        subtitle={formatCount(itemCount, 'item')}
        onPress={() => onOpen(result)}
      />
    );
  }

  const isFood = result.kind === 'food';
  const summary = isFood
    ? summarizeAmount(isVendorImplied ? omitRestaurant(result.amount) : result.amount, settings)
    : summarizePreset(result.preset, settings);
  return (
    <FoodRow
      tile={isFood ? result.food.category : 'preset'}
      summary={summary}
      isFavorite={isFavorite}
      onPress={() => onOpen(result)}
      trailing={
        <AddButton
          name={isFood ? getFoodLabel(result.food) : summary.name}
          onAdd={() => onAdd(isFood ? [result.amount] : result.preset.items)}
        />
      }
    />
  );
}

export const ResultRow = memo(function ResultRow(props: Props): ReactNode {
  return (
    <CardSegment isFirst={props.isFirst} isLast={props.isLast}>
      {renderResult(props)}
    </CardSegment>
  );
});
