import { StyleSheet } from 'react-native';

import { spacing } from '../../styles';
import { AppText } from './AppText';
import { Card } from './Card';
import { Column } from './Column';
import { IconCircle } from './IconCircle';

/** An empty, locked or failed state. `illustration` replaces `icon`; `children` are its buttons. */
export function EmptyState({ icon, illustration, title, message, children }) {
  return (
    <Card gap="lg" style={styles.card}>
      <Column gap="sm">
        <Column align="center">
          {illustration ?? <IconCircle icon={icon} tone="link" size={64} />}
        </Column>
        <AppText variant="subheading" align="center" role="heading" aria-level={2}>
          {title}
        </AppText>
        <AppText tone="muted" align="center">
          {message}
        </AppText>
      </Column>
      {children && <Column gap="sm">{children}</Column>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xxl },
});
