import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Card, Divider, ListRow, Row } from '../../components/common';
import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../styles';

const COUNTERS = {
  'Drink logs': records => records.drinkLogs.length,
  Cravings: records => records.cravings.length,
  Goals: records => records.goals.length,
  'Goal photos': records => records.goals.filter(goal => goal.photoUri).length,
  Badges: records => records.badges.length,
};

function PlanRow({ plan }) {
  const { formatCans, formatLongDay } = useFormat();
  if (!plan) {
    return (
      <ListRow
        icon="help-outline"
        title="No plan"
        subtitle="Give your original answers again next. The plan will run from your first log."
      />
    );
  }
  return (
    <ListRow
      icon="trending-down"
      tone="green"
      title={`Plan from ${formatLongDay(plan.startDate)}`}
      subtitle={`Started at ${formatCans(plan.baselinePerWeek)} a week`}
    />
  );
}

function CountRow({ label, backupCount, currentCount }) {
  const { formatNumber } = useFormat();
  const hasCurrentCount = currentCount !== null;
  const currentLabel = hasCurrentCount ? `${currentCount} now, ` : '';

  return (
    <Row
      accessible
      role="group"
      aria-label={`${label}: ${currentLabel}${backupCount} in the backup`}
    >
      <AppText style={styles.label}>{label}</AppText>
      {hasCurrentCount && (
        <AppText tone="muted" style={styles.count}>
          {formatNumber(currentCount)}
        </AppText>
      )}
      <AppText variant="bodyStrong" style={styles.count}>
        {formatNumber(backupCount)}
      </AppText>
    </Row>
  );
}

/** Summarizes the `records` of a backup, beside `currentRecords` unless those are null. */
export const BackupContents = memo(function BackupContents({ records, currentRecords }) {
  return (
    <Card gap="sm" style={styles.card}>
      <PlanRow plan={records.plan} />
      <Divider />
      {currentRecords && (
        <Row justify="flex-end" aria-hidden>
          {['Now', 'Backup'].map(heading => (
            <AppText key={heading} variant="captionStrong" tone="muted" style={styles.count}>
              {heading}
            </AppText>
          ))}
        </Row>
      )}
      {Object.entries(COUNTERS).map(([label, countRecords]) => (
        <CountRow
          key={label}
          label={label}
          backupCount={countRecords(records)}
          currentCount={currentRecords && countRecords(currentRecords)}
        />
      ))}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingTop: spacing.sm },
  label: { flex: 1 },
  count: { minWidth: 60, textAlign: 'right' },
});
