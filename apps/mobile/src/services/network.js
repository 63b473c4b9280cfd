import NetInfo from '@react-native-community/netinfo';

/** The network interface: `isOnline()`, and `subscribe(listener)`, which returns `unsubscribe`. */
export function createNetwork() {
  // The default reachability check polls a third-party address.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  let isConnected = true;
  NetInfo.addEventListener(state => {
    // null means unknown, in which case a request is worth trying.
    isConnected = state.isConnected !== false;
  });

  return {
    isOnline: () => isConnected,
    subscribe: listener => NetInfo.addEventListener(listener),
  };
}
