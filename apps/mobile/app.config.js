const { BACKDROP_COLORS, getAssetPath } = require('./config/assets');
const { APP_ID, APPLE_TEAM_ID, BUILD_NUMBER } = require('./config/identifiers');
const { listPlugins } = require('./config/plugins');

module.exports = {
  name: 'Dwindle',
  slug: 'dwindle',
  scheme: 'dwindle',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  icon: getAssetPath('icon'),
  ios: {
    bundleIdentifier: APP_ID,
    appleTeamId: APPLE_TEAM_ID,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { RCTAsyncStorageExcludeFromBackup: true },
    // expo-widgets uses the app group's UserDefaults, and declares no reason for it.
    privacyManifests: {
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
          NSPrivacyAccessedAPITypeReasons: ['1C8F.1'],
        },
      ],
    },
  },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    // The project template and libraries add these for features that the app does not use.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
    adaptiveIcon: {
      foregroundImage: getAssetPath('adaptive-icon'),
      monochromeImage: getAssetPath('monochrome-icon'),
      backgroundColor: BACKDROP_COLORS.light,
    },
  },
  plugins: listPlugins(__dirname),
};
