import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from './Connectivity';

export function createNativeConnectivity(): Connectivity {
  // By default, NetInfo on iOS requests a Google URL every minute.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // `fetch` returns a cached state, which iOS does not update while the app is in the background.
    isOffline: () =>
      NetInfo.refresh().then(
        ({ isConnected }) => isConnected === false,
        () => false,
      ),
  };
}
