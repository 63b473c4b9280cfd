import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { corners, spacing } from '../../styles';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';

/** `tone` is 'green', 'amber' or 'red'. */
export const StatusPill = memo(function StatusPill({ label, tone, icon }) {
  const { colors } = useTheme();
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor: colors[tone].tint }]}>
      {icon && <Icon name={icon} tone={tone} size={14} />}
      <AppText variant="captionStrong" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
});

const styles = StyleSheet.create({
  pill: { ...corners.round, maxWidth: '100%', paddingHorizontal: 10, paddingVertical: spacing.xs },
  label: { flexShrink: 1 },
});
