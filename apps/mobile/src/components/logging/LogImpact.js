import { getDaySummary, getLimitLevel, getWeekOf, isOverQuota } from '@dwindle/taper';

import { useFormat } from '../../hooks/useFormat';
import { LIMIT_LEVEL_LABELS } from '../../utils/limitLevels';
import { BedtimeNote } from '../BedtimeNote';
import { AppText, Column, Row } from '../common';
import { useLogPreview } from './useLogPreview';

function Total({ label, value, limit, warning, warningTone }) {
  return (
    <Column fill accessible>
      <AppText variant="caption" tone="muted">
        {label} becomes
      </AppText>
      <AppText variant="subheading">
        {value}{' '}
        <AppText variant="label" tone="muted">
          of {limit}
        </AppText>
      </AppText>
      {warning && (
        <AppText variant="captionStrong" tone={warningTone}>
          {warning}
        </AppText>
      )}
    </Column>
  );
}

/** Shows what saving `log` would do to its day, its week and bedtime. */
export function LogImpact({ log }) {
  const { formatCans, formatMg, formatNumber, formatRelativeDay } = useFormat();
  const { drinkLogs, progress } = useLogPreview(log);
  const { dailyLimitMg } = progress.plan;
  const { caffeineMg } = getDaySummary(progress, log.day);
  const week = getWeekOf(progress, log.day);

  return (
    <>
      <Row align="flex-start">
        <Total
          label={formatRelativeDay(log.day)}
          value={formatMg(caffeineMg)}
          limit={formatNumber(dailyLimitMg)}
          warning={getLimitLevel(caffeineMg, dailyLimitMg) === 'red' && LIMIT_LEVEL_LABELS.red}
          warningTone="red"
        />
        <Total
          label={week === progress.currentWeek ? 'This week' : `Week ${week.index}`}
          value={formatNumber(week.used)}
          limit={formatCans(week.quota)}
          warning={isOverQuota(week) && 'Over budget'}
          warningTone="amber"
        />
      </Row>
      {log.day === progress.today && <BedtimeNote drinkLogs={drinkLogs} />}
    </>
  );
}
