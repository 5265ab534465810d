import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { NetworkStatus } from '../types';

/** The phone counts as online while it has a connection and the API answers. */
export function createDeviceNetworkStatus(apiBaseUrl: string): NetworkStatus {
  NetInfo.configure({
    reachabilityUrl: `${apiBaseUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
    useNativeReachability: false,
  });
  // A suspended app misses network changes, and its last probe can have failed for that reason.
  AppState.addEventListener('change', (state) => {
    if (state === 'active') {
      void NetInfo.refresh();
    }
  });
  return {
    // Both fields are null until known, which counts as online so that the first request is sent.
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
