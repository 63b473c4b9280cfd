import { getFinishWeek, listPlannedWeeks } from '@dwindle/taper';
import { StyleSheet } from 'react-native';

import { AppText, Card, Column, Row } from '../../components/common';
import { StepsChart } from '../../components/StepsChart';
import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../styles';
import { describeOutcome } from '../../utils/describePlan';

const CHART_HEIGHT = 72;
const CHART_LABEL_HEIGHT = 24;
const MIN_FUTURE_WEEK_COUNT = 11;

function PlanColumn({ title, progress, futureWeekCount, maxQuota, isMuted = false }) {
  const formatters = useFormat();
  const steps = listPlannedWeeks(progress, futureWeekCount)
    .slice(progress.currentWeek.index)
    .map(({ quota }, index) => ({ quota, isMuted, isLabelled: index === 0 }));
  const [thisWeek, nextWeek] = steps.map(({ quota }) => formatters.formatNumber(quota));

  return (
    <Column fill role="group" aria-label={title}>
      <AppText variant="label" tone={isMuted ? 'muted' : 'link'}>
        {title}
      </AppText>
      <Column style={styles.chart}>
        <StepsChart steps={steps} height={CHART_HEIGHT} maxQuota={maxQuota} />
      </Column>
      <AppText variant="bodyStrong">{thisWeek} this week</AppText>
      <AppText variant="small" tone="muted">
        {nextWeek} next week
      </AppText>
      <AppText variant="small" tone="muted">
        {describeOutcome(progress, formatters)}
      </AppText>
    </Column>
  );
}

/** The steps from this week on under the stored plan and under the draft, on the same axes. */
export function PlanComparison({ progress, preview }) {
  const lastWeekIndex = Math.max(getFinishWeek(progress).index, getFinishWeek(preview).index);
  const axes = {
    futureWeekCount: Math.max(MIN_FUTURE_WEEK_COUNT, lastWeekIndex - progress.currentWeek.index),
    maxQuota: Math.max(1, progress.currentWeek.quota, preview.currentWeek.quota),
  };
  return (
    <Card>
      <Row gap="xl" align="flex-start">
        <PlanColumn isMuted title="Current plan" progress={progress} {...axes} />
        <PlanColumn title="New plan" progress={preview} {...axes} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  // A fixed height puts both charts on one baseline.
  chart: {
    height: CHART_HEIGHT + CHART_LABEL_HEIGHT,
    marginVertical: spacing.xs,
    justifyContent: 'flex-end',
  },
});
