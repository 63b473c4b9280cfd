import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../styles';
import { Card } from './Card';
import { Divider } from './Divider';

/** A card that draws a divider between its children. */
export function ListCard({ children, ...viewProps }) {
  return (
    <Card style={styles.card} {...viewProps}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs, gap: 0 },
});
