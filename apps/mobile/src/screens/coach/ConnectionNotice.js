import { useIsFocused } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Row, TextLink, WarningBanner } from '../../components/common';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../styles';

const TITLE = 'Coach needs a connection';

export function ConnectionNotice({ canRetry = false, onRetry, onEdit }) {
  const isFocused = useIsFocused();
  useAnnouncement(isFocused && TITLE);

  return (
    <WarningBanner
      icon="cloud-offline-outline"
      title={TITLE}
      message={canRetry ? 'No reply came. Your message is kept.' : 'Logging still works offline.'}
    >
      {canRetry && (
        <Row wrap gap="xxl" style={styles.links}>
          <TextLink label="Try again" onPress={onRetry} />
          <TextLink label="Edit message" tone="foreground" onPress={onEdit} />
        </Row>
      )}
    </WarningBanner>
  );
}

const styles = StyleSheet.create({
  links: { rowGap: 0, marginBottom: -spacing.sm },
});
