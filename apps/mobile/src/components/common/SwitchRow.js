import { StyleSheet, Switch } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { ListRow } from './ListRow';

export function SwitchRow({ title, isOn, onChange, ...rowProps }) {
  const { colors } = useTheme();
  return (
    <ListRow
      title={title}
      trailing={
        <Switch
          // The native Switch ignores aria-label.
          accessibilityLabel={title}
          value={isOn}
          onValueChange={onChange}

          trackColor={{ false: colors.line, true: colors.accent }}
          thumbColor="#FFFFFF"
          activeThumbColor="#FFFFFF"
          style={styles.switch}
        />
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  // On iOS the default is 'flex-start'.
  switch: { alignSelf: 'center' },
});
