/** Records each kind of feedback in `playedKinds`. */
export function createHapticsStandIn() {
  const playedKinds = [];
  return { playedKinds, playFeedback: kind => playedKinds.push(kind) };
}

/** `openUrl(url)` delivers a deep link, as a tap on a widget would. */
export function createLinksStandIn() {
  const listeners = new Set();
  return {
    openUrl: url => listeners.forEach(listener => listener(url)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** Online unless the dev value `isOffline` is set. */
export function createNetworkStandIn(devState) {
  return { isOnline: () => !devState.getValue('isOffline'), subscribe: devState.subscribe };
}

/** In a browser, a screen reader follows the ARIA roles. */
export function createScreenReaderStandIn() {
  return { isEnabled: () => false, announceText() {}, focusView() {} };
}

/** Records in `openedUrls` each URL that the app opens. */
export function createSystemSettingsStandIn() {
  const openedUrls = [];
  return {
    openedUrls,
    openAppSettings: async () => openedUrls.push('app-settings:'),
    openUrl: async url => openedUrls.push(url),
  };
}
