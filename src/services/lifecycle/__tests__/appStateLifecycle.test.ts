import { AppState } from 'react-native';

import { appStateLifecycle } from '../appStateLifecycle';

jest.mock('react-native', () => ({ AppState: { addEventListener: jest.fn() } }));

it.each([
  ['active', 'foreground'],
  ['inactive', 'background'],
  ['background', 'background'],
])('reports the state %s as %s', (state, event) => {
  const listener = jest.fn();
  appStateLifecycle.subscribe(listener);

  (AppState.addEventListener as jest.Mock).mock.lastCall[1](state);

  expect(listener).toHaveBeenCalledWith(event);
});
