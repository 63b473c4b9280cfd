import { foldText, getMarketName, getMarketOfRegion, listMarkets } from '@dwindle/catalog';
import { useState } from 'react';
import { FlatList } from 'react-native';

import { setMarket } from '../actions/drinks';
import { Divider, Icon, ListRow, Note, Sheet } from './common';
import { useServices } from '../context/ServicesContext';
import { useCommit } from '../hooks/useCommit';
import { useMarket } from '../hooks/useMarket';
import { SearchField } from './SearchField';

/** Lists every country by name, after those in `pinnedMarkets`. */
function listOptions(pinnedMarkets) {
  const options = listMarkets()
    .map(market => ({ market, searchText: foldText(`${getMarketName(market)} ${market}`) }))
    .sort((first, second) => (first.searchText < second.searchText ? -1 : 1));
  return [
    ...options.filter(({ market }) => pinnedMarkets.includes(market)),
    ...options.filter(({ market }) => !pinnedMarkets.includes(market)),
  ];
}

/** Chooses and stores the market. Choosing the device's own region follows the device again. */
export function MarketSheet({ onClose }) {
  const commit = useCommit();
  const currentMarket = useMarket();
  const deviceMarket = getMarketOfRegion(useServices().locale.regionCode);
  const [options] = useState(() => listOptions([currentMarket, deviceMarket]));
  const [query, setQuery] = useState('');
  const foldedQuery = foldText(query);

  function chooseMarket(market) {
    onClose();
    return commit(setMarket, market === deviceMarket ? null : market);
  }

  function renderOption({ item: { market } }) {
    return (
      <ListRow
        role="radio"
        aria-checked={market === currentMarket}
        title={getMarketName(market)}
        subtitle={market === deviceMarket ? 'Your phone’s region' : null}
        trailing={market === currentMarket ? <Icon name="checkmark" tone="link" /> : null}
        onPress={() => chooseMarket(market)}
      />
    );
  }

  return (
    <Sheet
      title="Where do you shop?"
      subtitle="Cans sold there come first."
      isScrollable={false}
      onClose={onClose}
    >
      <SearchField
        label="Search countries"
        placeholder="Country"
        value={query}
        onChangeText={setQuery}
      />
      <FlatList
        data={options.filter(({ searchText }) => searchText.includes(foldedQuery))}
        keyExtractor={({ market }) => market}
        renderItem={renderOption}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={<Note>No country has that name. Try its English spelling.</Note>}
        keyboardShouldPersistTaps="handled"
      />
    </Sheet>
  );
}
