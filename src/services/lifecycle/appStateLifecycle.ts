import { AppState } from 'react-native';

import { type Lifecycle } from './Lifecycle';

export const appStateLifecycle: Lifecycle = {
  subscribe(listener) {
    // iOS can end an app from the app switcher while it is `inactive`, so that counts as background.
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active' ? 'foreground' : 'background'),
    );
    return () => subscription.remove();
  },
};
