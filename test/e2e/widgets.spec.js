import { expect, test } from './support/fixtures.js';

const MEDIUM_SIZES = { ios: 'systemMedium', android: 'medium' };
const LAST_NIGHT_OF_WEEK_1 = {
  dayCount: 13,
  dailyUsage: [2, 2, 2, 2, 2, 2, 2, 2, 2, 2, 1, 1, 1, 1],
};

test.use({ viewport: { width: 900, height: 900 } });

function getWidget(page, name) {
  return page.getByRole('group', { name, exact: true });
}

function launchWithPanel(app, devValues) {
  return app.launch({
    sample: LAST_NIGHT_OF_WEEK_1,
    devValues: { isPanelHidden: false, ...devValues },
  });
}

for (const [widgetPlatform, size] of Object.entries(MEDIUM_SIZES)) {
  test(`the ${widgetPlatform} widget starts the new week with the app closed`, async ({
    app,
    page,
  }) => {
    await launchWithPanel(app, { widgetPlatform });
    const widget = getWidget(page, `BudgetWidget ${size}`);
    await expect(widget).toContainText('10 of 11 cans', { useInnerText: true });

    await app.tapButton('Closed 1 day');

    await expect(widget).toContainText('0 of 9 cans', { useInnerText: true });
  });
}

test('the Log shortcut opens Log Drink and logs nothing', async ({ app, page }) => {
  await launchWithPanel(app);
  const widget = getWidget(page, 'BudgetWidget systemMedium');

  await widget.getByText('Log', { exact: true }).click();

  await expect(app.getControl('Log a drink', 'heading')).toBeVisible();
  await app.relaunch();
  await expect(widget).toContainText('1 left this week');
});

test('the savings widget shows the default one after a lapse', async ({ app, page }) => {
  await launchWithPanel(app, { subscriptionState: 'active' });
  const widget = getWidget(page, 'SavingsWidget systemSmall');
  await expect(widget).toContainText('Saved so far');

  await app.setDevValue('subscriptionState', 'expired');

  await expect(widget).toContainText('of 11 cans');
});
