import { Linking } from 'react-native';

/**
 * The links interface: `subscribe(listener)` passes each URL that opens the app to the listener,
 * and returns `unsubscribe`. The URL that launched the app goes to the first listener only.
 */
export function createLinks() {
  let launchUrl = Linking.getInitialURL();

  return {
    subscribe(listener) {
      launchUrl?.then(url => url && listener(url));
      launchUrl = null;
      const subscription = Linking.addEventListener('url', event => listener(event.url));
      return () => subscription.remove();
    },
  };
}
