import { getDrinkTitle } from '@dwindle/catalog';
import { memo } from 'react';

import { CanIcon } from '../../components/CanIcon';
import { ListRow } from '../../components/common';
import { FavoriteButton } from '../../components/FavoriteButton';
import { useFormat } from '../../hooks/useFormat';
import { formatDrinkFacts } from '../../utils/drinkFacts';

export const DrinkRow = memo(function DrinkRow({ drink, onSelect }) {
  const formatters = useFormat();
  const origin = drink.caffeineBasis === 'own' ? 'your figure' : drink.market;

  return (
    <ListRow
      leading={<CanIcon drink={drink} />}
      title={getDrinkTitle(drink)}
      subtitle={[formatDrinkFacts(drink, formatters), origin].filter(Boolean).join(' · ')}
      trailing={<FavoriteButton drink={drink} />}
      onPress={() => onSelect(drink)}
    />
  );
});
