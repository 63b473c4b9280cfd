import { StyleSheet } from 'react-native';

import { AppText, Card, Row } from '../../components/common';
import { useFormat } from '../../hooks/useFormat';
import { TRIGGER_DETAILS } from '../../utils/triggers';

function listRows({ plan, stats, topTriggers }, formatters) {
  const { formatCans, formatCount, formatMg, formatNumber } = formatters;
  const triggerLabels = topTriggers.map(trigger => TRIGGER_DETAILS[trigger].label);
  return [
    ['Started at', `${formatCans(plan.baselinePerWeek)} a week`],
    ['Goal', plan.goalType === 'stop' ? 'Stop' : `${formatCans(plan.targetPerWeek)} a week`],
    ['Pace', `${formatNumber(plan.paceFactor * 100)}% less a week`],
    ['Now', `Week ${plan.weekIndex}, day ${stats.dayOfWeek}`],
    ['This week', `${formatNumber(stats.usedThisWeek)} of ${formatCans(plan.quota)}`],
    ['Next week', formatCans(plan.nextQuota)],
    ['Caffeine today', `${formatNumber(stats.caffeineTodayMg)} of ${formatMg(plan.dailyLimitMg)}`],
    ['Streak', `${formatCount(stats.currentStreak, 'day')}, longest ${stats.longestStreak}`],
    ['Cans avoided', formatNumber(stats.cansAvoided)],
    ['Cravings resisted', formatNumber(stats.cravingsResisted)],
    ['Top triggers', triggerLabels.join(', ') || 'None yet'],
  ];
}

/** Shows every field of the result of `createCoachSummary`. */
export function SummaryCard({ summary }) {
  const formatters = useFormat();
  return (
    <Card gap="xs">
      {listRows(summary, formatters).map(([label, value]) => (
        <Row key={label} accessible align="flex-start">
          <AppText variant="small" tone="muted" style={styles.label}>
            {label}
          </AppText>
          <AppText variant="label" align="right" style={styles.value}>
            {value}
          </AppText>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  label: { maxWidth: '50%' },
  value: { flex: 1 },
});
