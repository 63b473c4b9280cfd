import { expect, test } from './support/fixtures.js';

const TAP_DURATION_MS = 50;

function doubleTap(control) {
  return control.dblclick({ delay: TAP_DURATION_MS });
}

test('a double tap on Back returns one Onboarding step', async ({ app, page }) => {
  await app.launch();
  await app.tapButton('Continue');
  await page.getByRole('radio').first().click();
  await app.tapButton('Continue');

  await doubleTap(app.getControl('Back'));

  await expect(app.getText('What do you usually drink?')).toBeVisible();
});

test('a double tap on Close does not press the Settings button behind it', async ({ app }) => {
  await app.launch({ sample: {} });
  await app.tapButton('Log drink');

  await doubleTap(app.getControl('Close'));

  await expect(app.getControl('Today', 'heading')).toBeVisible();
});

test('a stepper counts both taps of a double tap', async ({ app }) => {
  await app.launch();

  await doubleTap(app.getControl('More'));

  await expect(app.getText('That is 21 cans a week.')).toBeVisible();
});
