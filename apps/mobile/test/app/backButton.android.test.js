import { fireEvent, screen } from '@testing-library/react-native';

import { emitNativeEvent, launchApp, pressControl } from './productionApp';

function pressBackButton() {
  return emitNativeEvent('hardwareBackPress');
}

test('the back button closes a sheet and keeps the screen below it', async () => {
  await launchApp({ dayCount: 1 });
  await pressControl('Settings');
  await pressControl('Delete all data');

  await pressBackButton();

  expect(screen.queryByText('Delete all data?')).not.toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test('the back button asks before it discards a form', async () => {
  await launchApp({ dayCount: 1 });
  await pressControl('Log drink');
  await pressControl('Custom drink');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Corner shop cola');

  await pressBackButton();

  expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
});

test('the back button keeps the price typed in Onboarding', async () => {
  await launchApp();
  await pressControl('Continue');
  await pressControl(/^Monster Original/, 'radio');
  await pressControl('Continue');
  fireEvent.changeText(screen.getByLabelText('Price per can'), '2.50');

  await pressBackButton();
  await pressControl('Continue');

  expect(screen.getByLabelText('Price per can')).toHaveDisplayValue('2.50');
});
