import { listNewCans, listPopularDrinks } from '@dwindle/catalog';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { listOwnDrinks } from '../../catalog/ownDrinks';
import { useStoreState } from '../../context/StoreContext';
import { useFavoriteDrinks } from '../../hooks/useDrinks';
import { DrinkSection } from './DrinkSection';

const MAX_RECENT_DRINK_COUNT = 8;
// Popular cans save a new user a search. After that they would only advertise.
const MAX_OWN_DRINK_COUNT_WITH_POPULAR = 3;

/** The drinks offered while the search field is empty. */
export function SuggestedDrinks({ market, onSelect }) {
  const navigation = useNavigation();
  const favorites = useFavoriteDrinks();
  const ownDrinks = useStoreState(state => listOwnDrinks(state.records));
  const popularDrinks = useMemo(() => listPopularDrinks(market), [market]);
  const recentDrinks = ownDrinks.filter(drink => !drink.favorite).slice(0, MAX_RECENT_DRINK_COUNT);
  const hasFewDrinks = ownDrinks.length <= MAX_OWN_DRINK_COUNT_WITH_POPULAR;

  function openOwnDrinks() {
    navigation.navigate('OwnDrinks');
  }

  return (
    <>
      <DrinkSection
        title="Favourites"
        drinks={favorites}
        onSelect={onSelect}
        onEdit={openOwnDrinks}
      />
      <DrinkSection
        title="Recent"
        drinks={recentDrinks}
        onSelect={onSelect}
        onEdit={favorites.length === 0 ? openOwnDrinks : undefined}
      />
      {hasFewDrinks && (
        <DrinkSection
          title="Common cans"
          drinks={listNewCans(popularDrinks, ownDrinks)}
          rowOffset={favorites.length + recentDrinks.length}
          onSelect={onSelect}
        />
      )}
    </>
  );
}
