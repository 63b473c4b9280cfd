import { useRef, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { DOUBLE_TAP_INTERVAL_MS, useDoubleTapGuard } from '../../context/DoubleTapContext';
import { useHaptics } from '../../hooks/useHaptics';

/**
 * The base of every control: a pressed state, a light haptic and double-tap protection.
 * When `onPress` returns a promise, presses are ignored until it settles, and for at least
 * `DOUBLE_TAP_INTERVAL_MS`. `onPress` receives no arguments. `isRepeatable` accepts rapid presses.
 */
export function Touchable({
  onPress,
  disabled = false,
  isRepeatable = false,
  role = 'button',
  style,
  ...otherProps
}) {
  const playHaptic = useHaptics();
  const blockSecondTap = useDoubleTapGuard();
  const [isBusy, setIsBusy] = useState(false);
  // State lags by one render; the ref also blocks a second press within the same frame.
  const isLocked = useRef(false);

  function setLocked(value) {
    isLocked.current = value;
    setIsBusy(value);
  }

  async function handlePress(event) {
    if (isLocked.current) return;
    if (!isRepeatable) blockSecondTap(event?.nativeEvent.pageY);
    playHaptic('tap');
    const result = onPress();
    if (typeof result?.then !== 'function') return;

    setLocked(true);
    const interval = new Promise(resolve => setTimeout(resolve, DOUBLE_TAP_INTERVAL_MS));
    await Promise.all([result, interval]).finally(() => setLocked(false));
  }

  return (
    <Pressable
      role={role}
      disabled={disabled || isBusy}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...otherProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.75, transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.45 },
});
