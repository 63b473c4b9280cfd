import { createEmptyRecords } from '../../src/storage';
import { EXPIRED_CONTENT, SET_UP_CONTENT } from '../../src/widgets/content';
import { getPropsAt } from '../../src/widgets/timelines';
import { createExampleRecords, createExampleTimelines } from '../support/exampleRecords';
import { WIDGET_STATES } from './widgetStates';

function readRingAt(timeline, localTime) {
  const { value, caption } = getPropsAt(timeline, new Date(localTime)).content.ring;
  return `${value} ${caption}`;
}

function createLastNightTimeline(dayStartHour) {
  const records = createExampleRecords([2, 2, 2, 1, 1, 1, 1]);
  const settings = { ...records.settings, dayStartHour };
  return createExampleTimelines({ records: { ...records, settings }, today: '2027-01-19' })
    .BudgetWidget;
}

test('10 of 11 on the last night of week 1 becomes 0 of 9 with the app closed', () => {
  const timeline = createLastNightTimeline(0);
  expect(readRingAt(timeline, '2027-01-19T23:59')).toBe('10 of 11 cans');
  expect(readRingAt(timeline, '2027-01-20T00:00')).toBe('0 of 9 cans');
});

test('a widget changes day at the hour chosen in Settings', () => {
  const timeline = createLastNightTimeline(4);
  expect(readRingAt(timeline, '2027-01-20T03:59')).toBe('10 of 11 cans');
  expect(readRingAt(timeline, '2027-01-20T04:00')).toBe('0 of 9 cans');
});

test('entries stay at local midnight across a change to summer time', () => {
  const { BudgetWidget } = createExampleTimelines({ today: '2027-03-25' });
  expect(BudgetWidget.map(({ timestamp }) => new Date(timestamp).getHours())).toEqual(
    Array(16).fill(0)
  );
});

test('a clock set back shows the first entry', () => {
  expect(readRingAt(createLastNightTimeline(0), '2027-01-01T12:00')).toBe('10 of 11 cans');
});

test('a widget stops showing figures on the 15th day after it was published', () => {
  const { content } = getPropsAt(createLastNightTimeline(0), new Date('2027-02-03T00:00'));
  expect(content).toBe(EXPIRED_CONTENT);
});

test('the Plus widgets show the default widget without a subscription', () => {
  const { BudgetWidget, SavingsWidget, CaffeineWidget } = createExampleTimelines({
    canUsePlusWidgets: false,
  });
  expect([SavingsWidget, CaffeineWidget]).toEqual([BudgetWidget, BudgetWidget]);
});

test('without records every widget holds only the set-up message', () => {
  const entries = Object.values(createExampleTimelines({ records: createEmptyRecords() })).flat();
  expect(entries.map(entry => entry.props.content)).toEqual(Array(3).fill(SET_UP_CONTENT));
});

test('the day markers distinguish kept, above-share, slip, current and future days', () => {
  const { BudgetWidget } = createExampleTimelines({ records: createExampleRecords([2, 9, 1]) });
  const tones = BudgetWidget[0].props.content.dayMarkers.map(marker => marker.tone);
  expect(tones).toEqual(['green', 'amber', 'red', 'green', 'green', 'action', 'card']);
});

test('a goal that is reached with the app closed says so', () => {
  const records = createExampleRecords();
  const goals = [{ ...records.goals[0], targetAmount: 45 }];
  const { SavingsWidget } = createExampleTimelines({ records: { ...records, goals } });
  expect(SavingsWidget[2].props.content.progress).toEqual({
    fraction: 1,
    percent: '100%',
    remaining: 'You got there',
  });
});

test.each(WIDGET_STATES)('the props of a widget $title fit a property list', ({ props }) => {
  const json = JSON.stringify(props, (key, value) => value ?? null);
  expect(json).not.toContain('null');
});
