import { getMarketOfRegion } from '@dwindle/catalog';

import { useServices } from '../context/ServicesContext';
import { useSettings } from '../context/StoreContext';

/** Returns the chosen market, or else that of the device's region. It is '' when neither is known. */
export function useMarket() {
  const { locale } = useServices();
  return getMarketOfRegion(useSettings().market ?? locale.regionCode);
}
