import { StyleSheet } from 'react-native';

import { AppText, Row } from '../../components/common';
import { ExpandableList } from '../../components/ExpandableList';
import { useFormat } from '../../hooks/useFormat';
import { sizes, spacing } from '../../styles';

function PreviewRow({ index, startDate, quota }) {
  const { formatCans, formatDay } = useFormat();
  const dateText = index === 0 ? 'Your starting week' : `From ${formatDay(startDate)}`;

  return (
    <Row
      gap="md"
      accessible
      role="group"
      aria-label={`Week ${index}: ${formatCans(quota)}. ${dateText}`}
      style={styles.row}
    >
      <AppText variant="bodyStrong">Week {index}</AppText>
      <AppText variant="small" tone="muted" style={styles.date}>
        {dateText}
      </AppText>
      <AppText variant="bodyStrong">{formatCans(quota)}</AppText>
    </Row>
  );
}

export function PreviewTable({ weeks }) {
  return (
    <ExpandableList
      items={weeks}
      pluralName="weeks"
      collapsedCount={5}
      renderItem={week => <PreviewRow key={week.index} {...week} />}
    />
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, paddingVertical: spacing.sm },
  date: { flex: 1 },
});
