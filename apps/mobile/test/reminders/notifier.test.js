import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotifier } from '../../src/services/notifier';
import { DENIED_RESPONSE, GRANTED_RESPONSE } from './notificationsMock';

jest.mock('expo-notifications', () => require('./notificationsMock').createNotificationsMock());

const WEDNESDAY_NOON = new Date('2027-01-06T12:00:00Z');
const listScheduled = Notifications.getAllScheduledNotificationsAsync;

let notifier;

function createResponse(url) {
  return { notification: { request: { content: { data: { url } } } } };
}

beforeEach(async () => {
  jest.useFakeTimers({ now: WEDNESDAY_NOON });
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
  await Notifications.cancelAllScheduledNotificationsAsync();
  Notifications.getPermissionsAsync.mockResolvedValue(GRANTED_RESPONSE);
  notifier = createNotifier();
});

describe('permission', () => {
  test.each([
    ['granted', 'once allowed', GRANTED_RESPONSE],
    ['blocked', 'after a final refusal', DENIED_RESPONSE],
    [
      'requestable',
      'before iOS asks',
      { status: 'undetermined', granted: false, canAskAgain: true },
    ],
    ['requestable', 'before Android 13 asks', { ...DENIED_RESPONSE, canAskAgain: true }],
    [
      'blocked',
      'when Android has disabled notifications',
      { ...GRANTED_RESPONSE, status: 'denied' },
    ],
  ])('is %s %s', async (expected, title, response) => {
    Notifications.getPermissionsAsync.mockResolvedValue(response);

    expect(await notifier.getPermission()).toBe(expected);
  });

  test('a request resolves with the answer', async () => {
    Notifications.requestPermissionsAsync.mockImplementationOnce(async () => {
      Notifications.getPermissionsAsync.mockResolvedValue(DENIED_RESPONSE);
    });

    expect(await notifier.requestPermission()).toBe('blocked');
  });
});

describe('scheduling', () => {
  test('the check-in repeats daily at a local time and links to Today', async () => {
    await notifier.scheduleDaily('08:05');

    expect(await listScheduled()).toMatchObject([
      {
        trigger: { type: 'daily', hour: 8, minute: 5 },
        content: { data: { url: 'dwindle://today' } },
      },
    ]);
  });

  test('skipsToday on a Wednesday schedules the six other weekdays', async () => {
    await notifier.scheduleDaily('21:00', { skipsToday: true });

    expect(await listScheduled()).toMatchObject(
      [1, 2, 3, 5, 6, 7].map(weekday => ({ trigger: { type: 'weekly', weekday, hour: 21 } }))
    );
  });

  test('the milestone alert has a date trigger and links to Badges', async () => {
    const date = new Date('2027-01-13T09:00:00Z');

    await notifier.scheduleMilestone(date, 'One week');

    expect(await listScheduled()).toMatchObject([
      {
        trigger: { type: 'date', date },
        content: { body: 'One week', data: { url: 'dwindle://badges' } },
      },
    ]);
  });

  test('cancelAll removes the scheduled and the delivered notifications', async () => {
    await notifier.scheduleDaily('20:00');

    await notifier.cancelAll();

    expect(await listScheduled()).toEqual([]);
    expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
  });

  test('a notification is shown silently while the app is open', async () => {
    const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

    expect(await handleNotification()).toMatchObject({
      shouldShowBanner: true,
      shouldPlaySound: false,
    });
  });
});

describe('taps', () => {
  test('a tap passes its link to the listener', () => {
    const listener = jest.fn();
    notifier.addTapListener(listener);
    const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

    emitResponse(createResponse('dwindle://today'));

    expect(listener.mock.calls).toEqual([['dwindle://today']]);
  });

  test('the tap that launched the app is passed on and cleared', () => {
    const listener = jest.fn();
    Notifications.getLastNotificationResponse.mockReturnValueOnce(
      createResponse('dwindle://badges')
    );

    notifier.addTapListener(listener);

    expect(listener.mock.calls).toEqual([['dwindle://badges']]);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test('the channel is created before permission is requested', async () => {
    await notifier.requestPermission();

    const [channelOrder] = Notifications.setNotificationChannelAsync.mock.invocationCallOrder;
    const [requestOrder] = Notifications.requestPermissionsAsync.mock.invocationCallOrder;
    expect(channelOrder).toBeLessThan(requestOrder);
  });

  test('a notification is scheduled on the created channel', async () => {
    await notifier.scheduleDaily('20:00');

    const [channelId] = Notifications.setNotificationChannelAsync.mock.lastCall;
    expect(await listScheduled()).toMatchObject([{ trigger: { channelId } }]);
  });

  test('the permission is blocked when the channel is switched off', async () => {
    Notifications.getNotificationChannelAsync.mockResolvedValueOnce({
      importance: Notifications.AndroidImportance.NONE,
    });

    expect(await notifier.getPermission()).toBe('blocked');
  });
});
