import { getMarketName } from '@dwindle/catalog';
import { memo } from 'react';

import { Chip, Row } from '../../components/common';
import { MarketSheet } from '../../components/MarketSheet';
import { useSheets } from '../../context/SheetContext';
import { useMarket } from '../../hooks/useMarket';

/** Switches between ranking by the user's market and by none. The selected chip changes market. */
export const MarketChips = memo(function MarketChips({ isAllMarkets, onAllMarketsChange }) {
  const market = useMarket();
  const { openSheet } = useSheets();

  function handleMarketPress() {
    return isAllMarkets ? onAllMarketsChange(false) : openSheet(MarketSheet);
  }

  return (
    <Row wrap role="radiogroup" aria-label="Market">
      <Chip
        label={market ? getMarketName(market) : 'Choose a country'}
        trailingIcon="chevron-down"
        isSelected={!isAllMarkets}
        onPress={handleMarketPress}
      />
      <Chip
        label="All markets"
        isSelected={isAllMarkets}
        onPress={() => onAllMarketsChange(true)}
      />
    </Row>
  );
});
