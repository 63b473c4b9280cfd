import { expect, expectAccessible, test } from './support/fixtures.js';
import { downloadShareCard } from './support/shareCard.js';

// Longer than the debounce of storing a badge plus that of celebrating it.
const AWARD_DELAY_MS = 1500;

function getCelebration(app) {
  return app.getControl('7-day badge earned', 'dialog');
}

test('acceptance 12: day 7 earns the badge, fires the alert, and shares an image', async ({
  app,
  page,
}) => {
  await app.launch({
    sample: { dayCount: 6, settings: { notifyMilestones: true } },
    devValues: { notificationPermission: 'granted' },
  });
  await expect.poll(() => app.getDevValue('pendingNotifications')).toHaveLength(1);
  await app.advanceDays(1);

  await expect
    .poll(() => app.getDevValue('deliveredNotifications'))
    .toMatchObject([{ id: 'milestone', body: expect.stringContaining('7-day badge') }]);
  await expect(getCelebration(app)).toBeVisible();
  await expectAccessible(page);

  await app.tapButton('Share badge');
  await expect(app.getControl(/^Card: 7 day streak.*7-day badge/, 'img')).toBeVisible();
  expect(await downloadShareCard(app, page)).toMatchObject({ width: 1080, height: 1350 });
});

test('Badges shows earned dates and days to go', async ({ app, page }) => {
  await app.launch({ sample: { dayCount: 10 } });
  await app.openTab('Stats');
  await app.tapButton('1 badge');

  await expect(app.getControl('7-day badge. Earned 3 Jan. Share')).toBeVisible();
  await expect(app.getControl('14-day badge, locked. 4 days to go', 'img')).toBeVisible();
  await expect(app.getControl(/badge, locked/, 'img')).toHaveCount(6);
  await expectAccessible(page);
});

test('a badge is not celebrated again after a relaunch', async ({ app, page }) => {
  await app.launch({ sample: { dayCount: 6 } });
  await app.advanceDays(1);
  await app.tapButton('Carry on');
  await app.relaunch();
  await page.waitForTimeout(AWARD_DELAY_MS);

  await expect(getCelebration(app)).toBeHidden();
});

test('a badge waits for the answer about an absence', async ({ app, page }) => {
  await app.launch({ sample: { dayCount: 3 } });
  await app.setClock('2027-01-10T12:00:00Z');
  await page.waitForTimeout(AWARD_DELAY_MS);
  await expect(getCelebration(app)).toBeHidden();

  await app.tapButton('None');
  await expect(getCelebration(app)).toBeVisible();
});

test('Badges explains that an unanswered absence delays new badges', async ({ app }) => {
  await app.launch({ sample: { dayCount: 3 } });
  await app.setClock('2027-01-10T12:00:00Z');

  await app.openLink('dwindle://badges');

  await expect(app.getText(/New badges unlock once you answer/)).toBeVisible();
});

test('a badge that could not be stored is awarded at the next launch', async ({ app }) => {
  await app.launch({ sample: { dayCount: 6 } });
  await app.setDevValue('storageFault', 'writes');
  await app.advanceDays(1);
  await expect(app.getText(/^That was not saved/)).toBeVisible();

  await app.setDevValue('storageFault', null);
  await app.relaunch();
  await expect(getCelebration(app)).toBeVisible();
});
