import { addDays, countDaysFree, createSnapshot, deriveProgress } from '@dwindle/taper';
import fc from 'fast-check';

import { projectDay } from '../../dev/watch/watchRecords';
import { receiveWatchActions } from '../../src/actions/watch';
import { THEMES } from '../../src/styles';
import { describeWeek } from '../../src/utils/describeWeek';
import { createFormatters } from '../../src/utils/format';
import { serializeWatchState } from '../../src/watch/protocol';
import { createExampleRecords, TODAY } from '../support/exampleRecords';

const formatters = createFormatters({ languageTag: 'en-GB', regionCode: 'GB' }, 'GBP', TODAY);

// Covers every week of the example plan, and some weeks at its final quota of 0.
const dayArbitrary = fc.nat(130).map(offset => addDays('2027-01-12', offset));
const canCountArbitrary = fc.oneof(fc.constant(0), fc.nat(4));

function createCanActions(firstDay, canCounts) {
  return canCounts.flatMap((canCount, offset) => {
    const day = addDays(firstDay, offset);
    return Array.from({ length: canCount }, (_, index) => ({
      id: `${firstDay}-${offset}-${index}`,
      planId: 'plan-1',
      moment: { at: `${day}T12:00:00.000Z`, day, time: '12:00' },
      drink: { id: 'volt', caffeineMg: 160 },
    }));
  });
}

function storeActions(records, actions) {
  const newLogs = receiveWatchActions(records, { actions })?.put.drinkLogs ?? [];
  return { ...records, drinkLogs: [...records.drinkLogs, ...newLogs] };
}

function derivePhoneFigures(records, today) {
  const progress = deriveProgress(records, today);
  const week = describeWeek(progress.currentWeek, countDaysFree(progress), formatters);
  return {
    ringValue: Number(week.ringValue),
    ringFraction: week.ringFraction,
    ringCaption: week.ringCaption,
    isCanFree: week.ringTone === 'green',
    streak: progress.currentStreak,
  };
}

test('a disconnected watch shows what the phone derives after storing its queue', () => {
  fc.assert(
    fc.property(
      dayArbitrary,
      fc.array(canCountArbitrary, { minLength: 7, maxLength: 7 }),
      fc.array(canCountArbitrary, { minLength: 1, maxLength: 15, size: 'max' }),
      (syncDay, storedCounts, queuedCounts) => {
        const storedActions = createCanActions(addDays(syncDay, -6), storedCounts);
        const records = storeActions(createExampleRecords([]), storedActions);
        const snapshot = createSnapshot(records, syncDay, THEMES.peach);
        const state = JSON.parse(serializeWatchState(snapshot, records, formatters));
        const queue = createCanActions(syncDay, queuedCounts);
        const today = addDays(syncDay, queuedCounts.length - 1);

        expect(projectDay({ state, queue }, today)).toMatchObject(
          derivePhoneFigures(storeActions(records, queue), today)
        );
      }
    )
  );
});
