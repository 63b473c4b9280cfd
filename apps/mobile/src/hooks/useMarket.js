import { getMarketOfRegion } from '@dwindle/catalog';

import { useServices } from '../context/ServicesContext';
import { useSettings } from '../context/StoreContext';

/** Returns the market chosen in Settings, or else the one of the device's region. */
export function useMarket() {
  const { locale } = useServices();
  return useSettings().market ?? getMarketOfRegion(locale.regionCode);
}
