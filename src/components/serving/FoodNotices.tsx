import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import type { Food } from '@/domain/food';

/** What a reader must know to interpret the figures of `food`. */
export function FoodNotices({ food }: { food: Food }): ReactNode {
  return (
    <>
      {food.hasUnlistedSugarAlcohols && (
        <Notice>
          This has sugar alcohols or allulose, but the amount isn’t listed, so net carbs may read
          high.
        </Notice>
      )}
      {food.carbsExcludeFiber && <Notice>This label’s carbs already exclude fiber.</Notice>}
      {food.origin?.year && (
        <Notice>{`From the ${food.origin.year} menu. Recipes change, so check the restaurant’s current figures when it matters.`}</Notice>
      )}
    </>
  );
}
