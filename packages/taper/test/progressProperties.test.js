import fc from 'fast-check';

import {
  applyAdjustment,
  getDaySummary,
  listPlannedWeeks,
  previewPlanChange,
} from '../src/index.js';
import { createLog, deriveOnDay, getDay, listQuotas } from './support/examplePlan.js';
import {
  adjustmentArbitrary,
  dayIndexArbitrary,
  recordsArbitrary,
} from './support/historyArbitraries.js';
import { deriveReferenceProgress } from './support/referenceProgress.js';

/** Calls `assertion(records, todayIndex, ...extraValues)` on generated histories. */
function checkHistories(assertion, ...extraArbitraries) {
  const property = fc.property(recordsArbitrary, dayIndexArbitrary, ...extraArbitraries, assertion);
  fc.assert(property, { seed: 2027, numRuns: 300 });
}

function listDaySummaries(progress, dayCount) {
  return Array.from({ length: dayCount }, (_, index) => getDaySummary(progress, getDay(index)));
}

test('progress equals that of the naive reference', () => {
  checkHistories((records, todayIndex) => {
    const { saved, slipLogIds, ...expected } = deriveReferenceProgress(records, getDay(todayIndex));
    const progress = deriveOnDay(todayIndex, records);
    expect(progress).toMatchObject(expected);
    expect(progress.slipLogIds).toEqual(slipLogIds);
    expect(progress.saved).toBeCloseTo(saved, 6);
  });
});

test('deriving progress leaves the records unchanged', () => {
  checkHistories((records, todayIndex) => {
    const serializedRecords = JSON.stringify(records);
    deriveOnDay(todayIndex, records);
    expect(JSON.stringify(records)).toBe(serializedRecords);
  });
});

test('the savings of the days add up to the total', () => {
  checkHistories((records, todayIndex) => {
    const progress = deriveOnDay(todayIndex, records);
    const total = listDaySummaries(progress, 70).reduce((sum, { saved }) => sum + saved, 0);
    expect(total).toBeCloseTo(progress.netSaved, 6);
  });
});

test('quotas never rise without an adjustment', () => {
  checkHistories((records, todayIndex) => {
    const plan = { ...records.plan, schedules: [] };
    const quotas = listQuotas(listPlannedWeeks(deriveOnDay(todayIndex, { ...records, plan })));
    expect(quotas).toEqual([...quotas].sort((first, second) => second - first));
  });
});

test('one more can never adds to the money saved', () => {
  checkHistories((records, todayIndex, logDayIndex) => {
    const drinkLogs = [...records.drinkLogs, createLog(logDayIndex)];
    const { saved } = deriveOnDay(todayIndex, { ...records, drinkLogs });
    expect(saved).toBeLessThanOrEqual(deriveOnDay(todayIndex, records).saved);
  }, dayIndexArbitrary);
});

test('an adjustment changes no finished day', () => {
  checkHistories((records, todayIndex, adjustment) => {
    const plan = applyAdjustment(records.plan, adjustment, getDay(todayIndex));
    const adjustedProgress = deriveOnDay(todayIndex, { ...records, plan });
    expect(listDaySummaries(adjustedProgress, todayIndex)).toEqual(
      listDaySummaries(deriveOnDay(todayIndex, records), todayIndex)
    );
  }, adjustmentArbitrary);
});

test('the preview of an adjustment equals its result', () => {
  checkHistories((records, todayIndex, adjustment) => {
    const plan = applyAdjustment(records.plan, adjustment, getDay(todayIndex));
    const preview = previewPlanChange(deriveOnDay(todayIndex, records), plan);
    expect(listPlannedWeeks(preview)).toEqual(
      listPlannedWeeks(deriveOnDay(todayIndex, { ...records, plan }))
    );
  }, adjustmentArbitrary);
});

test('planned weeks equal the derived weeks when nothing more is logged', () => {
  checkHistories((records, todayIndex) => {
    const today = getDay(todayIndex);
    const schedules = records.plan.schedules.filter(({ from }) => from <= today);
    const pastRecords = {
      plan: { ...records.plan, schedules },
      drinkLogs: records.drinkLogs.filter(({ day }) => day <= today),
    };
    const plannedWeeks = listPlannedWeeks(deriveOnDay(todayIndex, pastRecords));
    const { weeks } = deriveOnDay((plannedWeeks.length - 2) * 7, pastRecords);
    expect(plannedWeeks).toEqual(weeks);
  });
});
