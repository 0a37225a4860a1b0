import { connectAuthEmulator, inMemoryPersistence, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';

import { type FirebaseClients, initializeFirebase } from '@/services/firebase/initializeFirebase';

import { EMULATOR_PROJECT_ID, EMULATORS, getEmulatorAddress } from './emulatorConfig';

interface EmulatorOptions {
  persistence?: Persistence;
  /** Each simulated device in one process needs its own name. */
  appName?: string;
  projectId?: string;
}

/** Initializes the app's Firebase clients and points all of them at the local emulators. */
export function connectEmulators({
  persistence = inMemoryPersistence,
  appName,
  projectId = EMULATOR_PROJECT_ID,
}: EmulatorOptions = {}): FirebaseClients {
  const clients = initializeFirebase({ apiKey: 'demo-api-key', projectId }, persistence, appName);
  for (const auth of [clients.auth, clients.verificationAuth]) {
    connectAuthEmulator(auth, `http://${getEmulatorAddress('auth')}`, { disableWarnings: true });
  }
  connectFirestoreEmulator(clients.firestore, EMULATORS.firestore.host, EMULATORS.firestore.port);
  connectFunctionsEmulator(clients.functions, EMULATORS.functions.host, EMULATORS.functions.port);
  return clients;
}
