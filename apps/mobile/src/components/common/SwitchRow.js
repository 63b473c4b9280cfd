import { Switch } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { ListRow } from './ListRow';

export function SwitchRow({ title, isOn, onChange, disabled, ...rowProps }) {
  const { colors } = useTheme();
  return (
    <ListRow
      title={title}
      trailing={
        <Switch
          aria-label={title}
          value={isOn}
          onValueChange={onChange}
          disabled={disabled}
          trackColor={{ false: colors.line, true: colors.accent }}
          thumbColor="#FFFFFF"
          activeThumbColor="#FFFFFF"
        />
      }
      {...rowProps}
    />
  );
}
