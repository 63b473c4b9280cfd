const path = require('node:path');

const { ACCENT_COLOR, BACKDROP_COLORS, getAssetPath } = require('./assets');
const { ANDROID_WIDGET_OPTIONS, IOS_WIDGET_OPTIONS } = require('./widgets');

const CAMERA_PERMISSION = 'Dwindle uses the camera to read the barcode on a can.';
const PHOTOS_PERMISSION = 'Dwindle shows the photo you pick on your savings goal.';

const APP_PLUGINS = [
  // Mods run in reverse order of registration, so the first plugin sees all the others' output.
  require.resolve('./withoutUnusedCapabilities'),
  require.resolve('./withAsyncStorageSize'),
  // Without the UIScene life cycle, an app built with Xcode 27 crashes at launch.
  ['expo-build-properties', { ios: { enableSceneSupport: true } }],
  [
    'expo-camera',
    { cameraPermission: CAMERA_PERMISSION, microphonePermission: false, recordAudioAndroid: false },
  ],
  ['expo-image-picker', { photosPermission: PHOTOS_PERMISSION, microphonePermission: false }],
  ['expo-notifications', { icon: getAssetPath('notification-icon'), color: ACCENT_COLOR }],
  [
    'expo-splash-screen',
    {
      image: getAssetPath('splash-icon'),
      imageWidth: 160,
      backgroundColor: BACKDROP_COLORS.light,
      dark: { image: getAssetPath('splash-icon'), backgroundColor: BACKDROP_COLORS.dark },
    },
  ],
];

/**
 * Lists the config plugins of the Expo project at `projectRoot`. An extension's target is omitted
 * when `expo.autolinking` in that project's package.json excludes the library behind it.
 */
function listPlugins(projectRoot) {
  const { ios, android } = require(path.join(projectRoot, 'package.json')).expo.autolinking;
  const plugins = [...APP_PLUGINS];

  if (!ios.exclude.includes('expo-widgets')) {
    plugins.push(['expo-widgets', IOS_WIDGET_OPTIONS]);
  }
  if (!android.exclude.includes('react-native-android-widget')) {
    plugins.push(['react-native-android-widget', ANDROID_WIDGET_OPTIONS]);
    if (!android.exclude.includes('widget-image-access')) {
      plugins.push(require.resolve('./withPrivateWidgetImages'));
    }
  }
  if (!ios.exclude.includes('react-native-watch-connectivity')) {
    const targetsDirectory = path.join(__dirname, '..', 'targets');
    plugins.push(['@bacons/apple-targets', { root: path.relative(projectRoot, targetsDirectory) }]);
  }
  return plugins;
}

module.exports = { listPlugins };
