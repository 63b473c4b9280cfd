import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';

import { reloadOnTimeZoneChange } from '../../src/services/timeZone';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

function activateAppIn(timeZone) {
  const [[, handleStateChange]] = AppState.addEventListener.mock.calls;
  getCalendars.mockReturnValue([{ timeZone }]);
  handleStateChange('active');
}

beforeEach(() => {
  jest.clearAllMocks();
  getCalendars.mockReturnValue([{ timeZone: 'Europe/London' }]);
  reloadOnTimeZoneChange();
});

test('the app reloads when it becomes active in another time zone', () => {
  activateAppIn('America/New_York');

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('the app does not reload in the same time zone', () => {
  activateAppIn('Europe/London');

  expect(reloadAppAsync).not.toHaveBeenCalled();
});
