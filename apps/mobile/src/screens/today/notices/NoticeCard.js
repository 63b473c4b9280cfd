import { StyleSheet } from 'react-native';

import {
  ActionGradient,
  AppText,
  Card,
  IconButton,
  IconCircle,
  Row,
} from '../../../components/common';
import { corners, spacing } from '../../../styles';

/**
 * The frame of a `TodayNotice`. `children` are its controls. `onDismiss` adds a close button, and
 * `isHighlighted` draws the card on the action gradient.
 */
export function NoticeCard({ icon, title, message, isHighlighted = false, onDismiss, children }) {
  const titleTone = isHighlighted ? 'onAction' : 'foreground';
  const messageTone = isHighlighted ? 'onAction' : 'muted';

  return (
    <Card gap="sm" role="region" aria-label={title} style={styles.card}>
      {isHighlighted && <ActionGradient style={[StyleSheet.absoluteFill, corners.card]} />}
      <Row gap="md">
        <IconCircle icon={icon} tone="amber" size={36} />
        <AppText
          variant="subheading"
          tone={titleTone}
          role="heading"
          aria-level={2}
          style={styles.title}
        >
          {title}
        </AppText>
        {onDismiss && (
          <IconButton
            isPlain
            icon="close"
            label="Close this card"
            tone={messageTone}
            onPress={onDismiss}
            style={styles.closeButton}
          />
        )}
      </Row>
      <AppText variant="small" tone={messageTone}>
        {message}
      </AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.md },
  title: { flex: 1 },
  // The touch target is larger than the icon, and extends into the card's padding.
  closeButton: { marginVertical: -spacing.xs, marginHorizontal: -spacing.md },
});
