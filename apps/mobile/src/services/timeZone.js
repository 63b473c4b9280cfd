import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';

function readTimeZone() {
  return getCalendars()[0].timeZone;
}

/**
 * Reloads the bundle when the app becomes active in another time zone. Hermes caches the UTC offset
 * for the lifetime of its runtime, so new logs would otherwise get the old zone's day and time.
 */
export function reloadOnTimeZoneChange() {
  const initialTimeZone = readTimeZone();

  AppState.addEventListener('change', state => {
    if (state === 'active' && readTimeZone() !== initialTimeZone) {
      reloadAppAsync('The time zone changed');
    }
  });
}
