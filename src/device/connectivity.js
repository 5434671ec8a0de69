import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';

export function createConnectivity(serverUrl) {
  const listeners = new Set();
  // Connected until shown otherwise, so that no launch begins with "Offline".
  let isConnected = true;

  function report(isConnectedNow) {
    if (isConnectedNow !== isConnected) {
      isConnected = isConnectedNow;
      listeners.forEach(listener => listener(isConnected));
    }
  }

  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: `${serverUrl}/health`,
    // Any answer counts. It is reported from here because, when the network
    // changes, NetInfo passes on Android's own verdict and may not correct it.
    reachabilityTest: async () => {
      report(true);
      return true;
    },
  });

  NetInfo.addEventListener(state =>
    report(state.isConnected !== false && state.isInternetReachable !== false),
  );

  // iOS doesn't tell an app about changes that came while it was away.
  AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      NetInfo.refresh();
    }
  });

  return {
    async isOnWifi() {
      const {type, details} = await NetInfo.fetch();
      // Another phone's hotspot is Wi-Fi too, but its data is paid for.
      return type === 'wifi' && !details.isConnectionExpensive;
    },

    subscribe(listener) {
      listeners.add(listener);
      listener(isConnected);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
