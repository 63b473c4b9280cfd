import memoizeOne from 'memoize-one';

import { useServices } from '../context/ServicesContext';
import { useStoreState } from '../context/StoreContext';
import { useToday } from '../context/TodayContext';
import { createFormatters } from '../utils/format';

// Intl.NumberFormat is expensive to construct on Hermes, so all components share one set.
const getFormatters = memoizeOne(createFormatters);

/** Returns the formatters for the device's locale and the plan's currency. */
export function useFormat() {
  const { locale } = useServices();
  const planCurrency = useStoreState(state => state.records?.plan?.currency);
  const today = useToday();
  return getFormatters(locale, planCurrency ?? locale.currencyCode, today);
}
