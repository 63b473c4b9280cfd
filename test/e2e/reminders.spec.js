import { expect, expectAccessible, test } from './support/fixtures.js';

const OFFER_SAMPLE = { dayCount: 3, seenNotices: ['withdrawal'] };
const OFFER_TITLE = 'Want a gentle nudge?';

function pollPendingNotifications(app) {
  return expect.poll(() => app.getDevValue('pendingNotifications'));
}

function launchWithReminders(app, dayCount) {
  return app.launch({
    sample: { dayCount, settings: { notifyCheckIn: true, notifyMilestones: true } },
    devValues: { notificationPermission: 'granted' },
  });
}

test('permission is requested only when the offer on Today is accepted', async ({ app, page }) => {
  await app.launch({ sample: OFFER_SAMPLE });
  await expect(app.getText(OFFER_TITLE)).toBeVisible();
  await expectAccessible(page);
  expect(await app.getDevValue('notificationPermission')).toBeUndefined();

  await app.tapButton('Turn on reminders');

  await expect(app.getText(OFFER_TITLE)).toBeHidden();
  await pollPendingNotifications(app).toMatchObject([
    { id: 'checkIn', at: '2027-01-06T20:00:00.000Z' },
    { id: 'milestone', at: '2027-01-10T09:00:00.000Z' },
  ]);
});

test('a closed offer does not return', async ({ app }) => {
  await app.launch({ sample: OFFER_SAMPLE });

  await app.tapButton('Close this card');
  await app.relaunch();

  await expect(app.getControl('Craving')).toBeVisible();
  await expect(app.getText(OFFER_TITLE)).toBeHidden();
});

test.describe('with restored reminder settings and no permission yet', () => {
  test.beforeEach(async ({ app }) => {
    await app.launch({ sample: { dayCount: 3, settings: { notifyCheckIn: true } } });
  });

  test('accepting the offer schedules only the restored reminders', async ({ app }) => {
    await app.tapButton('Turn on reminders');

    await pollPendingNotifications(app).toMatchObject([{ id: 'checkIn' }]);
  });

  test('a closed offer does not return', async ({ app }) => {
    await app.tapButton('Close this card');
    await app.relaunch();

    await expect(app.getText('Your reminders are paused')).toBeHidden();
  });
});

test('the check-in follows its switch and its time', async ({ app, page }) => {
  await app.launch({ sample: { dayCount: 3 } });
  await app.tapButton('Settings');

  await app.getControl('Daily check-in', 'switch').click();
  await page.getByLabel('Check-in time').fill('21:00');
  await pollPendingNotifications(app).toMatchObject([{ id: 'checkIn', time: '21:00' }]);

  await app.getControl('Daily check-in', 'switch').click();
  await pollPendingNotifications(app).toEqual([]);
});

for (const [permissionAnswer, buttonLabel] of Object.entries({
  blocked: 'Open system settings',
  requestable: 'Allow notifications',
})) {
  test(`a refusal that leaves permission ${permissionAnswer} shows "Off in system settings"`, async ({
    app,
    page,
  }) => {
    await app.launch({ sample: { dayCount: 3 }, devValues: { permissionAnswer } });
    await app.tapButton('Settings');

    await app.getControl('Daily check-in', 'switch').click();

    await expect(app.getText('Off in system settings')).toHaveCount(2);
    await expect(app.getControl('Daily check-in', 'switch')).not.toBeChecked();
    await expect(app.getControl(buttonLabel)).toBeVisible();
    await expectAccessible(page);
  });
}

test('permission granted in system settings applies on return', async ({ app }) => {
  await app.launch({
    sample: { dayCount: 3, settings: { notifyCheckIn: true } },
    devValues: { notificationPermission: 'blocked' },
  });
  await app.tapButton('Settings');
  await app.tapButton('Open system settings');

  await app.setDevValue('notificationPermission', 'granted');
  await app.setVisibilityState('visible');

  await expect(app.getControl('Daily check-in', 'switch')).toBeChecked();
  await expect(app.getText('Off in system settings')).toHaveCount(0);
});

test('a milestone alert is delivered once, and the next one is scheduled', async ({ app }) => {
  await launchWithReminders(app, 6);
  await pollPendingNotifications(app).toHaveLength(2);

  await app.advanceDays(1);
  await app.relaunch();
  await pollPendingNotifications(app).toMatchObject([{}, { at: '2027-01-14T09:00:00.000Z' }]);
  await app.advanceDays(1);

  const delivered = await app.getDevValue('deliveredNotifications');
  expect(delivered.map(({ id }) => id)).toEqual(['checkIn', 'milestone', 'checkIn']);
});

test('a tap on the check-in opens Today', async ({ app }) => {
  await launchWithReminders(app, 3);
  await app.tapButton('Settings');
  await pollPendingNotifications(app).toHaveLength(2);
  await app.setClock('2027-01-06T20:01:00Z');
  const [checkIn] = await app.getDevValue('deliveredNotifications');

  await app.setDevValue('tappedNotificationUrl', checkIn.url);

  await expect(app.getControl('Today', 'heading')).toBeVisible();
});

test('a tap on a milestone alert opens Badges from a cold start', async ({ app }) => {
  await app.launch({
    sample: { dayCount: 7 },
    devValues: { tappedNotificationUrl: 'dwindle://badges' },
  });

  await expect(app.getControl('Badges', 'heading')).toBeVisible();
});
