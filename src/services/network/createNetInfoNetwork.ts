import {
  addEventListener,
  configure,
  fetch as fetchState,
  type NetInfoState,
} from '@react-native-community/netinfo';

import { type Network } from './Network';

/** An unknown state counts as online, so that the request itself decides. */
function isConnected(state: NetInfoState): boolean {
  return state.isConnected !== false;
}

export function createNetInfoNetwork(): Network {
  // NetInfo's reachability check requests a Google address, and a signed-out app sends nothing.
  configure({ reachabilityShouldRun: () => false });

  return {
    isOnline: async () => isConnected(await fetchState()),
    subscribe(listener) {
      // NetInfo also reports the initial state and changes of signal strength.
      let wasOnline: boolean | undefined;
      return addEventListener((state) => {
        const isOnline = isConnected(state);
        if (wasOnline !== undefined && isOnline !== wasOnline) listener(isOnline);
        wasOnline = isOnline;
      });
    },
  };
}
