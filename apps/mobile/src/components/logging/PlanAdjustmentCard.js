import { getTargetQuota, getWeekOf, isOverQuota, listPlannedWeeks } from '@dwindle/taper';

import { useFormat } from '../../hooks/useFormat';
import { AppText, Card } from '../common';
import { StepsChart } from '../StepsChart';

const VISIBLE_WEEK_COUNT = 4;
const NAME_BY_WEEK_OFFSET = { '-1': 'Last week', 0: 'This week', 1: 'Next' };

function getHeadline(progress, week, formatNumber) {
  if (!isOverQuota(week)) return 'This fits your week. Your plan is unchanged.';
  const quota = formatNumber(week.quota);
  if (week.quota <= getTargetQuota(progress.schedule)) return 'Your plan carries on as it is';
  return `Your plan gives you another week at ${quota}`;
}

/** Shows how the weeks from the one containing `day` stand in `progress`. */
export function PlanAdjustmentCard({ progress, day }) {
  const { formatCount, formatNumber } = useFormat();
  const logWeek = getWeekOf(progress, day);
  const highlightedIndex = isOverQuota(logWeek) ? logWeek.index + 1 : logWeek.index;

  const steps = listPlannedWeeks(progress, VISIBLE_WEEK_COUNT)
    .slice(logWeek.index, logWeek.index + VISIBLE_WEEK_COUNT)
    .map(({ index, quota, adjusted }) => {
      const name = NAME_BY_WEEK_OFFSET[index - progress.currentWeek.index] ?? `Week ${index}`;
      const isHeld = adjusted && index > logWeek.index;
      return {
        quota,
        caption: isHeld ? `${name} · held` : name,
        isMuted: index !== highlightedIndex,
      };
    });

  return (
    <Card>
      <AppText variant="bodyStrong">{getHeadline(progress, logWeek, formatNumber)}</AppText>
      {steps.some(step => step.quota > 0) && <StepsChart steps={steps} height={56} />}
      <AppText variant="small" tone="muted">
        {progress.badgeDays > 0
          ? `You keep your ${formatCount(progress.badgeDays, 'badge day')}.`
          : 'Nothing goes back to zero.'}
      </AppText>
    </Card>
  );
}
