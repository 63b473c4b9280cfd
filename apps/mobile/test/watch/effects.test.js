import { createScreenReaderStandIn } from '../../dev/standIns/device';
import { NavigationContainer } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { ServicesContext } from '../../src/context/ServicesContext';
import { SheetProvider } from '../../src/context/SheetContext';
import { StoreProvider, useStore, useStoreState } from '../../src/context/StoreContext';
import { ToastProvider } from '../../src/context/ToastContext';
import { TodayProvider } from '../../src/context/TodayContext';
import { SnapshotPublisher } from '../../src/effects/SnapshotPublisher';
import { WatchInbox } from '../../src/effects/WatchInbox';
import { createEmptyRecords, createStore } from '../../src/storage';
import { createFaultyStorage } from '../support/faultyStorage';
import { createMemoryStorage } from '../support/memoryStorage';
import { createExampleRecords, createExampleTimelines, TODAY } from '../widgets/exampleRecords';
import batch from './examples/batch.json';
import emptyState from './examples/emptyState.json';

const ONE_CAN_JSON = JSON.stringify({
  ...batch,
  actions: batch.actions.filter(({ id }) => id === 'can'),
});

function Effects() {
  if (useStoreState(state => state.status) !== 'ready') return null;
  return (
    <NavigationContainer>
      <ToastProvider>
        <SheetProvider>
          <WatchInbox />
          <SnapshotPublisher />
        </SheetProvider>
      </ToastProvider>
    </NavigationContainer>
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
  const clock = { getNow: () => new Date(`${TODAY}T12:00`), subscribe: () => () => {} };
  const locale = { languageTag: 'en-GB', regionCode: 'GB', currencyCode: 'GBP' };
  const services = {
    storage,
    watch,
    screenReader: createScreenReaderStandIn(),
    widgets,
    clock,
    locale,
  };

  const { result } = renderHook(useStore, {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <StoreProvider>
          <TodayProvider>
            <Effects />
            {children}
          </TodayProvider>
        </StoreProvider>
      </ServicesContext>
    ),
  });
  await act(() => result.current.load());
  await waitForPublication();

  return {
    storage,
    widgets,
    store: result.current,
    sendFromWatch: json => act(async () => watch.subscribe.mock.lastCall[0](json)),
    getWatchState: () => JSON.parse(watch.sendState.mock.lastCall[0]),
  };
}

function summarizeState({ confirmedIds, plan }) {
  return { confirmedIds, used: plan.days[0].used };
}

beforeEach(() => {
  jest.useFakeTimers();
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
  const { sendFromWatch, getWatchState } = await launchEffects();
  await sendFromWatch(ONE_CAN_JSON);

  await act(async () => AppState.addEventListener.mock.lastCall[1]('background'));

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
