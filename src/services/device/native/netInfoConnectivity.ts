import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../connectivity';

export function createNetInfoConnectivity(): Connectivity {
  // By default NetInfo polls a third-party URL to test internet reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
