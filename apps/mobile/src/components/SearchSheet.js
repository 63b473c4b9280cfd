import { useState } from 'react';
import { FlatList } from 'react-native';

import { Divider, Icon, ListRow, Note, Sheet } from './common';
import { SearchField } from './SearchField';

/**
 * A full-height sheet for choosing one value from a long list.
 * `searchOptions(query)` returns the rows as `[{ value, title, subtitle }]`.
 */
export function SearchSheet({
  searchLabel,
  placeholder,
  emptyMessage,
  searchOptions,
  selectedValue,
  onSelect,
  ...sheetProps
}) {
  const [query, setQuery] = useState('');

  function renderOption({ item: { value, title, subtitle } }) {
    return (
      <ListRow
        role="radio"
        aria-checked={value === selectedValue}
        title={title}
        subtitle={subtitle}
        trailing={value === selectedValue ? <Icon name="checkmark" tone="link" /> : null}
        onPress={() => onSelect(value)}
      />
    );
  }

  return (
    <Sheet isScrollable={false} {...sheetProps}>
      <SearchField
        label={searchLabel}
        placeholder={placeholder}
        value={query}
        onChangeText={setQuery}
      />
      <FlatList
        data={searchOptions(query)}
        keyExtractor={option => option.value}
        renderItem={renderOption}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={<Note>{emptyMessage}</Note>}
        keyboardShouldPersistTaps="handled"
        windowSize={5}
      />
    </Sheet>
  );
}
