import { Linking } from 'react-native';

/** The system settings interface: `openAppSettings()` and `openUrl(url)` both leave the app. */
export function createSystemSettings() {
  return {
    openAppSettings: () => Linking.openSettings(),
    openUrl: url => Linking.openURL(url),
  };
}
