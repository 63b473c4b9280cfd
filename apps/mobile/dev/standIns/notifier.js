import { addDays, createBackdatedMoment, createMoment } from '@dwindle/taper';

import { CHECK_IN_CONTENT, createMilestoneContent } from '../../src/reminders/content';
import { createMovableClock } from './clock';

/**
 * A notifier whose state is in dev values, so that it outlives a relaunch as the system's does:
 * - `notificationPermission`: 'requestable' by default, 'granted' or 'blocked';
 * - `permissionAnswer`: the result of a request, 'granted' by default;
 * - `pendingNotifications` and `deliveredNotifications`: `{ id, title, body, url, at }` each.
 *   Moving the clock delivers those that are due;
 * - `tappedNotificationUrl`: set it to tap a notification, or before a launch for a cold start.
 */
export function createNotifierStandIn(devState) {
  const clock = createMovableClock(devState);

  function listNotifications(name) {
    return devState.getValue(name) ?? [];
  }

  function createNextCheckIn(time, skipsToday) {
    const now = createMoment(clock.getNow());
    const day = skipsToday || time <= now.time ? addDays(now.day, 1) : now.day;
    return { ...CHECK_IN_CONTENT, time, at: createBackdatedMoment(day, time).at };
  }

  function addPending(notification) {
    const pending = listNotifications('pendingNotifications');
    return devState.setValue('pendingNotifications', [...pending, notification]);
  }

  function deliverDueNotifications() {
    const pending = listNotifications('pendingNotifications');
    const due = pending.filter(({ at }) => new Date(at) <= clock.getNow());
    const remaining = pending.filter(notification => !due.includes(notification));
    const repeats = due.filter(({ time }) => time).map(({ time }) => createNextCheckIn(time));

    devState.setValue('pendingNotifications', [...repeats, ...remaining]);
    devState.setValue('deliveredNotifications', [
      ...listNotifications('deliveredNotifications'),
      ...due,
    ]);
  }

  async function getPermission() {
    return devState.getValue('notificationPermission') ?? 'requestable';
  }

  async function requestPermission() {
    if ((await getPermission()) === 'requestable') {
      const answer = devState.getValue('permissionAnswer') ?? 'granted';
      await devState.setValue('notificationPermission', answer);
    }
    return getPermission();
  }

  function cancelScheduled() {
    return devState.setValue('pendingNotifications', []);
  }

  async function cancelAll() {
    await cancelScheduled();
    await devState.setValue('deliveredNotifications', []);
  }

  function addTapListener(listener) {
    function consumeTap() {
      const url = devState.getValue('tappedNotificationUrl');
      if (!url) return;
      devState.setValue('tappedNotificationUrl', null);
      listener(url);
    }

    consumeTap();
    return devState.subscribe(consumeTap);
  }

  devState.subscribe(name => name === 'clockOffsetMs' && deliverDueNotifications());

  return {
    getPermission,
    requestPermission,
    scheduleDaily: (time, { skipsToday } = {}) => addPending(createNextCheckIn(time, skipsToday)),
    scheduleMilestone: (date, text) =>
      addPending({ ...createMilestoneContent(text), at: date.toISOString() }),
    cancelScheduled,
    cancelAll,
    addTapListener,
  };
}
