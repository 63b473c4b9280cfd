import { addDays, DAYS_PER_YEAR } from '@dwindle/taper';
import { StyleSheet } from 'react-native';

import { AppText, IconCircle, ListCard, Row } from '../../components/common';
import { useFormat } from '../../hooks/useFormat';
import { useProgress } from '../../hooks/useProgress';
import { spacing } from '../../styles';

const MAX_FORECAST_YEARS = 50;

function formatForecast(dayCount, today, { formatLongDay }) {
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Tomorrow';
  if (dayCount > MAX_FORECAST_YEARS * DAYS_PER_YEAR) return `Over ${MAX_FORECAST_YEARS} years`;
  return formatLongDay(addDays(today, dayCount));
}

/** Shows the date `dayCount` days from today, or `emptyText` if `dayCount` is null. */
function ForecastRow({ label, dayCount, emptyText, icon, tone }) {
  const { today } = useProgress();
  const formatters = useFormat();

  return (
    <Row gap="md" accessible style={styles.row}>
      <IconCircle icon={icon} tone={tone} />
      <Row gap="xs" justify="space-between" wrap style={styles.texts}>
        <AppText>{label}</AppText>
        {dayCount === null ? (
          <AppText variant="small" tone="muted">
            {emptyText}
          </AppText>
        ) : (
          <AppText variant="bodyStrong">{formatForecast(dayCount, today, formatters)}</AppText>
        )}
      </Row>
    </Row>
  );
}

/** `forecast` is the result of `forecastActiveGoal`. */
export function ForecastCard({ forecast }) {
  return (
    <ListCard>
      <ForecastRow
        label="At your recent pace"
        dayCount={forecast.recentPaceDayCount}
        emptyText="Keep skipping to see an estimate"
        icon="calendar-outline"
      />
      <ForecastRow
        label="If you follow your plan"
        dayCount={forecast.planDayCount}
        emptyText="No date with this plan and price"
        icon="trending-down-outline"
        tone="green"
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  texts: { flex: 1 },
});
