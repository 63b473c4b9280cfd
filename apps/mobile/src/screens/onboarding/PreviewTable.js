import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, ListCard, Row, TextLink } from '../../components/common';
import { useFormat } from '../../hooks/useFormat';
import { sizes, spacing } from '../../styles';

const COLLAPSED_WEEK_COUNT = 5;

export function PreviewTable({ weeks }) {
  const { formatCans, formatDay } = useFormat();
  const [isExpanded, setIsExpanded] = useState(weeks.length <= COLLAPSED_WEEK_COUNT + 1);
  const visibleWeeks = isExpanded ? weeks : weeks.slice(0, COLLAPSED_WEEK_COUNT);

  return (
    <ListCard>
      {visibleWeeks.map(({ index, startDate, quota }) => {
        const dateText = index === 0 ? 'Your starting week' : `From ${formatDay(startDate)}`;
        return (
          <Row
            key={index}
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
      })}
      {!isExpanded && (
        <TextLink
          label={`Show all ${weeks.length} weeks`}
          variant="bodyStrong"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, paddingVertical: spacing.sm },
  date: { flex: 1 },
});
