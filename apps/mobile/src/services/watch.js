import { Platform, TurboModuleRegistry } from 'react-native';

// Payloads are property lists, which cannot hold null, so each message travels as `{ json }`.
function createAppleWatch({ updateApplicationContext, watchEvents }) {
  let latestJson = null;

  // WatchConnectivity skips a context equal to the previous one, so `sentAtMs` makes each differ.
  function resendState() {
    if (latestJson !== null) updateApplicationContext({ json: latestJson, sentAtMs: Date.now() });
  }

  function sendState(json) {
    latestJson = json;
    resendState();
  }

  function subscribe(listener) {
    function receivePayload({ json }) {
      // The earlier update fails silently if the session is not active yet.
      resendState();
      listener(json);
    }

    // The native module buffers events until its first listener is added, so all are added together.
    const removers = [
      watchEvents.on('message', receivePayload),
      watchEvents.on('user-info', payloads => payloads.forEach(receivePayload)),
      watchEvents.on('installed', resendState),
      watchEvents.on('reachability', resendState),
    ];
    return () => removers.forEach(removeListener => removeListener());
  }

  return { sendState, subscribe };
}

/**
 * Interface, in the JSON texts of `watch/protocol.js`:
 * - `sendState(json)` replaces the state that the watch receives when it next connects;
 * - `subscribe(listener)` reports each action batch, including earlier ones, and returns a function
 *   that unsubscribes.
 */
export function createWatch() {
  // The library throws on import when its native module is not linked.
  if (Platform.OS === 'ios' && TurboModuleRegistry.get('WatchConnectivity')) {
    return createAppleWatch(require('react-native-watch-connectivity'));
  }
  return { sendState() {}, subscribe: () => () => {} };
}
