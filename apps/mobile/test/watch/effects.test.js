import { act } from '@testing-library/react-native';

import { SnapshotPublisher } from '../../src/effects/SnapshotPublisher';
import { WatchInbox } from '../../src/effects/WatchInbox';
import { createEmptyRecords, createStore } from '../../src/storage';
import { createExampleRecords, createExampleTimelines, TODAY } from '../support/exampleRecords';
import { createFaultyStorage } from '../support/faultyStorage';
import { createMemoryStorage } from '../support/memoryStorage';
import { renderEffect } from '../support/renderEffect';
import batch from './examples/batch.json';
import emptyState from './examples/emptyState.json';

const ONE_CAN_JSON = JSON.stringify({
  ...batch,
  actions: batch.actions.filter(({ id }) => id === 'can'),
});

function Effects() {
  return (
    <>
      <WatchInbox />
      <SnapshotPublisher />
    </>
  );
}

function waitForPublication() {
  return act(() => jest.advanceTimersByTimeAsync(1000));
}

async function launchEffects() {
  const storage = createFaultyStorage(createMemoryStorage());
  await createStore(storage).replaceRecords(createExampleRecords());
  const watch = { sendState: jest.fn(), subscribe: jest.fn() };
  const widgets = { publishTimelines: jest.fn() };
  const { store, emitAppState } = await renderEffect(Effects, { storage, watch, widgets });
  await waitForPublication();

  return {
    storage,
    widgets,
    store,
    emitAppState,
    sendFromWatch: json => act(async () => watch.subscribe.mock.lastCall[0](json)),
    getWatchState: () => JSON.parse(watch.sendState.mock.lastCall[0]),
  };
}

function summarizeState({ confirmedIds, plan }) {
  return { confirmedIds, used: plan.days[0].used };
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(`${TODAY}T12:00`) });
});

test('a stored action is confirmed in the same state that counts it', async () => {
  const { sendFromWatch, getWatchState } = await launchEffects();

  await sendFromWatch(ONE_CAN_JSON);
  await waitForPublication();

  expect(summarizeState(getWatchState())).toEqual({ confirmedIds: ['can'], used: 10 });
});

test('an action is not confirmed while its write is pending', async () => {
  const { storage, sendFromWatch, getWatchState } = await launchEffects();
  jest.spyOn(storage, 'setItem').mockReturnValue(new Promise(() => {}));

  await sendFromWatch(ONE_CAN_JSON);
  await waitForPublication();

  expect(summarizeState(getWatchState())).toEqual({ confirmedIds: [], used: 9 });
});

test('an action whose write fails is confirmed only after the watch resends it', async () => {
  const { storage, sendFromWatch, getWatchState } = await launchEffects();
  storage.injectFault('reject');

  await sendFromWatch(ONE_CAN_JSON);
  await waitForPublication();
  expect(summarizeState(getWatchState())).toEqual({ confirmedIds: [], used: 9 });

  await sendFromWatch(ONE_CAN_JSON);
  await waitForPublication();
  expect(summarizeState(getWatchState())).toEqual({ confirmedIds: ['can'], used: 10 });
});

test('leaving the app publishes without waiting for the debounce', async () => {
  const { emitAppState, sendFromWatch, getWatchState } = await launchEffects();
  await sendFromWatch(ONE_CAN_JSON);

  await emitAppState('background');

  expect(getWatchState().confirmedIds).toEqual(['can']);
});

test('deleting all data empties the watch and the widgets', async () => {
  const { store, widgets, getWatchState } = await launchEffects();

  await act(() => store.replaceRecords(createEmptyRecords()));
  await waitForPublication();

  expect(getWatchState()).toEqual(emptyState);
  expect(widgets.publishTimelines).toHaveBeenLastCalledWith(
    createExampleTimelines({ records: createEmptyRecords() })
  );
});

test('restoring an older backup replaces the figures on the watch', async () => {
  const { store, sendFromWatch, getWatchState } = await launchEffects();
  await sendFromWatch(ONE_CAN_JSON);
  await waitForPublication();

  await act(() => store.replaceRecords(createExampleRecords()));
  await waitForPublication();

  expect(summarizeState(getWatchState())).toEqual({ confirmedIds: [], used: 9 });
});
