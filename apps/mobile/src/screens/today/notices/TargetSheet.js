import { getFinishWeek } from '@dwindle/taper';

import { Celebration } from '../../../components/Celebration';
import { Button, IconCircle, Sheet, StatTile, StatTileRow } from '../../../components/common';
import { useFormat } from '../../../hooks/useFormat';
import { useProgress } from '../../../hooks/useProgress';

const TITLE = 'You did it';

/** Celebrates reaching the target. Closes with `{ shouldShare: true }` or with no result. */
export function TargetSheet({ onClose }) {
  const progress = useProgress();
  const { formatCans, formatCount, formatMoney, formatNumber } = useFormat();
  const { plan, schedule, cansAvoided, saved } = progress;

  // A schedule that began after a relapse can start above the baseline.
  const start = formatCans(Math.max(plan.baselinePerWeek, schedule.basePerWeek));
  const target = schedule.goalType === 'stop' ? 'none' : formatNumber(schedule.targetPerWeek);
  const duration = formatCount(getFinishWeek(progress).index, 'week');

  return (
    <Sheet
      label={TITLE}
      onClose={onClose}
      footer={
        <>
          <Button
            icon="share-outline"
            label="Share my streak"
            onPress={() => onClose({ shouldShare: true })}
          />
          <Button label="Done" variant="plain" onPress={onClose} />
        </>
      }
    >
      <Celebration title={TITLE} message={`From ${start} a week to ${target} in ${duration}.`}>
        <IconCircle icon="trophy" tone="amber" size={112} />
      </Celebration>
      {cansAvoided > 0 && (
        <StatTileRow>
          <StatTile value={formatNumber(cansAvoided)} label="cans avoided" />
          <StatTile value={formatMoney(saved)} label="kept on the way" />
        </StatTileRow>
      )}
    </Sheet>
  );
}
