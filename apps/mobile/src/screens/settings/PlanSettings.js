import { useNavigation } from '@react-navigation/native';

import { ListCard, ListRow, SectionHeader } from '../../components/common';
import { useSheets } from '../../context/SheetContext';
import { useRecords } from '../../context/StoreContext';
import { useFormat } from '../../hooks/useFormat';
import { useProgress } from '../../hooks/useProgress';
import { DailyLimitSheet } from './DailyLimitSheet';
import { PriceSheet } from './PriceSheet';
import { useCurrencyRelabel } from './useCurrencyRelabel';

export function PlanSettings() {
  const navigation = useNavigation();
  const { openSheet } = useSheets();
  const { currency, dailyLimitMg } = useRecords('plan');
  const { currentWeek, pricePerCan } = useProgress();
  const { formatCans, formatMg, formatMoney } = useFormat();
  const chooseCurrency = useCurrencyRelabel();

  return (
    <>
      <SectionHeader title="Your plan" />
      <ListCard>
        <ListRow
          icon="trending-down"
          title="Plan"
          subtitle={`Week ${currentWeek.index} · ${formatCans(currentWeek.quota)}`}
          onPress={() => navigation.navigate('Plan')}
        />
        <ListRow
          icon="pricetag-outline"
          title="Price per can"
          value={formatMoney(pricePerCan)}
          onPress={() => openSheet(PriceSheet, { currency, pricePerCan })}
        />
        <ListRow icon="cash-outline" title="Currency" value={currency} onPress={chooseCurrency} />
        <ListRow
          icon="speedometer-outline"
          title="Daily caffeine limit"
          value={formatMg(dailyLimitMg)}
          onPress={() => openSheet(DailyLimitSheet, { dailyLimitMg })}
        />
      </ListCard>
    </>
  );
}
