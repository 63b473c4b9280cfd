import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles';

/** A vertical group. `gap` is a key of `spacing`; `fill` takes the parent's remaining space. */
export function Column({ gap, align, fill = false, style, ...viewProps }) {
  const layout = { gap: spacing[gap], alignItems: align };
  return <View style={[fill && styles.fill, layout, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
