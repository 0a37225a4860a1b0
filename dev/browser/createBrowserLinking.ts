import { type Linking } from '@/services/linking/Linking';

import { createFakeLinking } from '../fakes/createFakeLinking';
import { type FakeState } from '../fakes/fakeState';

/** Opens URLs in a new tab. A confirmation box stands in for the system's settings page. */
export function createBrowserLinking(fakeState: FakeState): Linking {
  const fakeLinking = createFakeLinking(fakeState);
  return {
    ...fakeLinking,
    async openUrl(url) {
      await fakeLinking.openUrl(url);
      window.open(url, '_blank', 'noopener');
    },
    async openAppSettings() {
      if (window.confirm('System settings: allow notifications?'))
        fakeState.setValues({ notificationPermission: 'granted' });
      // The app rechecks the permission when it returns to the foreground.
      document.dispatchEvent(new Event('visibilitychange'));
    },
  };
}
