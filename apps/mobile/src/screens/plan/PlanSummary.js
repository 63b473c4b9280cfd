import { getFinishWeek, listPlannedWeeks } from '@dwindle/taper';

import { AppText, Card, Column, StatTile, StatTileRow } from '../../components/common';
import { PACE_DETAILS } from '../../components/planFields/PaceField';
import { StepsChart } from '../../components/StepsChart';
import { useFormat } from '../../hooks/useFormat';
import { describeTarget } from '../../utils/describePlan';

const MAX_PAST_BAR_COUNT = 15;

/** Lists the chart's bars: the whole taper once it is finished, otherwise recent and planned weeks. */
function listChartSteps(progress, finishWeek) {
  const weeks = listPlannedWeeks(progress).slice(0, finishWeek.index + 1);
  if (progress.isAtTarget) return weeks;
  const currentIndex = progress.currentWeek.index;
  return weeks.slice(Math.max(0, currentIndex - MAX_PAST_BAR_COUNT)).map(week => ({
    ...week,
    isMuted: week.index < currentIndex,
    isLabelled: week.index === currentIndex,
  }));
}

export function PlanSummary({ progress }) {
  const formatters = useFormat();
  const { formatLongDay, formatNumber } = formatters;
  const { currentWeek, isAtTarget, schedule, weeksOnBudget } = progress;
  const finishWeek = getFinishWeek(progress);
  const steps = listChartSteps(progress, finishWeek);

  const target = describeTarget(schedule, formatters);
  const finishDay = formatLongDay(finishWeek.startDate);
  const paceTitle = PACE_DETAILS[schedule.paceFactor].title;
  const weekCount = Math.abs(finishWeek.index - currentWeek.index);
  const weekUnit = weekCount === 1 ? 'week' : 'weeks';

  return (
    <>
      <Card>
        <Column>
          <AppText variant="heading" role="heading" aria-level={2}>
            {isAtTarget ? `Your budget is down to ${target}` : `Down to ${target} by ${finishDay}`}
          </AppText>
          <AppText variant="small" tone="muted">
            {isAtTarget
              ? `Since ${finishDay}. Your plan stays here.`
              : `${paceTitle} pace. A week over budget repeats its step.`}
          </AppText>
        </Column>
        <StepsChart
          steps={steps}
          startCaption={`Week ${steps[0].index}`}
          endCaption={`Week ${finishWeek.index}`}
        />
      </Card>
      {currentWeek.index > 0 && (
        <StatTileRow>
          <StatTile
            value={`${formatNumber(weeksOnBudget)} of ${formatNumber(currentWeek.index)}`}
            label="weeks on budget"
          />
          {weekCount > 0 && (
            <StatTile
              value={formatNumber(weekCount)}
              label={`${weekUnit} ${isAtTarget ? 'on this step' : 'to go'}`}
            />
          )}
        </StatTileRow>
      )}
    </>
  );
}
