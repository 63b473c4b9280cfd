import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import vm from 'node:vm';

const APP_DIRECTORY = path.join(__dirname, '../..');
const LIBRARY_DIRECTORY = path.dirname(require.resolve('expo-widgets/package.json'));

const extensionContext = vm.createContext();

/** Builds the widget extension's JavaScript runtime with the script that Xcode runs, and loads it. */
export function loadWidgetRuntime() {
  execFileSync(process.execPath, [path.join(LIBRARY_DIRECTORY, 'scripts/build-bundle.mjs')], {
    cwd: APP_DIRECTORY,
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
  const bundlePath = path.join(LIBRARY_DIRECTORY, 'bundle/build/ExpoWidgets.bundle');
  vm.runInContext(readFileSync(bundlePath, 'utf8'), extensionContext);
}

/** Returns the tree that the extension passes to SwiftUI for the compiled function `layout`. */
export function renderIosWidget(layout, props, environment) {
  extensionContext.__expoWidgetLayout = vm.runInContext(`(${layout})`, extensionContext);
  return extensionContext.__expoWidgetRender(props, environment);
}
