import { getDrinkTitle } from '@dwindle/catalog';

import { setFavorite } from '../actions/drinks';
import { useCommit } from '../hooks/useCommit';
import { useStoredDrink } from '../hooks/useDrinks';
import { IconButton } from './common';

export function FavoriteButton({ drink }) {
  const commit = useCommit();
  const isFavorite = useStoredDrink(drink.id)?.favorite ?? false;

  return (
    <IconButton
      isPlain
      role="checkbox"
      aria-checked={isFavorite}
      label={`Favourite ${getDrinkTitle(drink)}`}
      icon={isFavorite ? 'star' : 'star-outline'}
      tone={isFavorite ? 'link' : 'muted'}
      onPress={() => commit(setFavorite, { drink, favorite: !isFavorite })}
    />
  );
}
