import { findCanWithoutCaffeine, normalizeBarcode, parseSizeMl } from '@dwindle/catalog';
import { useRef, useState } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';

import { Button, Row, Screen, screenContentStyle, ScreenHeader } from '../../components/common';
import { SearchField } from '../../components/SearchField';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useMarket } from '../../hooks/useMarket';
import { spacing } from '../../styles';
import { MarketChips } from './MarketChips';
import { SearchResults } from './SearchResults';
import { SuggestedDrinks } from './SuggestedDrinks';
import { useDrinkFlow } from './useDrinkFlow';
import { useDrinkSearch } from './useDrinkSearch';

export function LogDrinkScreen({ navigation }) {
  const { mode, selectDrink, openScanner, openCustomForm } = useDrinkFlow();
  const [isAllMarkets, setIsAllMarkets] = useState(false);
  const ownMarket = useMarket();
  const market = isAllMarkets ? '' : ownMarket;
  const { query, setQuery, results } = useDrinkSearch(market);
  const isKeyboardVisible = useIsKeyboardVisible();
  const scrollView = useRef(null);
  const trimmedQuery = query.trim();

  function changeQuery(text) {
    setQuery(text);
    scrollView.current.scrollTo({ y: 0, animated: false });
  }

  function addDrink() {
    const barcode = normalizeBarcode(trimmedQuery);
    const prefill = barcode
      ? { barcode, ...findCanWithoutCaffeine(barcode) }
      : { name: trimmedQuery, sizeMl: parseSizeMl(trimmedQuery) };
    openCustomForm({ prefill });
  }

  const header = (
    <>
      <ScreenHeader
        title={mode === 'pick' ? 'Find your drink' : 'Log a drink'}
        onClose={navigation.goBack}
      />
      <Row align="stretch">
        <SearchField
          label="Search drinks"
          placeholder="Brand, flavour or size"
          autoFocus={mode === 'pick'}
          value={query}
          onChangeText={changeQuery}
          style={styles.searchField}
        />
        <Button aria-label="Scan a barcode" icon="barcode-outline" onPress={openScanner} />
      </Row>
    </>
  );
  // Above the keyboard a fixed footer would leave a small phone room for only one result.
  const customButton = (
    <Button variant="secondary" icon="create-outline" label="Custom drink" onPress={addDrink} />
  );

  return (
    <Screen header={header} footer={!isKeyboardVisible && customButton} isScrollable={false}>
      <ScrollView
        ref={scrollView}
        onScrollBeginDrag={Keyboard.dismiss}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <MarketChips isAllMarkets={isAllMarkets} onAllMarketsChange={setIsAllMarkets} />
        {trimmedQuery === '' ? (
          <SuggestedDrinks market={market} onSelect={selectDrink} />
        ) : (
          <SearchResults
            query={trimmedQuery}
            results={results}
            onSelect={selectDrink}
            onAddDrink={addDrink}
          />
        )}
        {isKeyboardVisible && customButton}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchField: { flex: 1 },
  content: { ...screenContentStyle, gap: spacing.md },
});
