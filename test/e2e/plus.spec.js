import { expect, expectAccessible, test } from './support/fixtures.js';

const TRIAL_BUTTON = 'Start 3-day free trial';

async function openSettings(app, devValues, settings) {
  await app.launch({ sample: { dayCount: 3, settings }, devValues });
  await app.tapButton('Settings');
}

/** Opens the Paywall by choosing the Lagoon theme. */
async function openPaywall(app, devValues) {
  await openSettings(app, devValues);
  await app.selectOption('Lagoon, with Plus');
}

function getPaywallHeading(app) {
  return app.getControl('Dwindle Plus', 'heading');
}

function expectTheme(app, name) {
  return expect(app.getControl(name, 'radio')).toBeChecked();
}

test('the Paywall states the price, the trial and the renewal', async ({ app, page }) => {
  await openPaywall(app);

  await expect(app.getText('£2.99 a month')).toBeVisible();
  await expect(app.getText('after 3 days free')).toBeVisible();
  await expect(app.getText(/^Renews automatically. Cancel any time/)).toBeVisible();
  await expectAccessible(page);
});

test('starting the trial closes the Paywall and applies the chosen theme', async ({
  app,
  page,
}) => {
  await openPaywall(app);

  await app.tapButton(TRIAL_BUTTON);

  await expect(app.getText('Your free trial is on')).toBeVisible();
  await expectTheme(app, 'Lagoon');
  await expectAccessible(page);
});

test('a choice abandoned at the Paywall is not applied by a later trial', async ({ app }) => {
  await openPaywall(app);
  await app.tapButton('Close');

  await app.tapButton(/^Get Plus/);
  await app.tapButton(TRIAL_BUTTON);

  await expect(app.getControl('Lagoon', 'radio')).toBeVisible();
  await expectTheme(app, 'Peach');
});

for (const [code, title] of Object.entries({
  cancelled: 'Cancelled',
  refused: 'The purchase was declined',
  pending: 'Waiting for approval',
  unreachable: 'Could not reach the App Store',
})) {
  test(`the outcome "${code}" keeps the Paywall open and unlocks nothing`, async ({
    app,
    page,
  }) => {
    await openPaywall(app, { purchaseErrorCode: code });

    await app.tapButton(TRIAL_BUTTON);

    await expect(page.getByRole('alert')).toContainText(title);
    await expect(getPaywallHeading(app)).toBeVisible();
    await app.tapButton('Close');
    await expect(app.getControl('Lagoon, with Plus', 'radio')).not.toBeChecked();
  });
}

test('a pending purchase unlocks Plus once it is approved', async ({ app, page }) => {
  await openPaywall(app, { purchaseErrorCode: 'pending' });
  await app.tapButton(TRIAL_BUTTON);
  await expect(app.getText('Waiting for approval')).toBeVisible();
  await expectAccessible(page);

  await app.setDevValue('subscriptionState', 'trial');

  await expectTheme(app, 'Lagoon');
});

test('an account with no trial is told so, and is charged only after Subscribe', async ({
  app,
}) => {
  await openPaywall(app);
  await expect(app.getControl(TRIAL_BUTTON)).toBeVisible();
  await app.setDevValue('isTrialUsed', true);

  await app.tapButton(TRIAL_BUTTON);
  await expect(app.getText('No free trial for this account')).toBeVisible();
  expect(await app.getDevValue('subscriptionState')).toBeUndefined();

  await app.tapButton('Subscribe');
  await expect(app.getText('Plus is on')).toBeVisible();
});

test('offline the Paywall shows no price, and loads it on reconnection', async ({ app, page }) => {
  await openPaywall(app, { isOffline: true });
  await expect(app.getText('Could not reach the App Store')).toBeVisible();
  await expectAccessible(page);
  await expect(app.getControl(TRIAL_BUTTON)).toBeHidden();

  await app.setDevValue('isOffline', false);

  await expect(app.getText('£2.99 a month')).toBeVisible();
});

test('without billing, purchases are unavailable and logging works', async ({ app }) => {
  await openPaywall(app, { storeErrorCode: 'unavailable' });
  await expect(app.getText('Purchases are unavailable')).toBeVisible();

  await app.tapButton('Close');
  await app.tapButton('Back');
  await app.tapButton('Log one Monster Original');

  await expect(app.getControl(/^7 of 14 cans/)).toBeVisible();
});

test('a restore that finds nothing says so and keeps the Paywall open', async ({ app }) => {
  await openPaywall(app);

  await app.tapButton('Restore purchases');

  await expect(app.getText('Nothing to restore')).toBeVisible();
  await expect(getPaywallHeading(app)).toBeVisible();
});

test('a restore from Settings unlocks Plus', async ({ app }) => {
  await openSettings(app, { restorableState: 'active' }, { theme: 'lagoon' });
  await expectTheme(app, 'Peach');

  await app.tapButton('Restore purchases');

  await expect(app.getText('Plus is restored.')).toBeVisible();
  await expectTheme(app, 'Lagoon');
});

test('a lapse reverts the theme, and resubscribing restores it', async ({ app }) => {
  await openSettings(app, { subscriptionState: 'active' }, { theme: 'lagoon' });
  await expectTheme(app, 'Lagoon');

  await app.setDevValue('subscriptionState', 'expired');
  await expectTheme(app, 'Peach');

  await app.tapButton(/^Plus has ended/);
  await app.tapButton('Subscribe');
  await expectTheme(app, 'Lagoon');
});

test('Plus persists through an offline launch', async ({ app }) => {
  await openSettings(app, { subscriptionState: 'active' }, { theme: 'lagoon' });
  await expectTheme(app, 'Lagoon');

  await app.setDevValue('isOffline', true);
  await app.relaunch();
  await app.tapButton('Settings');

  await expectTheme(app, 'Lagoon');
});

test('a subscriber is sent to the store to manage or cancel', async ({ app, page }) => {
  await openSettings(app, { subscriptionState: 'active' });
  await app.tapButton(/^Plus is on/);
  await expectAccessible(page);

  await app.tapButton('Manage or cancel');

  expect(await app.listOpenedUrls()).toEqual(['https://apps.apple.com/account/subscriptions']);
});

test('the Paywall links to the terms', async ({ app, page }) => {
  await openPaywall(app);

  await app.tapButton('Terms');
  await expect(app.getControl('Cancelling and refunds', 'heading')).toBeVisible();
  await expectAccessible(page);
});

test('the Paywall links to the privacy policy', async ({ app, page }) => {
  await openPaywall(app);
  await app.tapButton('Privacy');
  await expect(app.getControl('Privacy policy', 'heading')).toBeVisible();
  await expectAccessible(page);
});
