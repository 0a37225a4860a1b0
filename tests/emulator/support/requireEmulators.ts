import { EMULATOR_PROJECT_ID, getEmulatorAddress } from '@dev/emulators/emulatorConfig';

import { areEmulatorsRunning } from '../../../scripts/emulators/areEmulatorsRunning';

const DOCUMENTS_URL = `http://${getEmulatorAddress('firestore')}/v1/projects/${EMULATOR_PROJECT_ID}/databases/(default)/documents`;

beforeAll(async () => {
  if (!(await areEmulatorsRunning())) {
    throw new Error(
      'The Firebase emulators are not running. `npm test` starts them, and needs the Firebase CLI and Java.',
    );
  }
  // The emulator loads its rules engine on the first request, which can exceed the app's timeout.
  await fetch(`${DOCUMENTS_URL}/content/version`);
});
