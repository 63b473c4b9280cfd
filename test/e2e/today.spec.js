import { expect, expectAccessible, test } from './support/fixtures.js';

const USUAL_CHIP = 'Log one Monster Original';

test('before any log, Today shows the full budget', async ({ app, page }) => {
  await app.launch({ sample: {} });

  await expect(app.getControl(/^0 of 14 cans. On budget. 14 left this week/)).toBeVisible();
  await expectAccessible(page);
});

test('a used-up budget shows when the next week starts, not a daily share', async ({ app }) => {
  await app.launch({ sample: { dayCount: 2, dailyUsage: [7, 7] } });

  await expect(app.getControl(/None left this week. Next week starts 11 Jan/)).toBeVisible();
});

test('a new day starts at the top of Today', async ({ app }) => {
  await app.launch({ sample: { dailyUsage: [7] } });
  await app.getControl(/08:40/).scrollIntoViewIfNeeded();

  await app.setClock('2027-01-11T12:00:00Z');

  await expect(app.getText('Welcome back')).toBeInViewport();
});

test('a favourite chip logs one can, which survives a relaunch', async ({ app }) => {
  await app.launch({ sample: {} });
  await app.tapButton(USUAL_CHIP);
  await app.relaunch();

  await expect(app.getControl(/^1 of 14 cans/)).toBeVisible();
  await expect(app.getText('160 mg of 400 mg today')).toBeVisible();
});

test('a double tap on a chip logs once', async ({ app }) => {
  await app.launch({ sample: {} });
  await app.getControl(USUAL_CHIP).evaluate(chip => {
    chip.click();
    chip.click();
  });
  await app.relaunch();

  await expect(app.getControl(/^1 of 14 cans/)).toBeVisible();
});

test('Undo removes the log', async ({ app }) => {
  await app.launch({ sample: {} });
  await app.tapButton(USUAL_CHIP);
  await app.tapButton('Undo');
  await app.relaunch();

  await expect(app.getControl(/^0 of 14 cans/)).toBeVisible();
});

test('Undo is offered for 5 seconds', async ({ app, page }) => {
  await page.clock.install();
  await app.launch({ sample: {} });
  await page.clock.pauseAt(Date.now() + 60_000);
  await app.getControl(USUAL_CHIP).dispatchEvent('click');

  await page.clock.runFor(4900);
  await expect(app.getControl('Undo')).toBeVisible();
  await page.clock.runFor(100);
  await expect(app.getControl('Undo')).toBeHidden();
});

test('160 mg ten hours before bedtime is estimated at 40 mg', async ({ app }) => {
  await app.launch({ sample: {}, now: '2027-01-06T13:00:00Z' });
  await app.tapButton(USUAL_CHIP);

  await expect(app.getText('Estimated 40 mg at your 23:00 bedtime')).toBeVisible();
});

test('at a quota of 0, Today leads with days free', async ({ app }) => {
  await app.launch({ sample: { dayCount: 110 } });

  await expect(app.getControl(/^11 days free. At your goal/)).toBeVisible();
});

test('left open across midnight, Today shows the new day and a chip logs to it', async ({
  app,
  page,
}) => {
  await page.clock.install();
  await app.launch({ sample: { dailyUsage: [1] }, now: '2027-01-06T23:55:00Z' });
  await page.clock.fastForward('05:00');

  await expect(app.getText('Week 0 · day 2 of 7')).toBeVisible();
  await app.tapButton(USUAL_CHIP);
  await expect(page.getByLabel('Yesterday: 1 can,')).toBeVisible();
  await expect(page.getByLabel('Today: 1 can,')).toBeVisible();
});

test('with a day that starts at 04:00, a can at 03:50 counts for the day before', async ({
  app,
  page,
}) => {
  await app.launch({ sample: { settings: { dayStartHour: 4 } }, now: '2027-01-06T03:50:00Z' });
  await app.tapButton(USUAL_CHIP);
  await app.setClock('2027-01-06T04:00:00Z');

  await expect(page.getByLabel('Yesterday: 1 can,')).toBeVisible();
});

test.describe('after a flight from Berlin to New York', () => {
  test.use({ timezoneId: 'Europe/Berlin' });

  test('a log keeps its day and time, and counts once', async ({ app, browser, context }) => {
    await app.launch({ sample: { dayCount: 2, dailyUsage: [] }, now: '2027-01-04T23:30:00Z' });
    await app.setClock('2027-01-04T23:30:00Z');
    await app.tapButton(USUAL_CHIP);

    const storageState = await context.storageState();
    const page = await browser.newPage({ timezoneId: 'America/New_York', storageState });
    await page.goto(process.env.APP_URL);

    await expect(page.getByLabel(/^1 of 14 cans/)).toBeVisible();
    await page.getByRole('button', { name: 'History' }).click();
    await expect(page.getByRole('heading', { name: 'Tue 5 Jan' })).toBeVisible();
    await expect(page.getByRole('button', { name: '00:30 · 1 can' })).toHaveCount(1);
    await page.close();
  });
});

test('a tab shows a change that was made while it was hidden', async ({ app, page }) => {
  await app.launch({ sample: {} });
  await app.openTab('Savings');
  await app.openTab('Today');
  await app.tapButton('Skipped one');
  await app.openTab('Savings');

  await expect(page.getByLabel('1 can avoided')).toBeVisible();
});

test('a portion picker left open into a new week previews that week', async ({ app }) => {
  await app.launch({ sample: { dayCount: 6 }, now: '2027-01-06T23:50:00Z' });
  await app.tapButton('Log drink');
  await app
    .getControl(/^Monster Original/)
    .first()
    .click();
  await app.setClock('2027-01-07T00:10:00Z');

  await expect(app.getText('1 of 11 cans')).toBeVisible();
});
