import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useEasedValue } from '../../hooks/useEasedValue';
import { AppText } from './AppText';

/** Text that counts to each new `value` once its screen is focused, formatted by `formatValue`. */
export function AnimatedNumber({ value, formatValue, ...textProps }) {
  const isFocused = useIsFocused();
  const [targetValue, setTargetValue] = useState(value);
  if (isFocused && targetValue !== value) setTargetValue(value);

  const easedValue = useEasedValue(targetValue);
  const [displayedValue, setDisplayedValue] = useState(value);

  useAnimatedReaction(
    () => easedValue.get(),
    currentValue => scheduleOnRN(setDisplayedValue, currentValue)
  );

  return <AppText {...textProps}>{formatValue(displayedValue)}</AppText>;
}
