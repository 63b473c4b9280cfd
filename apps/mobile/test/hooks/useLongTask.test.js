import { act, renderHook } from '@testing-library/react-native';

import { useLongTask } from '../../src/hooks/useLongTask';

/** Starts `task` and returns `{ isRunning, outcome }`. `outcome` resolves with its value or error. */
function startTask(task) {
  const { result } = renderHook(() => useLongTask(task));
  const [runTask] = result.current;
  let outcome;
  act(() => {
    outcome = runTask().catch(error => error);
  });
  return { isRunning: () => result.current[1], outcome };
}

function advanceFrame() {
  return act(() => jest.runAllTimersAsync());
}

beforeEach(() => {
  jest.useFakeTimers();
});

test('isRunning is rendered before the task starts', () => {
  const task = jest.fn(async () => {});

  const { isRunning } = startTask(task);

  expect(isRunning()).toBe(true);
  expect(task).not.toHaveBeenCalled();
});

test("runTask resolves with the task's value", async () => {
  const { isRunning, outcome } = startTask(async () => 'value');

  await advanceFrame();

  expect(await outcome).toBe('value');
  expect(isRunning()).toBe(false);
});

test("runTask rejects with the task's error", async () => {
  const error = new Error('Simulated task error');
  const { isRunning, outcome } = startTask(() => Promise.reject(error));

  await advanceFrame();

  expect(await outcome).toBe(error);
  expect(isRunning()).toBe(false);
});
