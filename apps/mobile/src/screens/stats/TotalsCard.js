import { getYearlyProjection, hasTrendData } from '@dwindle/taper';

import { ListCard, ListRow } from '../../components/common';
import { useFormat } from '../../hooks/useFormat';
import { useProgress } from '../../hooks/useProgress';

export function TotalsCard() {
  const { formatCans, formatCount, formatNumber, formatWholeMoney } = useFormat();
  const progress = useProgress();
  const finishedWeekCount = progress.currentWeek.index;

  return (
    <ListCard>
      <ListRow
        icon="hand-left-outline"
        title={`${formatCans(progress.cansAvoided)} avoided`}
        subtitle={`Against ${formatNumber(progress.plan.baselinePerWeek)} a week before`}
      />
      {hasTrendData(progress) && (
        <ListRow
          icon="wallet-outline"
          title={`${formatWholeMoney(getYearlyProjection(progress))} a year`}
          subtitle="Saved at your recent pace"
        />
      )}
      <ListRow
        icon="calendar-outline"
        title={`${formatCount(progress.weeksOnBudget, 'week')} on budget`}
        subtitle={
          finishedWeekCount === 0
            ? 'Your first week is under way'
            : `Out of ${formatNumber(finishedWeekCount)} so far`
        }
      />
    </ListCard>
  );
}
