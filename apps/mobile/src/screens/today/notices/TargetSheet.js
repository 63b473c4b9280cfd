import { getFinishWeek } from '@dwindle/taper';
import { StyleSheet } from 'react-native';

import { Celebration } from '../../../components/Celebration';
import {
  ActionGradient,
  Button,
  Icon,
  Sheet,
  StatTile,
  StatTileRow,
} from '../../../components/common';
import { useFormat } from '../../../hooks/useFormat';
import { useProgress } from '../../../hooks/useProgress';
import { corners } from '../../../styles';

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
        <ActionGradient style={styles.disc}>
          <Icon name="trophy" tone="onAction" size={56} />
        </ActionGradient>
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

const styles = StyleSheet.create({
  disc: {
    ...corners.round,
    width: 112,
    height: 112,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
