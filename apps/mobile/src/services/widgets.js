import { requireOptionalNativeModule } from 'expo';
import { Platform, TurboModuleRegistry } from 'react-native';

/**
 * Interface: `publishTimelines(timelines)` shows the result of `createWidgetTimelines`.
 *
 * Call this while the entry module is evaluated: Android starts the bundle without any UI to
 * redraw a widget. The adapters load lazily, since their libraries throw on import when unlinked.
 */
export function createWidgets() {
  if (Platform.OS === 'ios' && requireOptionalNativeModule('ExpoWidgets')) {
    return require('./iosWidgets').createIosWidgets();
  }
  if (Platform.OS === 'android' && TurboModuleRegistry.get('AndroidWidget')) {
    return require('./androidWidgets').createAndroidWidgets();
  }
  return { async publishTimelines() {} };
}
