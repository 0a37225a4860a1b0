import { openDeviceDatabase } from '@/database/openDeviceDatabase';

import { createStoreBilling } from './billing/createStoreBilling';
import { bundledContent } from './content/bundledContent';
import { nativeDatePicker } from './datePicker/nativeDatePicker';
import { expoFileSystem } from './fileSystem/expoFileSystem';
import { isFirebaseConfigured } from './firebase/firebaseConfig';
import { expoHaptics } from './haptics/expoHaptics';
import { appStateLifecycle } from './lifecycle/appStateLifecycle';
import { expoLinking } from './linking/expoLinking';
import { createNetInfoNetwork } from './network/createNetInfoNetwork';
import { createExpoNotifications } from './notifications/createExpoNotifications';
import { type Services } from './Services';
import { type Cloud } from './sync/Cloud';

async function loadFirebaseCloud(): Promise<Cloud> {
  return (await import('./firebase/firebaseCloud')).firebaseCloud;
}

/** Builds the real services of a phone. */
export function createServices(): Services {
  return {
    billing: createStoreBilling(),
    bundledContent,
    datePicker: nativeDatePicker,
    fileSystem: expoFileSystem,
    haptics: expoHaptics,
    lifecycle: appStateLifecycle,
    linking: expoLinking,
    loadCloud: isFirebaseConfigured ? loadFirebaseCloud : null,
    network: createNetInfoNetwork(),
    notifications: createExpoNotifications(),
    openDatabase: openDeviceDatabase,
  };
}
