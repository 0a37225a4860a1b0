import { addEventListener, configure, fetch as fetchState } from '@react-native-community/netinfo';

import { createNetInfoNetwork } from '../createNetInfoNetwork';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
  fetch: jest.fn(),
}));

it('turns off the reachability request', () => {
  createNetInfoNetwork();

  const [{ reachabilityShouldRun }] = (configure as jest.Mock).mock.lastCall;
  expect(reachabilityShouldRun()).toBe(false);
});

it.each([
  [true, true],
  [null, true],
  [false, false],
])('reads isConnected %s as online %s', async (isConnected, isOnline) => {
  (fetchState as jest.Mock).mockResolvedValue({ isConnected });

  expect(await createNetInfoNetwork().isOnline()).toBe(isOnline);
});

it('reports only changes between online and offline', () => {
  const listener = jest.fn();
  createNetInfoNetwork().subscribe(listener);
  const [emitState] = (addEventListener as jest.Mock).mock.lastCall;

  [true, true, false, false, true].forEach((isConnected) => emitState({ isConnected }));

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
