import { StyleSheet, View } from 'react-native';

import { alignStyles, gapStyles } from './layoutStyles';

/** A vertical group. `gap` is a key of `spacing`; `fill` takes the parent's remaining space. */
export function Column({ gap, align, fill = false, style, ...viewProps }) {
  const layout = [gapStyles[gap], alignStyles[align]];
  return <View style={[fill && styles.fill, layout, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
