import { memo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Note } from '../../components/common';
import { DrinkChip } from '../../components/DrinkChip';
import { useDrinkLogging } from '../../components/logging/useDrinkLogging';
import { useFavoriteDrinks } from '../../hooks/useDrinks';
import { spacing } from '../../styles';
import { getChipLabel } from '../../utils/drinkLabel';

const FavoriteChip = memo(function FavoriteChip({ drink, label }) {
  const { logOneCan } = useDrinkLogging();
  return (
    <DrinkChip
      label={label}
      aria-label={`Log one ${label}`}
      drink={drink}
      onPress={() => logOneCan(drink)}
    />
  );
});

export function FavoriteChips() {
  const favorites = useFavoriteDrinks();

  if (favorites.length === 0) {
    return <Note icon="star-outline">Star a drink to log it from here in one tap.</Note>;
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {favorites.map(drink => (
        <FavoriteChip key={drink.id} drink={drink} label={getChipLabel(drink, favorites)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Extends over the gutters and gaps, so that chips and their shadows are not clipped there.
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.sm },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
