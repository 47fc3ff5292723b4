import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FoodTile } from '@/components/food/FoodTile';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { getVendorName, type Food, type FoodSnapshot } from '@/domain/food';
import { useFavoriteToggle } from '@/hooks/useFavorites';
import { SPACING } from '@/theme/tokens';

/** Longer names use the smaller heading, so that they stay whole. */
const MAX_TITLE_LENGTH = 32;

interface FavoriteProps {
  foodId: string;
  food: FoodSnapshot;
}

function FavoriteButton({ foodId, food }: FavoriteProps): ReactNode {
  const { isFavorite, toggleFavorite } = useFavoriteToggle(foodId, food);
  return (
    <IconButton
      icon={isFavorite ? 'star' : 'star-outline'}
      color={isFavorite ? 'warningBar' : 'primary'}
      accessibilityLabel={isFavorite ? 'Remove from favorites' : 'Add to favorites'}
      onPress={toggleFavorite}
    />
  );
}

/** The close button and the star. */
export function FoodScreenHeader(props: FavoriteProps): ReactNode {
  return <ScreenHeader title="" navigation="close" trailing={<FavoriteButton {...props} />} />;
}

function formatOrigin({ source, origin }: Food): string | null {
  if (source === 'custom') return 'My food';
  return origin && [origin.publisher, origin.year].filter(Boolean).join(' ');
}

export function FoodHeading({ food }: { food: Food }): ReactNode {
  const details = [getVendorName(food), food.detail, formatOrigin(food)]
    .filter(Boolean)
    .join(' · ');
  return (
    <View style={styles.heading}>
      <FoodTile kind={food.category} size={56} />
      <View style={styles.text}>
        <AppText variant={food.name.length > MAX_TITLE_LENGTH ? 'heading' : 'title'} role="heading">
          {food.name}
        </AppText>
        {details !== '' && (
          <AppText variant="caption" color="textSecondary">
            {details}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
