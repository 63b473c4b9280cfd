import { getCardContent } from '../../src/screens/share/getCardContent';
import { deriveSampleProgress, FORMATTERS } from './helpers';

function getSampleContent(sampleOptions) {
  return getCardContent(deriveSampleProgress(sampleOptions), FORMATTERS);
}

test('the card leads with the current streak', () => {
  expect(getSampleContent({ dayCount: 18 })).toMatchObject({ count: '18', label: 'day streak' });
});

test('with a streak of 0 the card shows badge days, labelled as such', () => {
  const content = getSampleContent({ dayCount: 3, dailyUsage: [1, 1, 3] });
  expect(content).toMatchObject({ count: '3', label: 'badge days' });
});

test.each([
  [2, 'Stepping down from 14 cans a week'],
  [18, 'From 14 cans a week to 9'],
  [120, 'From 14 cans a week to none'],
])('after %d days on plan the caption is "%s"', (dayCount, expectedCaption) => {
  expect(getSampleContent({ dayCount }).caption).toBe(expectedCaption);
});

test('the caption does not claim a quota that the week has exceeded', () => {
  const { caption } = getSampleContent({ dayCount: 8, dailyUsage: [0, 0, 0, 0, 0, 0, 0, 12] });
  expect(caption).toBe('Stepping down from 14 cans a week');
});

test('the steps up to the current week are reached', () => {
  expect(getSampleContent({ dayCount: 18 }).steps.filter(step => step.isReached)).toHaveLength(3);
});

test('a long plan is drawn in 16 steps from the baseline to the target', () => {
  const { steps } = getSampleContent({ cansPerDay: 20, plan: { paceFactor: 0.1 } });
  expect([steps.length, steps[0].fraction, steps.at(-1).fraction]).toEqual([16, 1, 0]);
});
