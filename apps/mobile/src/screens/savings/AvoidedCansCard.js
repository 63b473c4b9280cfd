import { StyleSheet, View } from 'react-native';

import { CanIcon } from '../../components/CanIcon';
import { AppText, Card, Row } from '../../components/common';
import { useTheme } from '../../context/ThemeContext';
import { useFormat } from '../../hooks/useFormat';
import { useLayoutWidth } from '../../hooks/useLayoutWidth';
import { useProgress } from '../../hooks/useProgress';

const CAN_HEIGHT = 38;
const CAN_WIDTH = CAN_HEIGHT / 2;
const CAN_GAP = 6;
const MAX_ROW_COUNT = 2;

/** Draws one can for each can avoided, up to `MAX_ROW_COUNT` rows. A partial can is faded. */
export function AvoidedCansCard() {
  const { colors } = useTheme();
  const { cansAvoided } = useProgress();
  const { formatCans, formatNumber } = useFormat();
  const [gridWidth, handleLayout] = useLayoutWidth();

  if (cansAvoided === 0) return null;

  const columnCount = Math.floor((gridWidth + CAN_GAP) / (CAN_WIDTH + CAN_GAP));
  const iconCount = Math.min(Math.ceil(cansAvoided), columnCount * MAX_ROW_COUNT);
  const overflowCount = cansAvoided - iconCount;

  return (
    <Card accessible role="img" aria-label={`${formatCans(cansAvoided)} you did not buy`}>
      <Row justify="space-between" wrap>
        <AppText variant="bodyStrong">Cans you did not buy</AppText>
        {iconCount > 0 && overflowCount > 0 && (
          <AppText variant="small" tone="muted">
            +{formatNumber(overflowCount)} more
          </AppText>
        )}
      </Row>
      <View style={styles.grid} onLayout={handleLayout}>
        {Array.from({ length: iconCount }, (_, index) => (
          <View key={index} style={index + 1 > cansAvoided && styles.partialCan}>
            <CanIcon color={colors.action[1]} height={CAN_HEIGHT} />
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { minHeight: CAN_HEIGHT, flexDirection: 'row', flexWrap: 'wrap', gap: CAN_GAP },
  partialCan: { opacity: 0.35 },
});
