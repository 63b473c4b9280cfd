import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Button, Row } from '../../components/common';
import { useSkip } from '../../hooks/useSkip';

export function TodayActions() {
  const navigation = useNavigation();
  const recordSkip = useSkip();

  return (
    <>
      <Row align="stretch">
        <Button
          label="Log drink"
          icon="add"
          onPress={() => navigation.navigate('LogDrink')}
          style={styles.wide}
        />
        <Button
          aria-label="Scan a barcode"
          icon="barcode-outline"
          onPress={() => navigation.navigate('Scanner')}
        />
      </Row>
      <Row align="stretch" wrap>
        <Button
          label="Craving"
          icon="leaf-outline"
          variant="inverse"
          onPress={() => navigation.navigate('CravingReset')}
          style={styles.half}
        />
        <Button
          label="Skipped one"
          icon="hand-left-outline"
          variant="secondary"
          onPress={recordSkip}
          style={styles.half}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  wide: { flex: 1 },
  half: { flexGrow: 1, minWidth: '45%' },
});
