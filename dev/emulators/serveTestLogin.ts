// Creates the test login, then stays alive, because the emulators stop when their command exits.
import { millisecondsInHour } from 'date-fns/constants';

import { createFirebaseAuth } from '@/services/firebase/createFirebaseAuth';

import { connectEmulators } from './connectEmulators';
import { TEST_LOGIN } from './emulatorConfig';

async function serveTestLogin(): Promise<void> {
  await createFirebaseAuth(connectEmulators()).createAccount(TEST_LOGIN);
  console.log(`The emulators are ready. Test login: ${TEST_LOGIN.email} / ${TEST_LOGIN.password}`);
  setInterval(() => undefined, millisecondsInHour);
}

void serveTestLogin();
