import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';

import { useTheme } from '../../context/ThemeContext';
import { useEasedValue } from '../../hooks/useEasedValue';
import { corners } from '../../styles';

const GRADIENT_TRACK_COLOR = 'rgba(255, 255, 255, 0.5)';

/**
 * `fraction` is clamped to the range 0 to 1. `label` is for screen readers. `isOnGradient` selects
 * colours for the action gradient.
 */
export const ProgressBar = memo(function ProgressBar({
  fraction,
  label,
  color,
  isOnGradient = false,
}) {
  const { colors } = useTheme();
  const trackColor = isOnGradient ? GRADIENT_TRACK_COLOR : colors.line;
  const fillColor = isOnGradient ? colors.onAction : (color ?? colors.accent);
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
      style={[styles.bar, { backgroundColor: trackColor }]}
    >
      <Animated.View style={[styles.bar, { backgroundColor: fillColor }, widthStyle]} />
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { ...corners.round, height: 10, overflow: 'hidden' },
});
