// Publishes the built content to the local emulator, or to the project that --project names.
import { initializeApp } from 'firebase-admin/app';
import { type Firestore, getFirestore } from 'firebase-admin/firestore';
import { parseArgs } from 'node:util';

import { readBuiltContent } from './readBuiltContent';
import { uploadContent } from './uploadContent';
import { areEmulatorsRunning } from '../emulators/areEmulatorsRunning';
import { openEmulatorFirestore } from '../emulators/openEmulatorFirestore';

async function openFirestore(projectId: string | undefined): Promise<Firestore> {
  if (projectId) return getFirestore(initializeApp({ projectId }));
  if (await areEmulatorsRunning()) return openEmulatorFirestore();
  throw new Error('The emulators are not running. Start `npm run dev`, or pass --project <id>.');
}

async function publishContent(): Promise<void> {
  const { project } = parseArgs({ options: { project: { type: 'string' } } }).values;
  const { version } = await uploadContent(await openFirestore(project), readBuiltContent());
  console.log(`Published content version ${version} to ${project || 'the emulator'}`);
}

publishContent().catch((error) => {
  console.error(String(error));
  process.exitCode = 1;
});
