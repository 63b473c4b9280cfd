import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { getDrinkColor } from '../utils/drinkColor';

const METAL_COLOR = '#CFC8C0';

/** A drawn can, tinted by `drink` or with an explicit `color`. */
export const CanIcon = memo(function CanIcon({ drink, color = getDrinkColor(drink), height = 40 }) {
  return (
    <Svg width={height / 2} height={height} viewBox="0 0 20 40" style={styles.can} aria-hidden>
      <Rect x={3} y={0.5} width={14} height={39} rx={2} fill={METAL_COLOR} />
      <Rect x={1} y={3.5} width={18} height={33.5} rx={3.5} fill={color} />
      <Path d="M1 22l18-6v17.5a3.5 3.5 0 01-3.5 3.5h-11A3.5 3.5 0 011 33.5z" opacity={0.2} />
      <Rect x={4} y={7} width={2.4} height={16} rx={1.2} fill="#FFFFFF" opacity={0.4} />
    </Svg>
  );
});

const styles = StyleSheet.create({
  can: { flexShrink: 0 },
});
