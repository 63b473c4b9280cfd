import { StyleSheet } from 'react-native';

import { spacing } from '../../styles';
import { AppText } from './AppText';
import { Card } from './Card';
import { Row } from './Row';

/** Lays out `StatTile`s side by side, and wraps them when their values do not fit. */
export function StatTileRow({ children }) {
  return (
    <Row gap="md" align="stretch" wrap>
      {children}
    </Row>
  );
}

export function StatTile({ value, label }) {
  return (
    <Card accessible role="group" aria-label={`${value} ${label}`} style={styles.tile}>
      <AppText variant="heading">{value}</AppText>
      <AppText variant="small" tone="softInk">
        {label}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minWidth: '28%', maxWidth: '100%', gap: 0, paddingVertical: spacing.md },
});
