import { StyleSheet } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { useFormat } from '../../hooks/useFormat';
import { AppText } from './AppText';
import { Column } from './Column';
import { IconButton } from './IconButton';
import { Row } from './Row';

/** A large number between minus and plus buttons. `unit` is its caption, such as 'cans a day'. */
export function Stepper({ value, min, max, step, unit, onChange }) {
  const { formatNumber } = useFormat();
  const { screenReader } = useServices();

  function changeValue(nextValue) {
    onChange(nextValue);
    screenReader.announceText(formatNumber(nextValue));
  }

  return (
    <Row>
      <IconButton
        icon="remove"
        label="Fewer"
        isRepeatable
        disabled={value <= min}
        onPress={() => changeValue(Math.max(min, value - step))}
        style={styles.button}
      />
      <Column fill align="center" accessible>
        <AppText variant="display">{formatNumber(value)}</AppText>
        <AppText tone="muted" align="center">
          {unit}
        </AppText>
      </Column>
      <IconButton
        icon="add"
        label="More"
        isRepeatable
        disabled={value >= max}
        onPress={() => changeValue(Math.min(max, value + step))}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { width: 56, height: 56 },
});
