import assert from 'node:assert/strict';

import { APP_ID } from './generateProject.js';

const APP_GROUPS_KEY = 'com.apple.security.application-groups';
const ANDROID_WIDGET_NAMES = ['BudgetWidget', 'SavingsWidget', 'CaffeineWidget'];
const WIDGET_IMAGE_PROVIDER = 'com.reactnativeandroidwidget.RNWidgetImageProvider';

function listAndroidNames(elements = []) {
  return elements.map(element => element.$['android:name']);
}

function assertMembership(values, value, isExpected = true) {
  const message = `Expected ${value} ${isExpected ? 'in' : 'not in'} [${values.join(', ')}]`;
  assert.equal(values.includes(value), isExpected, message);
}

function assertIosPrivacy({ targets }) {
  const { infoPlist, entitlements } = targets.Dwindle;
  assert.match(infoPlist.NSCameraUsageDescription, /barcode/);
  assert.match(infoPlist.NSPhotoLibraryUsageDescription, /savings goal/);
  assertMembership(Object.keys(infoPlist), 'NSMicrophoneUsageDescription', false);
  assertMembership(Object.keys(infoPlist), 'NSSupportsLiveActivities', false);
  assert.deepEqual(
    Object.keys(entitlements).filter(key => key !== APP_GROUPS_KEY),
    []
  );
  assert.equal(infoPlist.RCTAsyncStorageExcludeFromBackup, true);
}

function assertAndroidPrivacy({ manifest }) {
  const permissions = manifest['uses-permission'];
  const blocked = permissions.filter(element => element.$['tools:node'] === 'remove');
  const requested = permissions.filter(element => !blocked.includes(element));
  assert.deepEqual(listAndroidNames(requested).sort(), [
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
  ]);
  assertMembership(listAndroidNames(blocked), 'android.permission.RECORD_AUDIO');
  assert.equal(manifest.application[0].$['android:allowBackup'], 'false');
}

/** Asserts what holds for every build, whichever optional parts it has. */
export function assertPhoneApp({ ios, android }) {
  const { bundleId, infoPlist } = ios.targets.Dwindle;
  assert.equal(bundleId, APP_ID);
  assertMembership(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes, 'dwindle');
  assertMembership(Object.keys(infoPlist), 'UIApplicationSceneManifest');
  assert.match(android.gradleProperties, /^AsyncStorage_db_size_in_MB=64$/m);
  assertMembership(android.linkedModules, 'react-native-watch-connectivity', false);
  assertIosPrivacy(ios);
  assertAndroidPrivacy(android);
}

export function assertModulesLinked(project, modulesByPlatform, isIncluded) {
  for (const [platform, moduleNames] of Object.entries(modulesByPlatform)) {
    moduleNames.forEach(name =>
      assertMembership(project[platform].linkedModules, name, isIncluded)
    );
  }
}

export function assertWatch({ ios: { targets } }, isIncluded) {
  assertMembership(Object.keys(targets), 'DwindleWatch', isIncluded);
  assertMembership(targets.Dwindle.embeddedProducts, 'DwindleWatch.app', isIncluded);
  if (!isIncluded) return;

  assert.equal(targets.DwindleWatch.bundleId, `${APP_ID}.watchkitapp`);
  assert.deepEqual(targets.DwindleWatch.infoPlist.WKBackgroundModes, ['mindfulness']);
}

/** Without widget-image-access no launcher could read a private provider, so widgets would be blank. */
export function assertWidgetImageAccess({ android }, isIncluded) {
  const { provider: providers = [] } = android.manifest.application[0];
  const privateProviders = providers.filter(element => element.$['android:exported'] === 'false');
  assertMembership(listAndroidNames(privateProviders), WIDGET_IMAGE_PROVIDER, isIncluded);
}

export function assertWidgets({ ios: { targets }, android }, isIncluded) {
  const receivers = listAndroidNames(android.manifest.application[0].receiver);
  for (const name of ANDROID_WIDGET_NAMES) {
    assertMembership(receivers, `.widget.${name}`, isIncluded);
    assertMembership(android.files, `res/xml/widgetprovider_${name.toLowerCase()}.xml`, isIncluded);
  }
  assertMembership(Object.keys(targets), 'ExpoWidgetsTarget', isIncluded);
  assertMembership(targets.Dwindle.embeddedProducts, 'ExpoWidgetsTarget.appex', isIncluded);
  assertMembership(Object.keys(targets.Dwindle.entitlements), APP_GROUPS_KEY, isIncluded);
  if (!isIncluded) return;

  assert.equal(targets.ExpoWidgetsTarget.bundleId, `${APP_ID}.widgets`);
  assert.deepEqual(targets.ExpoWidgetsTarget.entitlements[APP_GROUPS_KEY], [`group.${APP_ID}`]);
  assert.deepEqual(targets.Dwindle.entitlements[APP_GROUPS_KEY], [`group.${APP_ID}`]);
  assertMembership(android.files, 'assets/fonts/Figtree_800ExtraBold.ttf');
  assertMembership(android.files, 'assets/fonts/Ionicons.ttf');
}
