import { expect, expectAccessible, test } from './support/fixtures.js';
import { readStoredEvents } from './support/storage.js';

/** Opens the reset with Date.now() fixed, so that only `app.advanceClock` moves the timer. */
async function startReset(app, page, sample = {}) {
  await app.launch({ sample });
  await page.clock.setFixedTime(Date.now());
  await app.tapButton('Craving');
  await expect(page.getByRole('timer')).toHaveText('1:30');
}

async function finishReset(app) {
  await app.advanceClock(90_000);
  await expect(app.getText('Passed?')).toBeVisible();
}

function expectStoredEvents(page, collection, expectedEvents) {
  return expect.poll(() => readStoredEvents(page, collection)).toMatchObject(expectedEvents);
}

function countPulses(page) {
  return page.evaluate(
    () => globalThis.dwindleDev.services.haptics.playedKinds.filter(kind => kind === 'pulse').length
  );
}

async function getCircleWidth(page) {
  return Math.round((await page.getByTestId('breath-circle').boundingBox()).width);
}

test.describe('on the first day', () => {
  test.beforeEach(({ app, page }) => startReset(app, page));

  test('acceptance 3: the ring runs for 90 s, and Yes shows a resisted craving in Stats', async ({
    app,
    page,
  }) => {
    await expectAccessible(page);
    await app.advanceClock(89_000);
    await expect(page.getByRole('timer')).toHaveText('0:01');
    await app.advanceClock(1000);
    await expect(app.getText('Passed?')).toBeVisible();
    await expectAccessible(page);

    await app.tapButton('Yes');
    await expectStoredEvents(page, 'cravings', [{ outcome: 'resisted', durationS: 90 }]);
    await expectAccessible(page);
    await app.tapButton('Done');
    await app.openTab('Stats');

    await expect(app.getControl('1 resisted', 'group')).toBeVisible();
  });

  test('the circle is larger after an inhale than after an exhale', async ({ app, page }) => {
    await app.advanceClock(5000);
    await expect.poll(() => getCircleWidth(page)).toBe(324);

    await app.advanceClock(8000);

    await expect.poll(() => getCircleWidth(page)).toBeLessThan(240);
  });

  test('each phase starts with a pulse until vibration is switched off', async ({ app, page }) => {
    await app.advanceClock(4000);
    await expect(app.getText('Hold')).toBeVisible();
    await app.getControl('Vibration', 'switch').click();
    await app.advanceClock(4000);
    await expect(app.getText('Breathe out')).toBeVisible();

    expect(await countPulses(page)).toBe(2);
  });

  test('closing the reset stores its duration without a prompt', async ({ app, page }) => {
    await app.advanceClock(32_000);

    await app.tapButton('Close');

    await expect(app.getControl('Craving')).toBeVisible();
    await expectStoredEvents(page, 'cravings', [{ outcome: null, durationS: 32 }]);
  });

  test('backgrounding the app stores the duration without a prompt', async ({ app, page }) => {
    await app.advanceClock(20_000);

    await app.setVisibilityState('hidden');
    await app.advanceClock(600_000);
    await app.setVisibilityState('visible');

    await expect(app.getControl('Craving')).toBeVisible();
    await expectStoredEvents(page, 'cravings', [{ outcome: null, durationS: 20 }]);
  });

  test('a deep link to another screen ends the reset', async ({ app, page }) => {
    await app.advanceClock(12_000);

    await app.openLink('dwindle://log');

    await expectStoredEvents(page, 'cravings', [{ outcome: null, durationS: 12 }]);
    await expect(app.getControl(/^Log/, 'heading')).toBeVisible();
  });

  test('an unanswered reset is stored without an outcome', async ({ app, page }) => {
    await finishReset(app);

    await expectStoredEvents(page, 'cravings', [{ outcome: null, durationS: 90 }]);
  });

  test('a trigger chosen after Yes is added to the craving', async ({ app, page }) => {
    await finishReset(app);
    await app.tapButton('Yes');

    await app.selectOption('Stress');

    await expectStoredEvents(page, 'cravings', [{ outcome: 'resisted', trigger: 'stress' }]);
  });

  test('a resisted craving counts as at most one skipped can', async ({ app, page }) => {
    await finishReset(app);
    await app.tapButton('Yes');

    await app.tapButton('Count it as a skipped can');

    await expect(page.getByRole('status')).toContainText('Skipped. +£2.50 saved.');
    await expect(app.getControl('Count it as a skipped can')).toBeHidden();
  });

  test('No, then a can within the quota, logs it and leaves the plan unchanged', async ({
    app,
    page,
  }) => {
    await finishReset(app);
    await app.tapButton('No');
    await expect(app.getControl(/^Monster Original/, 'radio')).toBeChecked();
    await expect(page.getByRole('dialog')).toContainText('Your plan is unchanged.');
    await expectAccessible(page);

    await app.selectOption(/^Red Bull/);
    await app.selectOption('Tiredness');
    await app.tapButton('Save and carry on');

    await expect(app.getControl(/^1 of 14 cans/)).toBeVisible();
    const [log] = await readStoredEvents(page, 'drinkLogs');
    expect(log).toMatchObject({ trigger: 'tiredness', caffeineMg: 80 });
    await expectStoredEvents(page, 'cravings', [{ outcome: 'slipped', drinkLogId: log.id }]);
  });

  test('undoing the can also removes the outcome', async ({ app, page }) => {
    await finishReset(app);
    await app.tapButton('No');
    await app.tapButton('Save and carry on');
    await expect(app.getControl(/^1 of 14 cans/)).toBeVisible();

    await app.tapButton('Undo');

    await expectStoredEvents(page, 'drinkLogs', []);
    await expectStoredEvents(page, 'cravings', [{ outcome: null, drinkLogId: null }]);
  });

  test('breathing again logs nothing and continues the same craving', async ({ app, page }) => {
    await finishReset(app);
    await app.tapButton('No');

    await app.tapButton('I haven’t had one: breathe again');
    await expect(page.getByRole('timer')).toHaveText('1:30');
    await finishReset(app);

    await expectStoredEvents(page, 'cravings', [{ durationS: 180 }]);
    await expectStoredEvents(page, 'drinkLogs', []);
  });
});

test('No, with the quota used, shows the held week', async ({ app, page }) => {
  await startReset(app, page, { dayCount: 2, dailyUsage: [7, 7] });
  await finishReset(app);

  await app.tapButton('No');

  await expect(app.getText('Your plan gives you another week at 14')).toBeVisible();
});

test('with reduced motion the circle fades instead of shrinking', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await startReset(app, page);

  await app.advanceClock(13_000);

  await expect(page.getByTestId('breath-circle')).toHaveCSS('opacity', '0.35');
  expect(await getCircleWidth(page)).toBe(324);
});
