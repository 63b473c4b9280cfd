import { ActivityIndicator } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { getToneColor } from '../../styles';

/** Hidden from screen readers, which get a disabled control or a status text instead. */
export function Spinner({ tone = 'foreground' }) {
  const { colors } = useTheme();
  return <ActivityIndicator color={getToneColor(colors, tone)} aria-hidden />;
}
