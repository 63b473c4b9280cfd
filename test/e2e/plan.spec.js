import { expect, expectAccessible, test } from './support/fixtures.js';

/** Two weeks at 6 cans a day against a quota of 14. */
const RELAPSE = { dayCount: 14, dailyUsage: Array(14).fill(6) };

async function openPlan(app, sample) {
  await app.launch({ sample });
  await app.tapButton(/See plan$/);
}

async function openEditor(app, sample) {
  await openPlan(app, sample);
  await app.tapButton('Adjust my plan');
}

function getWeekRow(page, summary) {
  return page.getByRole('group', { name: summary });
}

test.describe('the Plan screen', () => {
  test("lists each week's quota, usage and hold", async ({ app, page }) => {
    await openPlan(app, { dayCount: 15, dailyUsage: [...Array(13).fill(2), 0, 1] });

    await expect(getWeekRow(page, 'Week 0: 14 of 14 cans. On budget')).toBeVisible();
    await expect(getWeekRow(page, 'Week 1: 12 of 11 cans. 1 over')).toBeVisible();
    await expect(
      getWeekRow(page, 'Week 2: 1 of 11 cans. Held. This week. 5 to 11 Jan')
    ).toBeVisible();
    await expect(getWeekRow(page, 'Week 3: 9 cans')).toBeVisible();
    await app.tapButton('Show all 15 weeks');
    await expect(getWeekRow(page, 'Week 16: 0 cans')).toBeVisible();
    await expectAccessible(page);
  });

  test('renders only the nearby weeks of a ten-year plan', async ({ app, page }) => {
    await openPlan(app, { dayCount: 3650 });

    await expect(getWeekRow(page, 'Week 520: 0 cans. On budget')).toBeVisible();
    expect(await getWeekRow(page, /^Week \d+:/).count()).toBeLessThan(100);
  });
});

test.describe('adjusting the plan', () => {
  test('the offer on Today restarts the plan at the current 42 cans', async ({ app, page }) => {
    await app.launch({ sample: RELAPSE });
    await expectAccessible(page);
    await app.tapButton('Adjust my plan');

    await expect(app.getControl('Current plan', 'group')).toContainText('14 this week11 next week');
    await expect(app.getControl('New plan', 'group')).toContainText('42 this week33.5 next week');
    await expectAccessible(page);
    await app.tapButton('Save new plan');

    await expect(app.getControl(/^0 of 42 cans/)).toBeVisible();
    await app.relaunch();
    await expect(app.getControl(/^0 of 42 cans/)).toBeVisible();
    await expect(app.getText('Let the plan fit you')).toBeHidden();
  });

  test('three taps on Plan restart from current intake and keep earlier weeks', async ({
    app,
    page,
  }) => {
    await openPlan(app, RELAPSE);
    await app.tapButton('Adjust my plan');
    await app.selectOption(/^What I drink now/);
    await app.tapButton('Save new plan');

    await expect(getWeekRow(page, 'Week 2: 0 of 42 cans. New start')).toBeVisible();
    await expect(getWeekRow(page, 'Week 1: 42 of 14 cans')).toBeVisible();
  });

  test("a new pace and goal start from this week's quota", async ({ app, page }) => {
    await openEditor(app, { dayCount: 20 });
    await expect(app.getControl('Save new plan')).toBeDisabled();
    await app.selectOption(/^Cut back/);
    await app.selectOption('7');
    await app.selectOption(/^Gentle/);
    await app.tapButton('Save new plan');

    await expect(getWeekRow(page, 'Week 3: 8 cans')).toBeVisible();
    await expect(app.getText('Down to 7 a week by 21 January')).toBeVisible();
  });

  test('a goal above the quota starts half a can above that goal', async ({ app, page }) => {
    await openEditor(app, { dayCount: 105 });
    await app.selectOption(/^Cut back/);
    await app.tapButton('Save new plan');

    await expect(getWeekRow(page, 'Week 15: 0 of 3.5 cans')).toBeVisible();
    await expect(getWeekRow(page, 'Week 16: 3 cans')).toBeVisible();
  });

  test('Undo restores the previous quotas', async ({ app, page }) => {
    await openEditor(app, { dayCount: 20 });
    await app.selectOption(/^Fast/);
    await app.tapButton('Save new plan');
    await app.tapButton('Undo');

    await expect(getWeekRow(page, 'Week 3: 7 cans')).toBeVisible();
  });

  test('a new usual drink becomes the first favourite', async ({ app, page }) => {
    await openEditor(app, { dayCount: 20 });
    await app.tapButton(/^Monster Original/);
    await page
      .getByRole('button', { name: /^Red Bull Original/ })
      .first()
      .click();
    await app.tapButton('Save new plan');
    await expect(app.getControl('Your plan', 'heading')).toBeVisible();
    await app.tapButton('Back');

    await expect(app.getControl(/^Log one /).first()).toHaveAccessibleName(/Red Bull Original/);
  });

  test('a failed save is shown and keeps the choices', async ({ app, page }) => {
    await openEditor(app, { dayCount: 20 });
    await app.selectOption(/^Fast/);
    await app.setDevValue('storageFault', 'writes');
    await app.tapButton('Save new plan');

    await expect(page.getByRole('alert')).toContainText('That was not saved');
    await expect(app.getControl(/^Fast/, 'radio')).toBeChecked();
    await expect(app.getControl('Current plan', 'group')).toContainText('7 next week');
  });
});

test.describe('correcting the set-up in week 0', () => {
  test('a new baseline and price count from the first day', async ({ app, page }) => {
    await openEditor(app, { dayCount: 3 });
    await app.selectOption('3');
    await app.fillField('Price per can', '1,50');
    await expectAccessible(page);
    await app.tapButton('Save new plan');

    await expect(getWeekRow(page, 'Week 0: 6 of 21 cans. This week')).toBeVisible();
    await app.tapButton('Back');
    await app.openTab('Savings');
    await expect(app.getText('£4.50').first()).toBeVisible();
  });

  test('a lower baseline lowers a target that it would reach', async ({ app, page }) => {
    await openEditor(app, { plan: { goalType: 'reduce', targetPerWeek: 7 } });
    await page
      .getByRole('radiogroup', { name: 'cans a day' })
      .getByRole('radio', { name: '1' })
      .click();
    await app.tapButton('Save new plan');

    await expect(getWeekRow(page, 'Week 1: 6.5 cans')).toBeVisible();
  });

  test('an invalid price gets a message in view and keeps its text', async ({ app, page }) => {
    await openEditor(app, { dayCount: 3 });
    await app.fillField('Price per can', '1,5,2');
    await app.getControl(/^Monster Original/).scrollIntoViewIfNeeded();
    await app.tapButton('Save new plan');

    await expect(page.getByRole('alert')).toContainText('That does not read as a number');
    await expect(page.getByRole('alert')).toBeInViewport();
    await expect(app.getControl('Price per can', 'textbox')).toHaveValue('1,5,2');
  });

  test('leaving with a typed price asks first', async ({ app }) => {
    await openEditor(app, { dayCount: 3 });
    await app.fillField('Price per can', '3');
    await app.tapButton('Back');

    await expect(app.getControl('Keep editing')).toBeVisible();
  });
});
