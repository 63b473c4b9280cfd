import { StyleSheet, View } from 'react-native';

import { alignStyles, gapStyles } from './layoutStyles';

/** A horizontal group. `gap` is a key of `spacing`, `align` of `alignStyles`; `justify` is a flexbox value. */
export function Row({ gap = 'sm', align = 'center', justify, wrap = false, style, ...viewProps }) {
  const layout = [gapStyles[gap], alignStyles[align], justify && { justifyContent: justify }];
  return <View style={[styles.row, wrap && styles.wrap, layout, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
