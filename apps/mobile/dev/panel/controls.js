// The panel sits outside the app's providers, so it has plain controls of its own.
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { useDevValue } from '../devState';

export function PanelSection({ title, children }) {
  return (
    <View role="group" aria-label={title} style={styles.section}>
      <Text style={styles.title}>{title}</Text>
      {children}
    </View>
  );
}

export function PanelText({ children }) {
  return <Text style={styles.text}>{children}</Text>;
}

export function PanelRow({ children }) {
  return <View style={styles.row}>{children}</View>;
}

export function PanelButton({ label, isSelected = false, onPress }) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={[styles.button, isSelected && styles.selected]}
    >
      <Text style={[styles.text, isSelected && styles.selectedText]}>{label}</Text>
    </Pressable>
  );
}

/** Sets the dev value `name`. `options` maps labels to values; the first is the default. */
export function PanelChoice({ devState, name, options, onChange }) {
  const [currentValue, setValue] = useDevValue(devState, name, Object.values(options)[0]);
  return (
    <PanelRow>
      {Object.entries(options).map(([label, value]) => (
        <PanelButton
          key={label}
          label={label}
          isSelected={value === currentValue}
          onPress={() => setValue(value).then(onChange)}
        />
      ))}
    </PanelRow>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  title: { color: '#F9C163', fontSize: 13, fontWeight: '700' },
  text: { color: '#ECE7E2', fontSize: 13 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  button: {
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: 8,
    backgroundColor: '#3A3633',
  },
  selected: { backgroundColor: '#F9C163' },
  selectedText: { color: '#1F1D1B' },
});
