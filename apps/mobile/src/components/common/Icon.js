import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';

import { useTheme } from '../../context/ThemeContext';
import { getToneColor } from '../../styles';

/** A decorative icon, hidden from screen readers. */
export const Icon = memo(function Icon({ name, size = 20, tone = 'foreground', style }) {
  const { colors } = useTheme();
  return (
    <Ionicons
      name={name}
      size={size}
      color={getToneColor(colors, tone)}
      style={style}
      aria-hidden
    />
  );
});
