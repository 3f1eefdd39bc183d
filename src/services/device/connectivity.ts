import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../connectivity';

export function createDeviceConnectivity(): Connectivity {
  // On iOS, NetInfo would otherwise poll a Google URL to compute `isInternetReachable`.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribeToReconnect(listener) {
      let wasOffline = false;
      return NetInfo.addEventListener(({ isConnected }) => {
        if (wasOffline && isConnected) listener();
        wasOffline = !isConnected;
      });
    },
  };
}
