import { useDeferredValue } from 'react';
import useLatestCallback from 'use-latest-callback';

import { Column, ListCard, SectionHeader } from '../../components/common';
import { DrinkRow } from './DrinkRow';

// The rows that fit above the keyboard. New rows after these mount in a background render.
const URGENT_ROW_COUNT = 4;
const NO_DRINKS = [];

/** A titled card of drinks, or nothing without any. `rowOffset` counts the rows above it. */
export function DrinkSection({ title, drinks, rowOffset = 0, onSelect, onEdit }) {
  // A stable callback lets the rows that a keystroke keeps skip rendering.
  const handleSelect = useLatestCallback(onSelect);
  const mountedIds = new Set(useDeferredValue(drinks, NO_DRINKS).map(drink => drink.id));
  const urgentRowCount = Math.max(1, URGENT_ROW_COUNT - rowOffset);
  const visibleDrinks = drinks.filter(
    (drink, index) => index < urgentRowCount || mountedIds.has(drink.id)
  );

  if (drinks.length === 0) return null;
  return (
    <Column gap="md" role="group" aria-label={title}>
      <SectionHeader title={title} linkLabel={onEdit && 'Edit drinks'} onLinkPress={onEdit} />
      <ListCard>
        {visibleDrinks.map(drink => (
          <DrinkRow key={drink.id} drink={drink} onSelect={handleSelect} />
        ))}
      </ListCard>
    </Column>
  );
}
