import { countByWeekdayAndHour, findTriggerPattern } from '../../src/index.js';
import { getDay } from '../support/examplePlan.js';

const WEDNESDAY_INDEX = 2;

function createEventsAtHours(hours) {
  return hours.map((hour, dayIndex) => ({ day: getDay(dayIndex), hour }));
}

function createEventsOnDays(dayIndexes) {
  return dayIndexes.map(dayIndex => ({ day: getDay(dayIndex), hour: 15 }));
}

test('the table counts each event under its weekday and hour', () => {
  const counts = countByWeekdayAndHour(createEventsOnDays([0, 7, 1]));
  expect(counts[WEDNESDAY_INDEX][15]).toBe(2);
  expect(counts.flat().filter(count => count > 0)).toEqual([2, 1]);
});

test('four events are too few for a pattern', () => {
  expect(findTriggerPattern(createEventsAtHours([15, 15, 15, 15]))).toBeNull();
});

test('evenly spread events have no peak', () => {
  const events = createEventsAtHours([6, 9, 12, 15, 18, 21]);
  expect(findTriggerPattern(events)).toEqual({ hours: null, weekday: null });
});

test('peak hours span only the hours that have events', () => {
  const { hours } = findTriggerPattern(createEventsAtHours([9, 14, 15, 15, 20]));
  expect(hours).toMatchObject({ fromHour: 14, toHour: 16, count: 3 });
});

test('peak hours can cross midnight', () => {
  const { hours } = findTriggerPattern(createEventsAtHours([23, 0, 1, 1, 12]));
  expect(hours).toMatchObject({ fromHour: 23, toHour: 2, count: 4 });
});

test('a weekday with most events over several weeks is a peak', () => {
  const { weekday } = findTriggerPattern(createEventsOnDays([0, 7, 14, 1, 2]));
  expect(weekday).toEqual({ weekdayIndex: WEDNESDAY_INDEX, count: 3 });
});

test('many events on a single date are no weekday peak', () => {
  expect(findTriggerPattern(createEventsOnDays([0, 0, 0, 0, 1])).weekday).toBeNull();
});

test('two tied weekdays are no peak', () => {
  expect(findTriggerPattern(createEventsOnDays([0, 7, 14, 1, 8, 15])).weekday).toBeNull();
});
