import { useState } from 'react';

import { ListCard, TextLink } from '../../components/common';

const COLLAPSED_COUNT = 3;

/** A `ListCard` of the first few `items`, with a link such as "Show all 16 weeks" for the rest. */
export function ExpandableList({ items, pluralName, renderItem }) {
  const [isExpanded, setIsExpanded] = useState(false);
  // The link takes a row of its own, so it never replaces a single item.
  const isCollapsible = items.length > COLLAPSED_COUNT + 1;
  const visibleItems = isCollapsible && !isExpanded ? items.slice(0, COLLAPSED_COUNT) : items;

  return (
    <ListCard>
      {visibleItems.map(renderItem)}
      {isCollapsible && (
        <TextLink
          label={isExpanded ? `Show fewer ${pluralName}` : `Show all ${items.length} ${pluralName}`}
          variant="bodyStrong"
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </ListCard>
  );
}
