import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { useSheets } from '../context/SheetContext';
import { useStore } from '../context/StoreContext';

const LINK_PATTERN = /^dwindle:\/\/\/?([a-z]+)/;

const DESTINATIONS = new Map([
  ['today', { tab: 'Today' }],
  ['savings', { tab: 'Savings' }],
  ['stats', { tab: 'Stats' }],
  ['log', { screen: 'LogDrink' }],
  ['scan', { screen: 'Scanner' }],
  ['craving', { screen: 'CravingReset' }],
  ['badges', { screen: 'Badges' }],
]);

/**
 * Returns `openLink(url)` for URLs such as dwindle://scan. A link only navigates: its parameters are
 * ignored, as is an unknown link or any link before there is a plan.
 */
export function useOpenLink() {
  const navigation = useNavigation();
  const store = useStore();
  const { closeAllSheets } = useSheets();

  return useCallback(
    url => {
      const destination = DESTINATIONS.get(LINK_PATTERN.exec(url)?.[1]);
      if (!destination || !store.getState().records.plan) return;

      closeAllSheets();
      if (destination.tab) {
        navigation.dispatch(StackActions.popTo('Tabs', { screen: destination.tab }));
      } else {
        navigation.navigate(destination.screen, undefined, { pop: true });
      }
    },
    [navigation, store, closeAllSheets]
  );
}
