import { describePattern } from '../../src/screens/triggers/describePattern';
import { createTriggerEvents, FORMATTERS } from './helpers';

function describeEvents(...eventLists) {
  return describePattern(eventLists.flat(), FORMATTERS);
}

test('fewer than five events are too few', () => {
  expect(describeEvents(createTriggerEvents('stress', [15, 15]))).toEqual({
    title: 'Too few to see a pattern.',
    text: 'This is only 2 cravings so far.',
  });
});

test('a peak in few events is given with its counts, as a hint', () => {
  expect(describeEvents(createTriggerEvents('stress', [9, 14, 15, 15, 20]))).toEqual({
    title: 'Your peak is 14:00 to 16:00.',
    text: '3 of 5 cravings came then. With so few, take this as an early hint.',
  });
});

test('twelve events need no caveat', () => {
  const { text } = describeEvents(createTriggerEvents('stress', Array(12).fill(15)));
  expect(text).toBe('12 of 12 cravings came then.');
});

test('evenly spread events claim no time of day', () => {
  const { title } = describeEvents(createTriggerEvents('stress', [6, 9, 12, 15, 18]));
  expect(title).toBe('No time of day stands out.');
});

test('a peak weekday is named', () => {
  const events = createTriggerEvents('stress', Array(29).fill(15));
  const wednesdayEvents = events.filter((_, index) => index % 7 === 0);
  expect(describeEvents(wednesdayEvents).text).toContain('5 fell on a Wednesday.');
});

test('the most frequent trigger is named', () => {
  const { text } = describeEvents(
    createTriggerEvents('stress', [9, 9]),
    createTriggerEvents('boredom', [20, 20, 20])
  );
  expect(text).toContain('Boredom is your top trigger, with 3 in all.');
});

test('tied triggers name no top trigger', () => {
  const { text } = describeEvents(
    createTriggerEvents('stress', [9, 9, 9]),
    createTriggerEvents('boredom', [9, 9, 9])
  );
  expect(text).not.toContain('top trigger');
});
