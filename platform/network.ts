import {routeOf} from '@ayar/core/api/routes';
import NetInfo from '@react-native-community/netinfo';

import {TIME_LIMIT_MS} from '@/api/backend';
import type {Network} from '@/services/device';

export function createNetwork(apiUrl: string): Network {
  // Left to itself, netinfo asks Google on iOS, and on Android trusts the system, which asks Google too.
  NetInfo.configure({
    reachabilityUrl: apiUrl + routeOf('health').path,
    reachabilityTest: async ({status}) => status === 204,
    reachabilityRequestTimeout: TIME_LIMIT_MS,
    useNativeReachability: false,
  });

  return {
    onChange: listener =>
      NetInfo.addEventListener(({isInternetReachable}) => {
        // It is neither true nor false while a probe is under way.
        if (typeof isInternetReachable === 'boolean') listener(isInternetReachable);
      }),
  };
}
