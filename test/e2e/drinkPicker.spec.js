import { saveDrinkForm } from './support/drinks.js';
import { expect, test } from './support/fixtures.js';

test.beforeEach(async ({ app }) => {
  await app.launch();
  await app.tapButton('Continue');
  await app.tapButton('Search');
});

test('Onboarding takes the usual drink from a search', async ({ app }) => {
  await app.fillField('Search drinks', 'celcius cola');

  await app.tapButton(/^Celsius Cola/);

  await expect(app.getControl(/^Celsius Cola/, 'radio')).toBeChecked();
});

test('Onboarding takes the usual drink from the Custom form', async ({ app }) => {
  await app.tapButton('Custom drink');

  await saveDrinkForm(app, { Name: 'Quokka Fizz', Size: '330', Caffeine: '105' });

  await expect(app.getControl(/^Quokka Fizz/, 'radio')).toBeChecked();
});
