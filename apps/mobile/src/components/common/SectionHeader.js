import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../styles';
import { AppText } from './AppText';
import { Row } from './Row';
import { TextLink } from './TextLink';

export const SectionHeader = memo(function SectionHeader({ title, linkLabel, onLinkPress }) {
  return (
    <Row justify="space-between" style={linkLabel ? styles.withLink : styles.withoutLink}>
      <AppText variant="subheading" role="heading" aria-level={2} style={styles.title}>
        {title}
      </AppText>
      {linkLabel && <TextLink label={linkLabel} onPress={onLinkPress} />}
    </Row>
  );
});

const styles = StyleSheet.create({
  // The link's touch target is taller than the title, and overlaps the gaps around the row.
  withLink: { marginTop: -6, marginBottom: -10 },
  withoutLink: { marginTop: spacing.xs },
  title: { flexShrink: 1 },
});
