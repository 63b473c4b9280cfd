const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

// react-native-android-widget exports this provider, so any installed app could read a user's
// figures from it. modules/widget-image-access grants access to launchers instead.
const PROVIDER_ATTRIBUTES = {
  'android:name': 'com.reactnativeandroidwidget.RNWidgetImageProvider',
  'android:authorities': '${applicationId}.rnwidget.imageprovider',
  'android:exported': 'false',
  'android:grantUriPermissions': 'true',
  'tools:replace': 'android:exported',
};

module.exports = function withPrivateWidgetImages(config) {
  return withAndroidManifest(config, mod => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const otherProviders = (application.provider ?? []).filter(
      provider => provider.$['android:name'] !== PROVIDER_ATTRIBUTES['android:name']
    );
    application.provider = [...otherProviders, { $: PROVIDER_ATTRIBUTES }];
    return mod;
  });
};
