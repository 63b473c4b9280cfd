import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

import { useSheetStack } from '../context/SheetContext';

/**
 * True while a tab is in front with no sheet over it, so an unprompted sheet interrupts no task.
 * For effects, which are mounted outside the navigators.
 */
export function useCanInterrupt() {
  const navigation = useNavigation();
  const sheets = useSheetStack();
  const subscribe = useCallback(
    listener => navigation.addListener('state', listener),
    [navigation]
  );
  const isTabInFront = useSyncExternalStore(
    subscribe,
    () => navigation.isReady() && navigation.getRootState().routes.at(-1).name === 'Tabs'
  );
  return isTabInFront && sheets.length === 0;
}
