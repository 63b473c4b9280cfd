import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { corners } from '../../styles';
import { Icon } from './Icon';
import { useSurfaceStyle } from './Surface';

/** An icon on a disc, tinted when `tone` is 'green', 'amber' or 'red'. */
export const IconCircle = memo(function IconCircle({ icon, tone = 'foreground', size = 40 }) {
  const { colors } = useTheme();
  const surfaceStyle = useSurfaceStyle();
  const { tint } = colors[tone];
  const background = tint ? { backgroundColor: tint } : surfaceStyle;

  return (
    <View style={[styles.circle, background, { width: size, height: size }]}>
      <Icon name={icon} tone={tone} size={size / 2} />
    </View>
  );
});

const styles = StyleSheet.create({
  circle: { ...corners.round, alignItems: 'center', justifyContent: 'center' },
});
