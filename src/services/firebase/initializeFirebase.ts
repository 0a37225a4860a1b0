import { type FirebaseOptions, initializeApp } from 'firebase/app';
import { type Auth, initializeAuth, inMemoryPersistence, type Persistence } from 'firebase/auth';
import { type Firestore, getFirestore, setLogLevel } from 'firebase/firestore/lite';
import { type Functions, getFunctions } from 'firebase/functions';

export interface FirebaseClients {
  /** Holds the persisted user, whose token Firestore and Functions send. */
  auth: Auth;
  /**
   * Checks credentials. A sign-in request cannot be cancelled, so it runs on this separate instance,
   * where a reply that arrives after the timeout changes nothing.
   */
  verificationAuth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export function initializeFirebase(
  options: FirebaseOptions,
  persistence: Persistence,
  appName = 'hurdle',
): FirebaseClients {
  // At the default level Firestore logs the body of a failed request, which includes notes.
  setLogLevel('error');
  const app = initializeApp(options, appName);
  const verificationApp = initializeApp(options, `${appName}-verification`);
  return {
    auth: initializeAuth(app, { persistence }),
    verificationAuth: initializeAuth(verificationApp, { persistence: inMemoryPersistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  };
}
