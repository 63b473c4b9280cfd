import { getCaffeinePeriod } from '@dwindle/taper';

import {
  describeChart,
  describeIntake,
  describeStatus,
} from '../../src/screens/stats/caffeine/describePeriod';
import { deriveSampleProgress, FORMATTERS, TODAY } from './helpers';

/** `dailyUsage` lists the cans of each day of the plan, ending with today. */
function getCurrentPeriod(unit, dailyUsage) {
  const progress = deriveSampleProgress({ dayCount: dailyUsage.length - 1, dailyUsage });
  return getCaffeinePeriod(progress, unit, TODAY);
}

test('the summary of a week gives each day so far with its level in words', () => {
  expect(describeChart(getCurrentPeriod('week', [1, 2, 3]), FORMATTERS)).toBe(
    'Caffeine, 18 to 24 Jan: 960 mg of 2,800 mg, under limit. ' +
      'Mon: 160 mg, under limit. Tue: 320 mg, near limit. Wed: 480 mg, over limit.'
  );
});

test('the summary of a month counts the days at each level', () => {
  expect(describeChart(getCurrentPeriod('month', [1, 1, 3]), FORMATTERS)).toBe(
    'Caffeine, January 2027: 800 mg of 12,400 mg, under limit. ' +
      '2 days under limit. 0 days near limit. 1 day over limit.'
  );
});

test.each([
  [[1, 1, 1], { label: 'Under limit', tone: 'green' }],
  [[3, 3, 1], { label: '2 days over', tone: 'red' }],
  [[6, 6, 6], { label: 'Over limit', tone: 'red' }],
])('a week of %j cans has the status %j', (dailyUsage, expectedStatus) => {
  expect(describeStatus(getCurrentPeriod('week', dailyUsage), FORMATTERS)).toEqual(expectedStatus);
});

test.each([
  [null, '240 mg a day on average.'],
  [-25, '240 mg a day, 25% less than the week before.'],
  [0, '240 mg a day, level with the week before.'],
  [10, '240 mg a day, 10% more than the week before.'],
])('a trend of %p percent reads "%s"', (trendPercent, expectedText) => {
  const period = getCurrentPeriod('week', [2, 1, 0]);
  expect(describeIntake(period, trendPercent, FORMATTERS)).toBe(expectedText);
});
