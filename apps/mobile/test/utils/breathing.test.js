import { formatRemainingTime, getBreathPhase, getElapsedSeconds } from '../../src/utils/breathing';

test.each([
  [0, 'Breathe in', 4],
  [3, 'Breathe in', 1],
  [4, 'Hold', 4],
  [8, 'Breathe out', 6],
  [13, 'Breathe out', 1],
  [14, 'Breathe in', 4],
])('at %i s the phase is "%s" with %i s left', (elapsedS, label, remainingS) => {
  expect(getBreathPhase(elapsedS)).toMatchObject({ label, remainingS });
});

test('the last phase counts down to the end of the reset', () => {
  expect(getBreathPhase(88).remainingS).toBe(2);
});

test('the elapsed time is capped at 90 s', () => {
  expect(getElapsedSeconds(0, 600_000)).toBe(90);
});

test('the elapsed time is 0 after the clock is set back', () => {
  expect(getElapsedSeconds(60_000, 0)).toBe(0);
});

test.each([
  [0, '1:30'],
  [85, '0:05'],
])('at %i s the remaining time is %s', (elapsedS, expectedText) => {
  expect(formatRemainingTime(elapsedS)).toBe(expectedText);
});
