import { initializeApp } from 'firebase-admin/app';
import { type Firestore, getFirestore } from 'firebase-admin/firestore';

import { EMULATOR_PROJECT_ID, getEmulatorAddress } from '@dev/emulators/emulatorConfig';

/** Opens the Firestore emulator with the Admin SDK, which the rules do not restrict. */
export function openEmulatorFirestore(projectId = EMULATOR_PROJECT_ID): Firestore {
  process.env.FIRESTORE_EMULATOR_HOST = getEmulatorAddress('firestore');
  process.env.METADATA_SERVER_DETECTION = 'none';
  return getFirestore(initializeApp({ projectId }, projectId));
}
