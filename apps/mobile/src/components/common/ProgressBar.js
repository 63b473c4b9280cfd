import { StyleSheet, View } from 'react-native';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';

import { useTheme } from '../../context/ThemeContext';
import { useEasedValue } from '../../hooks/useEasedValue';
import { corners } from '../../styles';

/** `fraction` is clamped to the range 0 to 1. `label` is for screen readers. */
export function ProgressBar({ fraction, label, color, trackColor }) {
  const { colors } = useTheme();
  const percent = clamp(fraction, 0, 1) * 100;
  const easedPercent = useEasedValue(percent);
  const widthStyle = useAnimatedStyle(() => ({ width: `${easedPercent.get()}%` }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.bar, { backgroundColor: trackColor ?? colors.line }]}
    >
      <Animated.View
        style={[styles.bar, { backgroundColor: color ?? colors.accent }, widthStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { ...corners.round, height: 10, overflow: 'hidden' },
});
