import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../context/ThemeContext';

const START = { x: 0, y: 0.2 };
const END = { x: 1, y: 0.8 };

/** The theme's action gradient; text on it uses the 'onAction' tone. By default fills its parent. */
export const ActionGradient = memo(function ActionGradient({
  style = StyleSheet.absoluteFill,
  ...viewProps
}) {
  const { colors } = useTheme();
  return (
    <LinearGradient colors={colors.action} start={START} end={END} style={style} {...viewProps} />
  );
});
