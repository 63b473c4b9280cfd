import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Button, Row } from '../../components/common';
import { SkipButton } from '../../components/SkipButton';
import { useSizeClass } from '../../hooks/useSizeClass';

export function TodayActions() {
  const navigation = useNavigation();
  const { isNarrow } = useSizeClass();
  const pairStyle = isNarrow ? styles.contentWidth : styles.fill;

  return (
    <>
      <Row align="stretch">
        <Button
          label="Log drink"
          icon="add"
          onPress={() => navigation.navigate('LogDrink')}
          style={styles.fill}
        />
        <Button
          aria-label="Scan a barcode"
          icon="barcode-outline"
          onPress={() => navigation.navigate('Scanner')}
        />
      </Row>
      <Row align="stretch" wrap={isNarrow}>
        <Button
          label="Craving"
          icon="leaf-outline"
          variant="inverse"
          onPress={() => navigation.navigate('CravingReset')}
          style={pairStyle}
        />
        <SkipButton style={pairStyle} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  contentWidth: { flexGrow: 1, minWidth: '45%' },
});
