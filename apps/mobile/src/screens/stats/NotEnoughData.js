import { MIN_TREND_DAY_COUNT } from '@dwindle/taper';

import { EmptyState } from '../../components/common';
import { useProgress } from '../../hooks/useProgress';

export function NotEnoughData() {
  const { dayIndex } = useProgress();
  const remainingDayCount = MIN_TREND_DAY_COUNT - (dayIndex + 1);
  const startPhrase = remainingDayCount === 1 ? 'tomorrow' : `in ${remainingDayCount} days`;

  return (
    <EmptyState
      icon="bar-chart-outline"
      title="Not enough data yet"
      message={`Weekly and monthly trends, your yearly savings and tips start ${startPhrase}.`}
    />
  );
}
