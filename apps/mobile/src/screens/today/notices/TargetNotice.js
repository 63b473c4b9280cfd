import { getFinishWeek } from '@dwindle/taper';
import { useNavigation } from '@react-navigation/native';

import { Button } from '../../../components/common';
import { useFormat } from '../../../hooks/useFormat';
import { useProgress } from '../../../hooks/useProgress';
import { NoticeCard } from './NoticeCard';

export function TargetNotice({ onDismiss }) {
  const navigation = useNavigation();
  const progress = useProgress();
  const { formatCans, formatCount, formatMoney, formatNumber } = useFormat();
  const { plan, schedule, saved } = progress;

  // A schedule that began after a relapse can start, and even end, above the baseline.
  const start = formatCans(Math.max(plan.baselinePerWeek, schedule.basePerWeek));
  const target = schedule.goalType === 'stop' ? 'none' : formatNumber(schedule.targetPerWeek);
  const duration = formatCount(getFinishWeek(progress).index, 'week');
  const savings = saved > 0 ? `, with ${formatMoney(saved)} kept` : '';

  return (
    <NoticeCard
      isHighlighted
      icon="trophy"
      title="You reached your goal"
      message={`From ${start} a week to ${target} in ${duration}${savings}. You did that one step at a time.`}
      onDismiss={onDismiss}
    >
      <Button
        icon="share-outline"
        label="Share it"
        variant="secondary"
        onPress={() => navigation.navigate('ShareCard')}
      />
    </NoticeCard>
  );
}
