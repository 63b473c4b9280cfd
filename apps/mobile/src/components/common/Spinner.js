import { ActivityIndicator } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { getToneColor } from '../../styles';

/** Hidden from screen readers: the control that contains it sets `aria-busy`. */
export function Spinner({ tone = 'foreground' }) {
  const { colors } = useTheme();
  return <ActivityIndicator color={getToneColor(colors, tone)} aria-hidden />;
}
