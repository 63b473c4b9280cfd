import { useState } from 'react';

import { ListCard, TextLink } from './common';

/** A `ListCard` of the first few `items`, with a link such as "Show all 16 weeks" for the rest. */
export function ExpandableList({ items, pluralName, collapsedCount = 3, renderItem }) {
  const [isExpanded, setIsExpanded] = useState(false);
  // The link takes a row of its own, so it never replaces a single item.
  const isCollapsible = items.length > collapsedCount + 1;
  const visibleItems = isCollapsible && !isExpanded ? items.slice(0, collapsedCount) : items;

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
