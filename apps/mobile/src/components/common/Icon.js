import Ionicons from '@expo/vector-icons/Ionicons';

import { useTheme } from '../../context/ThemeContext';
import { getToneColor } from '../../styles';

/** A decorative icon, hidden from screen readers. */
export function Icon({ name, size = 20, tone = 'ink', style }) {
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
}
