import { useSyncExternalStore } from 'react';

import { useServices } from '../context/ServicesContext';

export function useIsOnline() {
  const { network } = useServices();
  return useSyncExternalStore(network.subscribe, network.isOnline);
}
