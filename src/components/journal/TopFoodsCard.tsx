import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { FoodSummaryView } from '@/components/food/FoodRow';
import { AppText } from '@/components/ui/AppText';
import { RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { formatCount } from '@/domain/numbers';
import { HEADLINE_LABELS, type Headline } from '@/domain/nutrition';
import { formatShare, type TopFood, type Trends } from '@/domain/trends';

function TopFoodRow({ food, headline }: { food: TopFood; headline: Headline }): ReactNode {
  const details = [
    food.vendorName,
    formatCount(food.entryCount, 'entry', 'entries'),
    formatShare(food.share),
  ];
  const detail = details.filter(Boolean).join(' · ');
  return (
    <View accessible>
      <FoodSummaryView summary={{ name: food.name, detail, counts: food, headline }} />
    </View>
  );
}

interface Props {
  trends: Trends;
  headline: Headline;
}

/** Names the food that contributes most, and opens the list of the top foods. */
export function TopFoodsCard({ trends: { topFoods, bars }, headline }: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const [firstFood] = topFoods;
  if (!firstFood) return null;

  const countName = HEADLINE_LABELS[headline].toLowerCase();
  return (
    <>
      <RowCard>
        <ListRow
          icon="podium-outline"
          title="Top foods"
          subtitle={`${firstFood.name} · ${formatShare(firstFood.share)} of ${countName}`}
          onPress={() => setIsOpen(true)}
        />
      </RowCard>
      {isOpen && (
        <Sheet title="Top foods" onClose={() => setIsOpen(false)}>
          <AppText color="textSecondary">
            {`Your main sources of ${countName}, totaled over the last ${bars.length} days.`}
          </AppText>
          <RowCard>
            {topFoods.map((food) => (
              <TopFoodRow key={food.key} food={food} headline={headline} />
            ))}
          </RowCard>
        </Sheet>
      )}
    </>
  );
}
