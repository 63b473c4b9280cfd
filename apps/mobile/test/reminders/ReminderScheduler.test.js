import * as Notifications from 'expo-notifications';

import { createSampleRecords } from '../../dev/samples/createSampleRecords';
import { updateSettings } from '../../src/actions/settings';
import { ReminderScheduler } from '../../src/effects/ReminderScheduler';
import { createNotifier } from '../../src/services/notifier';
import { createEmptyRecords } from '../../src/storage';
import { createMemoryStorage } from '../support/memoryStorage';
import { actAndSettle, renderEffect } from '../support/renderEffect';
import { commitAction, loadStore } from '../support/store';
import { DENIED_RESPONSE, GRANTED_RESPONSE } from './notificationsMock';

jest.mock('expo-notifications', () => require('./notificationsMock').createNotificationsMock());
jest.mock('../../src/navigation/useOpenLink', () => ({ useOpenLink: () => jest.fn() }));

const TODAY = '2027-01-06';
const BOTH_REMINDERS = { notifyCheckIn: true, notifyMilestones: true };

let storage;

async function storePlan(settings) {
  const store = await loadStore(storage);
  await store.replaceRecords(createSampleRecords(TODAY, { settings }));
}

function launchApp() {
  return renderEffect(ReminderScheduler, { storage, notifier: createNotifier() });
}

function changeSettings(store, fields) {
  return commitAction(store, updateSettings, fields);
}

async function listTriggers() {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map(request => request.trigger);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(`${TODAY}T12:00`) });
  jest.clearAllMocks();
  storage = createMemoryStorage();
  await Notifications.cancelAllScheduledNotificationsAsync();
  Notifications.getPermissionsAsync.mockResolvedValue(GRANTED_RESPONSE);
});

test('five launches and a move from 20:00 to 21:00 leave one check-in, at 21:00', async () => {
  await storePlan({ notifyCheckIn: true });
  for (let launchIndex = 0; launchIndex < 4; launchIndex++) (await launchApp()).unmount();
  const { store } = await launchApp();

  await actAndSettle(() => changeSettings(store, { checkInTime: '21:00' }));

  expect(await listTriggers()).toMatchObject([{ type: 'daily', hour: 21, minute: 0 }]);
});

test('deleting all data leaves no reminder and no stored schedule', async () => {
  await storePlan(BOTH_REMINDERS);
  const { store } = await launchApp();
  expect(await listTriggers()).toHaveLength(2);

  await actAndSettle(() => store.replaceRecords(createEmptyRecords()));

  expect(await listTriggers()).toEqual([]);
  expect(store.getState().deviceValues).toEqual({});
});

test('a slip moves the milestone alert one day later', async () => {
  await storePlan({ notifyMilestones: true });
  const { store } = await launchApp();
  expect(await listTriggers()).toMatchObject([{ date: new Date('2027-01-13T09:00') }]);
  const { drinkLogs } = createSampleRecords(TODAY, { dailyUsage: [15] });

  await actAndSettle(() => store.commit(() => ({ put: { drinkLogs } })));

  expect(await listTriggers()).toMatchObject([{ date: new Date('2027-01-14T09:00') }]);
});

test('a launch keeps the delivered notifications', async () => {
  await storePlan(BOTH_REMINDERS);

  await launchApp();

  expect(Notifications.dismissAllNotificationsAsync).not.toHaveBeenCalled();
});

test('a launch never requests permission', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ ...DENIED_RESPONSE, canAskAgain: true });
  await storePlan(BOTH_REMINDERS);

  await launchApp();

  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('permission granted in system settings schedules the reminders on return', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue(DENIED_RESPONSE);
  await storePlan(BOTH_REMINDERS);
  const { emitAppState } = await launchApp();
  expect(await listTriggers()).toEqual([]);

  Notifications.getPermissionsAsync.mockResolvedValue(GRANTED_RESPONSE);
  await emitAppState('active');

  expect(await listTriggers()).toMatchObject([{ type: 'daily' }, { type: 'date' }]);
});

test('switching off during a slow scheduling call leaves nothing pending', async () => {
  await storePlan({ notifyCheckIn: true });
  const notifier = createNotifier();
  async function scheduleDaily(time) {
    await new Promise(resolve => setTimeout(resolve, 1000));
    await notifier.scheduleDaily(time);
  }
  const services = { storage, notifier: { ...notifier, scheduleDaily } };
  const { store } = await renderEffect(ReminderScheduler, services);

  await actAndSettle(() => changeSettings(store, { notifyCheckIn: false }));
  await actAndSettle(() => jest.advanceTimersByTimeAsync(1000));

  expect(await listTriggers()).toEqual([]);
});
