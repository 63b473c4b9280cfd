import { StyleSheet } from 'react-native';

import { AppText, Column, IconCircle, ListCard, ProgressBar, Row } from '../../components/common';
import { useTheme } from '../../context/ThemeContext';
import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../styles';
import { TRIGGER_DETAILS } from '../../utils/triggers';

const MIN_RELIABLE_COUNT = 4;

function ResistRateRow({ trigger, count, resistedCount, resistRate }) {
  const { colors } = useTheme();
  const { formatNumber } = useFormat();
  const { label, icon } = TRIGGER_DETAILS[trigger];
  const percent = `${formatNumber(Math.round(100 * resistRate))}%`;
  const caveat = count < MIN_RELIABLE_COUNT ? ' · too few to tell' : '';
  const detail = `${formatNumber(resistedCount)} of ${formatNumber(count)} resisted${caveat}`;

  return (
    <Row
      gap="md"
      accessible
      role="img"
      aria-label={`${label}: ${percent}, ${detail}`}
      style={styles.row}
    >
      <IconCircle icon={icon} />
      <Column fill gap="xs">
        <Row>
          <Column fill>
            <AppText variant="bodyStrong">{label}</AppText>
          </Column>
          <AppText variant="bodyStrong">{percent}</AppText>
        </Row>
        <ProgressBar label={label} fraction={resistRate} color={colors.green.fill} />
        <AppText variant="small" tone="muted">
          {detail}
        </AppText>
      </Column>
    </Row>
  );
}

/** `ranking` is the result of `rankTriggers`. */
export function ResistRates({ ranking }) {
  return (
    <ListCard>
      {ranking.map(entry => (
        <ResistRateRow key={entry.trigger} {...entry} />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
});
