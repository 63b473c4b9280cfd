import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsFocused } from '@react-navigation/native';

import { AppText, Column, Icon, Row, TextLink } from '../../components/common';
import { createStylesHook } from '../../context/ThemeContext';
import { corners, spacing } from '../../styles';

const TITLE = 'Coach needs a connection';

export function ConnectionNotice({ canRetry = false, onRetry, onEdit }) {
  const styles = useStyles();
  const isFocused = useIsFocused();
  useAnnouncement(isFocused && TITLE);

  return (
    <Row gap="md" align="flex-start" style={styles.notice}>
      <Icon name="cloud-offline-outline" tone="amber" size={22} />
      <Column fill>
        <AppText variant="bodyStrong" tone="amber" role="alert">
          {TITLE}
        </AppText>
        <AppText variant="small">
          {canRetry ? 'No reply came. Your message is kept.' : 'Logging still works offline.'}
        </AppText>
        {canRetry && (
          <Row wrap gap="xxl" style={styles.links}>
            <TextLink label="Try again" onPress={onRetry} />
            <TextLink label="Edit message" tone="ink" onPress={onEdit} />
          </Row>
        )}
      </Column>
    </Row>
  );
}

const useStyles = createStylesHook(colors => ({
  notice: {
    ...corners.card,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.amber.tint,
    borderWidth: 1,
    borderColor: colors.amber.fill,
  },
  links: { marginBottom: -spacing.sm },
}));
