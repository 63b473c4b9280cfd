import { getCaffeinePeriod, getCaffeineTrend } from '@dwindle/taper';
import { StyleSheet } from 'react-native';

import {
  AppText,
  Card,
  Column,
  IconButton,
  Note,
  Row,
  StatusPill,
} from '../../../components/common';
import { useRecords } from '../../../context/StoreContext';
import { useFormat } from '../../../hooks/useFormat';
import { useProgress } from '../../../hooks/useProgress';
import { spacing } from '../../../styles';
import { CaffeineChart } from './CaffeineChart';
import {
  describeChart,
  describeIntake,
  describeRange,
  describeStatus,
  describeTotal,
} from './describePeriod';
import { listChartBars } from './listChartBars';

function PeriodHeading({ period, onSelectDay }) {
  const formatters = useFormat();

  return (
    <Column>
      <Row gap="none" style={styles.totalRow}>
        <Column fill>
          <AppText variant="heading">{describeTotal(period, formatters)}</AppText>
        </Column>
        <IconButton
          isPlain
          isRepeatable
          icon="chevron-back"
          label={`Previous ${period.unit}`}
          disabled={period.previousDay === null}
          onPress={() => onSelectDay(period.previousDay)}
        />
        <IconButton
          isPlain
          isRepeatable
          icon="chevron-forward"
          label={`Next ${period.unit}`}
          disabled={period.nextDay === null}
          onPress={() => onSelectDay(period.nextDay)}
        />
      </Row>
      <AppText variant="small" tone="muted" style={styles.range}>
        of {formatters.formatMg(period.limitMg)} · {describeRange(period, formatters)}
      </AppText>
    </Column>
  );
}

/**
 * The caffeine of the 'day', 'week' or 'month' (`unit`) that contains `day`. A null `day` selects
 * the current period, so the card follows a change of day.
 */
export function CaffeinePeriodCard({ unit, day, onSelectDay }) {
  const formatters = useFormat();
  const progress = useProgress();
  const drinkLogs = useRecords('drinkLogs');

  const period = getCaffeinePeriod(progress, unit, day ?? progress.today);
  const trendPercent = getCaffeineTrend(progress, period);

  function selectDay(selectedDay) {
    const isCurrentPeriod = getCaffeinePeriod(progress, unit, selectedDay).nextDay === null;
    onSelectDay(isCurrentPeriod ? null : selectedDay);
  }

  return (
    <Card gap="xs">
      <PeriodHeading period={period} onSelectDay={selectDay} />
      <CaffeineChart
        bars={listChartBars(period, drinkLogs, formatters)}
        limitMg={progress.plan.dailyLimitMg}
        summary={describeChart(period, formatters)}
      />
      <Column gap="sm">
        <Row wrap>
          <Column style={styles.intake}>
            <AppText variant="small" tone="muted">
              {describeIntake(period, trendPercent, formatters)}
            </AppText>
          </Column>
          <StatusPill {...describeStatus(period, formatters)} />
        </Row>
        {period.hasEstimate && (
          <Note>Dashed bars are your estimate for the days you were away.</Note>
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The negative margins offset the empty space in the chevrons' touch targets.
  totalRow: { marginTop: -spacing.sm, marginRight: -spacing.md },
  range: { marginTop: -spacing.sm, pointerEvents: 'none' },
  intake: { flexGrow: 1, flexBasis: '58%' },
});
