import { foldText, getMarketName, getMarketOfRegion, listMarkets } from '@dwindle/catalog';
import { useState } from 'react';

import { updateSettings } from '../actions/settings';
import { useServices } from '../context/ServicesContext';
import { useCommit } from '../hooks/useCommit';
import { useMarket } from '../hooks/useMarket';
import { sortPinnedFirst } from '../utils/lists';
import { SearchSheet } from './SearchSheet';

/** Lists the current market and the device's, then every other country by name. */
function listOptions(currentMarket, deviceMarket) {
  const options = listMarkets()
    .map(market => ({
      value: market,
      title: getMarketName(market),
      subtitle: market === deviceMarket ? 'Your phone’s region' : null,
      searchText: foldText(`${getMarketName(market)} ${market}`),
    }))
    .sort((first, second) => (first.searchText < second.searchText ? -1 : 1));
  return sortPinnedFirst(options, ({ value }) => value === currentMarket || value === deviceMarket);
}

/** Chooses and stores the market. Choosing the device's own region follows the device again. */
export function MarketSheet({ onClose }) {
  const commit = useCommit();
  const currentMarket = useMarket();
  const deviceMarket = getMarketOfRegion(useServices().locale.regionCode);
  const [options] = useState(() => listOptions(currentMarket, deviceMarket));

  function searchOptions(query) {
    const foldedQuery = foldText(query);
    return options.filter(({ searchText }) => searchText.includes(foldedQuery));
  }

  function chooseMarket(market) {
    onClose();
    return commit(updateSettings, { market: market === deviceMarket ? null : market });
  }

  return (
    <SearchSheet
      title="Where do you shop?"
      subtitle="Cans sold there come first."
      searchLabel="Search countries"
      placeholder="Country"
      emptyMessage="No country has that name. Try its English spelling."
      searchOptions={searchOptions}
      selectedValue={currentMarket}
      onSelect={chooseMarket}
      onClose={onClose}
    />
  );
}
