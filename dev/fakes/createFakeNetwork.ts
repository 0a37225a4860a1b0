import { type Network } from '@/services/network/Network';

import { type FakeState } from './fakeState';

export function createFakeNetwork(fakeState: FakeState): Network {
  return {
    isOnline: async () => fakeState.getValues().network === 'online',
    subscribe: (listener) =>
      fakeState.subscribe(({ network }) => {
        if (network) listener(network === 'online');
      }),
  };
}
