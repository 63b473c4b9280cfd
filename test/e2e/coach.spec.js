import { openCoach, sendCoachMessage } from './support/coach.js';
import { expect, expectAccessible, test } from './support/fixtures.js';

const REPLY = /^Most cravings peak and pass/;
const URGENT_REPLY = /^That could be serious/;
const CONNECTION_MESSAGE = 'Coach needs a connection';

function getInput(app) {
  return app.getControl('Message', 'textbox');
}

test('acceptance 9: offline, the Coach is disabled and logging works', async ({ app, page }) => {
  await openCoach(app);
  await expect(getInput(app)).toBeEditable();
  await app.setDevValue('isOffline', true);
  await app.relaunch();
  await app.openTab('Coach');

  await expect(app.getText(CONNECTION_MESSAGE)).toBeVisible();
  await expect(getInput(app)).toBeDisabled();
  await expect(app.getControl('Tip', 'group')).toBeVisible();
  await expect(app.getControl('Start a craving reset')).toBeVisible();
  await expectAccessible(page);

  await app.openTab('Today');
  await app.tapButton(/^Log one Red Bull/);
  await expect(app.getText('80 mg of 400 mg today')).toBeVisible();
});

test('a free user reaches the chat through the Paywall', async ({ app, page }) => {
  await openCoach(app, { devValues: { subscriptionState: 'none' } });
  await expectAccessible(page);

  await app.tapButton('See Dwindle Plus');
  await app.tapButton('Start 3-day free trial');

  await expect(getInput(app)).toBeEditable();
  await expectAccessible(page);
});

test('declining to share leaves the message unsent', async ({ app, page }) => {
  await openCoach(app, { hasConsent: false });
  await sendCoachMessage(app, 'Hello');
  await expect(app.getControl('What the Coach sees', 'dialog')).toContainText('8 of 9 cans');
  await expectAccessible(page);

  await app.tapButton('Not now');

  await expect(app.getControl('Send')).toBeEnabled();
  await expect(getInput(app)).toHaveValue('Hello');
});

test('the Coach asks again after sharing is stopped', async ({ app }) => {
  await openCoach(app);
  await app.tapButton('What the Coach sees');
  await app.tapButton('Stop sharing');

  await app.tapButton('How is my week going?');

  await expect(app.getControl('Agree and continue')).toBeVisible();
});

test('the chat survives a relaunch', async ({ app, page }) => {
  await openCoach(app);
  await app.tapButton('I want a can right now');
  await expect(app.getText(REPLY)).toBeVisible();
  await app.relaunch();
  await app.openTab('Coach');
  await expect(app.getText(REPLY)).toBeVisible();
  await expectAccessible(page);
});

test('clearing the chat removes its messages', async ({ app }) => {
  await openCoach(app);
  await app.tapButton('I want a can right now');
  await expect(app.getText(REPLY)).toBeVisible();

  await app.tapButton('Clear chat');
  await app.tapButton('Delete messages');

  await expect(app.getText('What’s on your mind?')).toBeVisible();
});

test('a failed message keeps its text for a retry', async ({ app, page }) => {
  await openCoach(app, { devValues: { coachMode: 'failing' } });
  await sendCoachMessage(app, 'Long shift ahead');
  await expect(app.getText(CONNECTION_MESSAGE)).toBeVisible();
  await expect(getInput(app)).toBeDisabled();
  await expect(getInput(app)).toHaveValue('Long shift ahead');
  await expectAccessible(page);

  await app.setDevValue('coachMode', 'working');
  await app.tapButton('Try again');

  await expect(app.getText(REPLY)).toBeVisible();
  await expect(app.getText('Long shift ahead')).toHaveCount(1);
});

test('a toast appears above the input', async ({ app, page }) => {
  await openCoach(app);
  await sendCoachMessage(app, 'Hello');
  await app.tapButton('Report this reply');
  await app.setDevValue('coachMode', 'failing');
  await app.tapButton('Send report');

  const toastBox = await page.getByRole('alert').boundingBox();
  const inputBox = await getInput(app).boundingBox();
  expect(toastBox.y + toastBox.height).toBeLessThan(inputBox.y);
});

test('an overlong message says by how much to shorten it', async ({ app }) => {
  await openCoach(app);
  await app.fillField('Message', 'a'.repeat(1005));
  await expect(app.getText('Shorten this by 5 characters to send it.')).toBeVisible();
  await expect(app.getControl('Send')).toBeDisabled();
});

test('an urgent message is answered without consent or a server', async ({ app, page }) => {
  await openCoach(app, { hasConsent: false, devValues: { coachMode: 'failing' } });
  await sendCoachMessage(app, 'I have chest pain');
  await expect(app.getText(URGENT_REPLY)).toBeVisible();
  await expectAccessible(page);
});

test('an urgent message does not wait for a pending reply', async ({ app }) => {
  await openCoach(app, { devValues: { coachMode: 'timingOut' } });
  await sendCoachMessage(app, 'Hello');
  await sendCoachMessage(app, 'I have chest pain');
  await expect(app.getText(URGENT_REPLY)).toBeVisible();
  await expect(app.getControl('Coach is writing', 'progressbar')).toBeVisible();
});

test('an urgent reply is shown even if it cannot be saved', async ({ app, page }) => {
  await openCoach(app);
  await expect(getInput(app)).toBeEditable();
  await app.setDevValue('storageFault', 'writes');
  await sendCoachMessage(app, 'I have chest pain');
  await expect(app.getControl('Get help now', 'dialog')).toContainText('emergency number');
  await expectAccessible(page);
});
