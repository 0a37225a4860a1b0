import firebaseConfig from '../../firebase.json';

/** Firebase tools never contact a real service for a project whose id starts with `demo-`. */
export const EMULATOR_PROJECT_ID = 'demo-hurdle';
export const EMULATORS = firebaseConfig.emulators;

/** Exists only in the Auth emulator that `npm run dev` starts. */
export const TEST_LOGIN = { email: 'analyst@example.com', password: 'hurdle-rate-8' };

/** Returns `host:port`. */
export function getEmulatorAddress(name: 'auth' | 'firestore' | 'functions' | 'hub'): string {
  return `${EMULATORS[name].host}:${EMULATORS[name].port}`;
}
