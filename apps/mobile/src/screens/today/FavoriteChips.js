import { ScrollView, StyleSheet } from 'react-native';

import { Note } from '../../components/common';
import { DrinkChip } from '../../components/DrinkChip';
import { useDrinkLogging } from '../../components/logging/useDrinkLogging';
import { useFavoriteDrinks } from '../../hooks/useDrinks';
import { spacing } from '../../styles';
import { getChipLabel } from '../../utils/drinkLabel';

export function FavoriteChips() {
  const favorites = useFavoriteDrinks();
  const { logOneCan } = useDrinkLogging();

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
      {favorites.map(drink => {
        const label = getChipLabel(drink, favorites);
        return (
          <DrinkChip
            key={drink.id}
            label={label}
            aria-label={`Log one ${label}`}
            drink={drink}
            onPress={() => logOneCan(drink)}
          />
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Extends over the gutters and gaps, so that chips and their shadows are not clipped there.
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.sm },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
