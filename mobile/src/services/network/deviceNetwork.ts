import NetInfo from '@react-native-community/netinfo';

import type { NetworkService } from './NetworkService';

export function createDeviceNetwork(apiUrl: string): NetworkService {
  NetInfo.configure({
    // "Online" means that our server answers. The defaults would test a third party's host.
    reachabilityUrl: `${apiUrl}/health/live`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.status === 204,
    useNativeReachability: false,
  });

  return {
    subscribe: (listener) =>
      // Both fields are null until the first check completes, which counts as online.
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false)
      ),
    checkConnection() {
      void NetInfo.refresh();
    },
  };
}
