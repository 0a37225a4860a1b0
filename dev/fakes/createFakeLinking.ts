import { createEmitter } from '@/domain/async/createEmitter';
import { type Linking } from '@/services/linking/Linking';

import { type FakeState } from './fakeState';

interface FakeLinking extends Linking {
  /** Each opened URL, or `app-settings` or `exact-alarm-settings`. */
  openedDestinations: string[];
  receiveUrl: (url: string) => void;
}

export function createFakeLinking(
  fakeState: FakeState,
  initialUrl: string | null = null,
): FakeLinking {
  const openedDestinations: string[] = [];
  const incomingUrls = createEmitter<string>();

  async function openDestination(destination: string): Promise<void> {
    if (fakeState.getValues().externalApps === 'failure')
      throw new Error(`No app can open ${destination}`);
    openedDestinations.push(destination);
  }

  return {
    openedDestinations,
    openUrl: openDestination,
    openAppSettings: () => openDestination('app-settings'),
    openExactAlarmSettings: () => openDestination('exact-alarm-settings'),
    getInitialUrl: async () => initialUrl,
    subscribe: incomingUrls.subscribe,
    receiveUrl: incomingUrls.emit,
  };
}
