import { deriveProgress } from '@dwindle/taper';

import { createSampleRecords } from '../../dev/samples/createSampleRecords';
import { getNextDecrease } from '../../src/utils/savingsDecrease';

const TODAY = '2027-01-06';

/** Two days without a can save 10.00; each can today beyond the second takes 2.50 from that. */
function deriveWithCansToday(canCount, plan) {
  const records = createSampleRecords(TODAY, { dayCount: 2, dailyUsage: [0, 0, canCount], plan });
  return deriveProgress(records, TODAY);
}

const atBaseline = deriveWithCansToday(2);
const overBaseline = deriveWithCansToday(3);
const decrease = getNextDecrease(null, atBaseline, overBaseline);

test('a decrease holds the previous total and its cause', () => {
  expect(decrease).toMatchObject({ previousSaved: 10, cause: { kind: 'overBaseline' } });
});

test('a second decrease with the same cause is measured from the first total', () => {
  expect(getNextDecrease(decrease, overBaseline, deriveWithCansToday(4)).previousSaved).toBe(10);
});

test('a decrease survives a relaunch', () => {
  expect(getNextDecrease(decrease, null, overBaseline)).toBe(decrease);
});

test('a decrease is cleared when the total recovers', () => {
  expect(getNextDecrease(decrease, overBaseline, atBaseline)).toBeNull();
});

test('a decrease is cleared when all data is deleted', () => {
  expect(getNextDecrease(decrease, overBaseline, null)).toBeNull();
});

test('a decrease is cleared when another plan is restored', () => {
  expect(
    getNextDecrease(decrease, overBaseline, deriveWithCansToday(4, { id: 'other' }))
  ).toBeNull();
});
