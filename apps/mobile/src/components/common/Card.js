import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { corners, spacing } from '../../styles';
import { gapStyles } from './layoutStyles';
import { IsOnCardContext, useSurfaceStyle } from './Surface';

/** A rounded surface: raised on the backdrop, inset inside a sheet or another card. */
export function Card({ gap = 'md', style, children, ...viewProps }) {
  const surfaceStyle = useSurfaceStyle();
  const isInset = useContext(IsOnCardContext);
  return (
    <View style={[styles.card, surfaceStyle, gapStyles[gap], style]} {...viewProps}>
      <IsOnCardContext value={!isInset}>{children}</IsOnCardContext>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...corners.card, padding: spacing.lg },
});
