import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/**
 * Lets a stack screen pick a drink without logging it. Each returned function opens a drink screen,
 * which comes back with the drink as a route parameter; `onPick(drink)` is then called once.
 */
export function useDrinkPicker(onPick) {
  const navigation = useNavigation();
  const pickedDrink = useRoute().params?.pickedDrink;
  const handlePick = useEffectEvent(onPick);

  useEffect(() => {
    if (!pickedDrink) return;
    handlePick(pickedDrink);
    navigation.setParams({ pickedDrink: undefined });
  }, [navigation, pickedDrink]);

  return {
    openSearch: () => navigation.navigate('LogDrink', { mode: 'pick' }),
    openScanner: () => navigation.navigate('Scanner', { mode: 'pick' }),
    openCustomForm: () => navigation.navigate('CustomDrink', { mode: 'pick' }),
  };
}
