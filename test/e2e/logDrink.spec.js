import { getDrinkRows, getPortionPicker, saveDrinkForm } from './support/drinks.js';
import { expect, expectAccessible, test } from './support/fixtures.js';

test.beforeEach(async ({ app }) => {
  await app.launch({ sample: {} });
  await app.tapButton('Log drink');
});

function getCaffeineTotal(page, caffeineMg) {
  return page.getByText(new RegExp(`^${caffeineMg} mg of 400 mg today`));
}

test('acceptance 4: half of a 500 ml, 160 mg drink adds 80 mg to today', async ({ app, page }) => {
  await app.fillField('Search drinks', 'pipeline punch');
  await app.tapButton(/^Monster Pipeline Punch 500 ml · (about )?160 mg/);
  await app.selectOption(/^½/);
  await app.tapButton('Log ½ can · 80 mg');

  await expect(getCaffeineTotal(page, 80)).toBeVisible();
  await app.relaunch();
  await expect(getCaffeineTotal(page, 80)).toBeVisible();
});

test('a logged drink is listed under Recent', async ({ app, page }) => {
  await app.tapButton(/^Rockstar Original/);
  await app.tapButton(/^Log 1 can/);
  await app.tapButton('Log drink');

  await expect(getDrinkRows(page, 'Recent')).toHaveText([/Rockstar Original/]);
  await expectAccessible(page);
});

test('a starred result stays in place, and becomes a favourite', async ({ app, page }) => {
  await app.fillField('Search drinks', 'ultra rosa');
  await app.getControl('Favourite Monster Ultra Rosa', 'checkbox').check();
  await expect(getDrinkRows(page, 'Catalog')).toHaveText([/Monster Ultra Rosa/]);
  await expectAccessible(page);

  await app.tapButton('Clear search');

  await expect(getDrinkRows(page, 'Favourites').last()).toContainText('Monster Ultra Rosa');
});

test('the chosen market ranks its cans first after a relaunch', async ({ app, page }) => {
  await app.selectOption('United Kingdom');
  await app.fillField('Search countries', 'united st');
  await expectAccessible(page);
  await app.selectOption('United States');
  await app.relaunch();
  await app.tapButton('Log drink');

  await app.fillField('Search drinks', 'rockstar');

  await expect(getDrinkRows(page, 'Catalog').first()).toHaveText(/Rockstar Original.* US$/);
});

test('a search without results leads to the form with the name filled in', async ({
  app,
  page,
}) => {
  await app.fillField('Search drinks', 'Quokka Fizz');
  await expect(app.getControl('Add this drink')).toBeVisible();
  await expectAccessible(page);
  await app.tapButton('Add this drink');

  await expect(app.getControl('Name', 'textbox')).toHaveValue('Quokka Fizz');
  await expectAccessible(page);
});

test('half of 500 ml at 32 mg per 100 ml is 80 mg', async ({ app }) => {
  await app.tapButton('Custom drink');
  await app.selectOption('mg per 100 ml');
  await saveDrinkForm(app, { Name: 'Quokka Fizz', Size: '500', Caffeine: '32' });
  await app.selectOption(/^½/);

  await expect(app.getControl('Log ½ can · 80 mg')).toBeVisible();
});

test('a size in fluid ounces, with a decimal comma, is stored in ml', async ({ app, page }) => {
  await app.tapButton('Custom drink');
  await app.selectOption('fl oz');
  await saveDrinkForm(app, { Name: 'Quokka Fizz', Size: '8,4', Caffeine: '80' });

  await expect(getPortionPicker(page)).toContainText('248 ml · 80 mg');
  await expectAccessible(page);
});

test('each invalid field has its own message', async ({ app, page }) => {
  await app.tapButton('Custom drink');
  await saveDrinkForm(app, { Name: ' ', Size: '49', Caffeine: '501' });

  await expect(page.getByRole('alert')).toHaveText([
    'Give the drink a name.',
    'Enter at least 50.',
    'Enter at most 500.',
  ]);
  await expectAccessible(page);
});

test('a can’s caffeine entered per 100 ml is refused until the unit changes', async ({
  app,
  page,
}) => {
  await app.tapButton('Custom drink');
  await app.selectOption('mg per 100 ml');
  await saveDrinkForm(app, { Name: 'Quokka Fizz', Size: '500', Caffeine: '160' });
  await expect(page.getByRole('alert')).toContainText('That makes 800 mg a can');

  await app.selectOption('mg per can');

  await expect(app.getText('One can: 500 ml · 160 mg')).toBeVisible();
});

test('leaving a form with typed text asks first', async ({ app, page }) => {
  await app.tapButton('Custom drink');
  await app.fillField('Name', 'Quokka Fizz');

  await app.tapButton('Back');
  await expectAccessible(page);
  await app.tapButton('Keep editing');

  await expect(app.getControl('Name', 'textbox')).toHaveValue('Quokka Fizz');
});

test('correcting a logged drink to 200 mg leaves its log at 160 mg', async ({ app, page }) => {
  await getDrinkRows(page, 'Favourites').first().click();
  await app.tapButton('Log 1 can · 160 mg');
  await app.tapButton('Log drink');
  await app.tapButton('Edit drinks');
  await app.tapButton(/^Monster Original/);
  await saveDrinkForm(app, { Caffeine: '200' });
  await expect(app.getControl(/^Monster Original 500 ml · 200 mg/)).toBeVisible();

  await app.relaunch();

  await expect(getCaffeineTotal(page, 160)).toBeVisible();
});

test('removing a drink can be undone', async ({ app, page }) => {
  await app.tapButton('Edit drinks');
  await expectAccessible(page);
  await app.tapButton(/^Red Bull Original/);
  await app.tapButton('Remove from your drinks');
  await expect(app.getControl('Add a drink')).toBeVisible();
  await expect(app.getControl(/^Red Bull Original/)).toBeHidden();

  await app.tapButton('Undo');

  await expect(app.getControl('Favourite Red Bull Original', 'checkbox')).toBeChecked();
});
