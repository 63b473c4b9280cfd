import useLatestCallback from 'use-latest-callback';

import { Column, ListCard, SectionHeader } from '../../components/common';
import { DrinkRow } from './DrinkRow';

/** A titled card of drinks, or nothing when `drinks` is empty. */
export function DrinkSection({ title, drinks, onSelect, onEdit }) {
  // A stable callback lets the rows that a keystroke keeps skip rendering.
  const handleSelect = useLatestCallback(onSelect);

  if (drinks.length === 0) return null;
  return (
    <Column gap="md" role="group" aria-label={title}>
      <SectionHeader title={title} linkLabel={onEdit && 'Edit drinks'} onLinkPress={onEdit} />
      <ListCard>
        {drinks.map(drink => (
          <DrinkRow key={drink.id} drink={drink} onSelect={handleSelect} />
        ))}
      </ListCard>
    </Column>
  );
}
