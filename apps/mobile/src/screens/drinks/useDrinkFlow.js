import { useNavigation, useRoute } from '@react-navigation/native';
import { Keyboard } from 'react-native';

import { useDrinkLogging } from '../../components/logging/useDrinkLogging';

const FLOW_ROUTE_NAMES = ['LogDrink', 'Scanner', 'CustomDrink'];

/**
 * Navigation between search, the scanner and the Custom form. The route's `mode` parameter says
 * what a chosen drink is for: 'log' (the default), 'pick' (see `useDrinkPicker`) or 'manage'.
 */
export function useDrinkFlow() {
  const navigation = useNavigation();
  const mode = useRoute().params?.mode ?? 'log';
  const { logOneCan, openPortionPicker } = useDrinkLogging();

  /** Returns the name of the route that opened the flow, and the number of routes above it. */
  function findOrigin() {
    const { routes } = navigation.getState();
    const index = routes.findLastIndex(({ name }) => !FLOW_ROUTE_NAMES.includes(name));
    return { name: routes[index].name, depth: routes.length - 1 - index };
  }

  function openScreen(name, params) {
    // A KeyboardAvoidingView ignores a keyboard that is already visible when it mounts.
    Keyboard.dismiss();
    navigation.navigate(name, { ...params, mode });
  }

  function closeFlow() {
    navigation.pop(findOrigin().depth);
  }

  function returnDrink(drink) {
    navigation.popTo(findOrigin().name, { pickedDrink: drink }, { merge: true });
  }

  /** Opens the portion picker over this screen, which stays open if the picker is dismissed. */
  async function selectDrink(drink) {
    if (mode === 'pick') returnDrink(drink);
    else if (await openPortionPicker(drink)) closeFlow();
  }

  /** Closes the flow, then calls `logDrink(drink)` if the mode is 'log'. */
  function finishFlow(drink, logDrink) {
    if (mode === 'pick') returnDrink(drink);
    else closeFlow();
    if (mode === 'log') logDrink(drink);
  }

  return {
    mode,
    selectDrink,
    finishWithPortionPicker: drink => finishFlow(drink, openPortionPicker),
    finishWithOneCan: drink =>
      finishFlow(drink, () => logOneCan(drink, { canChangePortion: true })),
    openScanner: () => openScreen('Scanner'),
    openCustomForm: params => openScreen('CustomDrink', params),
    // popTo replaces the scanner when no search screen is below it.
    switchToSearch: () => navigation.popTo('LogDrink', { mode }),
  };
}
