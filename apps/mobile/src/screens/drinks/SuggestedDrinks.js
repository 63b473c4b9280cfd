import { listNewCans, listPopularDrinks } from '@dwindle/catalog';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { listOwnDrinks } from '../../catalog/ownDrinks';
import { Button } from '../../components/common';
import { useStoreState } from '../../context/StoreContext';
import { useFavoriteDrinks } from '../../hooks/useDrinks';
import { DrinkSection } from './DrinkSection';

const MAX_RECENT_DRINK_COUNT = 8;

/** The drinks offered while the search field is empty. */
export function SuggestedDrinks({ market, onSelect }) {
  const navigation = useNavigation();
  const favorites = useFavoriteDrinks();
  const ownDrinks = useStoreState(state => listOwnDrinks(state.records));
  const popularDrinks = useMemo(() => listPopularDrinks(market), [market]);
  const recentDrinks = ownDrinks.filter(drink => !drink.favorite).slice(0, MAX_RECENT_DRINK_COUNT);

  return (
    <>
      <DrinkSection title="Favourites" drinks={favorites} onSelect={onSelect} />
      <DrinkSection title="Recent" drinks={recentDrinks} onSelect={onSelect} />
      {ownDrinks.length > 0 && (
        <Button
          variant="plain"
          label="Edit your drinks"
          onPress={() => navigation.navigate('OwnDrinks')}
        />
      )}
      <DrinkSection
        title="Popular"
        drinks={listNewCans(popularDrinks, ownDrinks)}
        onSelect={onSelect}
      />
    </>
  );
}
