import { StyleSheet } from 'react-native';

import { AppText, Button, Card, Row, Spinner } from '../../components/common';
import { useAnnouncement } from '../../hooks/useAnnouncement';

const LOOKUP_TEXT = 'Looking it up online…';

/** The alternatives to scanning, or the progress of a server lookup. */
export function ScannerActions({ scanner }) {
  useAnnouncement(scanner.isFetching && LOOKUP_TEXT);

  if (scanner.isFetching) {
    return (
      <Card>
        <Row justify="center">
          <Spinner tone="link" />
          <AppText variant="bodyStrong" role="status">
            {LOOKUP_TEXT}
          </AppText>
        </Row>
        <Button variant="secondary" label="Skip and type it in" onPress={scanner.skipLookup} />
      </Card>
    );
  }

  return (
    <>
      {scanner.hasRepeatedRead && (
        <Button icon="refresh" label="Same can: open it again" onPress={scanner.reopenBarcode} />
      )}
      <Row align="stretch" wrap>
        <Button
          variant="secondary"
          icon="keypad-outline"
          label="Type the digits"
          onPress={scanner.typeBarcode}
          style={styles.button}
        />
        <Button
          variant="secondary"
          icon="search"
          label="Search"
          onPress={scanner.switchToSearch}
          style={styles.button}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
