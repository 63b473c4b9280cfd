import { getMarketName } from '@dwindle/catalog';
import { useNavigation } from '@react-navigation/native';

import { ListCard, ListRow, SectionHeader } from '../../components/common';
import { MarketSheet } from '../../components/MarketSheet';
import { useSheets } from '../../context/SheetContext';
import { useMarket } from '../../hooks/useMarket';

export function DrinkSettings() {
  const navigation = useNavigation();
  const { openSheet } = useSheets();
  const market = useMarket();

  return (
    <>
      <SectionHeader title="Drinks" />
      <ListCard>
        <ListRow
          icon="create-outline"
          title="Your drinks"
          onPress={() => navigation.navigate('OwnDrinks')}
        />
        <ListRow
          icon="earth-outline"
          title="Market"
          subtitle={market ? getMarketName(market) : 'Not set'}
          onPress={() => openSheet(MarketSheet)}
        />
      </ListCard>
    </>
  );
}
