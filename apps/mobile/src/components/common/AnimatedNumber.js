import { useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useEasedValue } from '../../hooks/useEasedValue';
import { AppText } from './AppText';

/** Text that counts to each new `value`, rendered through `formatValue`. */
export function AnimatedNumber({ value, formatValue, ...textProps }) {
  const easedValue = useEasedValue(value);
  const [displayedValue, setDisplayedValue] = useState(value);

  useAnimatedReaction(
    () => easedValue.get(),
    currentValue => scheduleOnRN(setDisplayedValue, currentValue)
  );

  return <AppText {...textProps}>{formatValue(displayedValue)}</AppText>;
}
