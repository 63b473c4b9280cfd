import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { CHECK_IN_CONTENT, createMilestoneContent } from '../reminders/content';

const { AndroidImportance, SchedulableTriggerInputTypes: TriggerType } = Notifications;

const CHANNEL_ID = 'reminders';
// In a weekly trigger, 1 is Sunday.
const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: false,
  shouldSetBadge: false,
};

// Android 13 shows its permission dialog only once a channel exists.
async function ensureChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    description: 'Your daily check-in and new badges',
    importance: AndroidImportance.DEFAULT,
  });
}

async function isChannelBlocked() {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === AndroidImportance.NONE;
}

async function getPermission() {
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === 'granted') return (await isChannelBlocked()) ? 'blocked' : 'granted';
  // Android 13 reports status 'denied' before it has ever asked, so canAskAgain decides.
  return canAskAgain && !granted ? 'requestable' : 'blocked';
}

async function requestPermission() {
  await ensureChannel();
  await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  return getPermission();
}

async function scheduleNotification({ id, title, body, url }, trigger) {
  await ensureChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { url } },
    trigger: { ...trigger, channelId: CHANNEL_ID },
  });
}

async function scheduleDaily(time, { skipsToday = false } = {}) {
  const [hour, minute] = time.split(':').map(Number);
  if (!skipsToday) {
    await scheduleNotification(CHECK_IN_CONTENT, { type: TriggerType.DAILY, hour, minute });
    return;
  }

  // A daily trigger has no start date, so weekly triggers cover the other six days.
  const currentWeekday = new Date().getDay() + 1;
  for (const weekday of WEEKDAYS.filter(candidate => candidate !== currentWeekday)) {
    await scheduleNotification(
      { ...CHECK_IN_CONTENT, id: `${CHECK_IN_CONTENT.id}:${weekday}` },
      { type: TriggerType.WEEKLY, weekday, hour, minute }
    );
  }
}

function scheduleMilestone(date, text) {
  return scheduleNotification(createMilestoneContent(text), { type: TriggerType.DATE, date });
}

function cancelScheduled() {
  return Notifications.cancelAllScheduledNotificationsAsync();
}

async function cancelAll() {
  await cancelScheduled();
  await Notifications.dismissAllNotificationsAsync();
}

function addTapListener(listener) {
  function handleResponse({ notification }) {
    Notifications.clearLastNotificationResponse();
    listener(notification.request.content.data?.url);
  }

  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

/**
 * The notifier interface:
 * - `getPermission()` resolves with 'granted', 'requestable' or 'blocked' (in system settings);
 * - `requestPermission()` shows the system's dialog, and resolves with the same values;
 * - `scheduleDaily(time, { skipsToday })` repeats the check-in at 'HH:mm' local time;
 * - `scheduleMilestone(date, text)` schedules the milestone alert for a future Date;
 * - `cancelScheduled()` removes the pending notifications, and `cancelAll()` the delivered ones too;
 * - `addTapListener(listener)` passes the link of each tapped notification to the listener,
 *   including the one that launched the app, and returns `unsubscribe`.
 */
export function createNotifier() {
  // Without a handler, a notification that is due while the app is open is discarded.
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });

  return {
    getPermission,
    requestPermission,
    scheduleDaily,
    scheduleMilestone,
    cancelScheduled,
    cancelAll,
    addTapListener,
  };
}
