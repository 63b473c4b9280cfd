import { Children, memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles';
import { AppText } from './AppText';
import { Card } from './Card';
import { Row } from './Row';

/** Lays out `StatTile`s in equal columns, and wraps them when their values do not fit. */
export function StatTileRow({ children }) {
  const tiles = Children.toArray(children);
  // Just under an equal share, so that rounding cannot cause a wrap.
  const minWidth = `${99.9 / tiles.length}%`;

  return (
    <Row gap="none" align="stretch" wrap style={styles.row}>
      {tiles.map(tile => (
        <View key={tile.key} style={[styles.cell, { minWidth }]}>
          {tile}
        </View>
      ))}
    </Row>
  );
}

export const StatTile = memo(function StatTile({ value, label }) {
  return (
    <Card accessible role="group" aria-label={`${value} ${label}`} style={styles.tile}>
      <AppText variant="heading">{value}</AppText>
      <AppText variant="small" tone="muted">
        {label}
      </AppText>
    </Card>
  );
});

const styles = StyleSheet.create({
  row: { margin: -spacing.md / 2 },
  cell: { flexGrow: 1, maxWidth: '100%', padding: spacing.md / 2 },
  tile: { flexGrow: 1, gap: 0, paddingVertical: spacing.md, paddingRight: spacing.xs },
});
