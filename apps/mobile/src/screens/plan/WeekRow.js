import { getWeekOf, getWeekRange, hasEstimateInWeek, isOverQuota } from '@dwindle/taper';
import { StyleSheet } from 'react-native';

import { AppText, Column, Row, StatusPill } from '../../components/common';
import { useFormat } from '../../hooks/useFormat';
import { useProgress } from '../../hooks/useProgress';
import { spacing } from '../../styles';

const HELD_TAG = { label: 'Held', tone: 'amber', icon: 'pause' };
const NEW_SCHEDULE_TAG = { label: 'New start', tone: 'green', icon: 'refresh' };

function getWeekTag(progress, week) {
  if (week.adjusted) return HELD_TAG;
  const startsSchedule = progress.plan.schedules.some(
    ({ from }) => getWeekOf(progress, from).index === week.index
  );
  return startsSchedule ? NEW_SCHEDULE_TAG : null;
}

function getWeekStatus({ currentWeek }, week, { formatNumber }) {
  if (isOverQuota(week))
    return { label: `${formatNumber(week.used - week.quota)} over`, tone: 'amber' };
  if (week.index === currentWeek.index) return { label: 'This week', tone: 'link' };
  return week.index < currentWeek.index ? { label: 'On budget', tone: 'green' } : null;
}

function describeUsage(progress, week, { formatCans, formatNumber }) {
  const isUnstarted = week.index > progress.currentWeek.index && week.used === 0;
  if (isUnstarted) return formatCans(week.quota);
  const qualifier = hasEstimateInWeek(progress, week.index) ? 'about ' : '';
  if (week.quota === 0) return qualifier + formatCans(week.used);
  return `${qualifier}${formatNumber(week.used)} of ${formatCans(week.quota)}`;
}

export function WeekRow({ week }) {
  const progress = useProgress();
  const formatters = useFormat();
  const { from, to } = getWeekRange(week);
  const dates = formatters.formatDayRange(from, to);
  const usage = describeUsage(progress, week, formatters);
  const tag = getWeekTag(progress, week);
  const status = getWeekStatus(progress, week, formatters);
  const summary = [`Week ${week.index}: ${usage}`, tag?.label, status?.label, dates];

  return (
    <Column
      accessible
      role="group"
      aria-label={summary.filter(Boolean).join('. ')}
      style={styles.row}
    >
      <Row justify="space-between" wrap style={styles.line}>
        <Row>
          <AppText variant="bodyStrong">Week {week.index}</AppText>
          {tag && <StatusPill {...tag} />}
        </Row>
        <AppText variant="bodyStrong">{usage}</AppText>
      </Row>
      <Row justify="space-between" wrap style={styles.line}>
        <AppText variant="small" tone="muted">
          {dates}
        </AppText>
        {status && (
          <AppText variant="label" tone={status.tone}>
            {status.label}
          </AppText>
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
  line: { rowGap: 0 },
});
