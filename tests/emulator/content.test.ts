import { type Firestore } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';

import {
  findDownloadedContent,
  getContentVersion,
} from '@/database/repositories/downloadedContentRepository';
import { updateContent } from '@/services/content/updateContent';

import { createCredentials, createSignedInDevice, type Device } from './support/devices';
import { interruptConnection, recordFirestoreMethods } from './support/interceptRequests';
import { readBuiltContent } from '../../scripts/content/readBuiltContent';
import { uploadContent } from '../../scripts/content/uploadContent';
import { openEmulatorFirestore } from '../../scripts/emulators/openEmulatorFirestore';

const BUNDLED_VERSION = 1;
const content = readBuiltContent();
let firestore: Firestore;
let device: Device;

// `content/version` is shared by all accounts, so each test has a project of its own.
beforeEach(async () => {
  const projectId = `demo-${randomUUID()}`;
  firestore = openEmulatorFirestore(projectId);
  device = await createSignedInDevice(createCredentials(), projectId);
});

afterEach(() => firestore.terminate());

function publishVersion(version: number) {
  return uploadContent(firestore, { ...content, manifest: { ...content.manifest, version } });
}

function checkContent() {
  return updateContent(device.environment, BUNDLED_VERSION);
}

function readVersion(bundledVersion = BUNDLED_VERSION) {
  return device.read((context) => getContentVersion(context, bundledVersion));
}

it('downloads a newer version that spans several chunks', async () => {
  const { chunkCount } = await publishVersion(2);

  await checkContent();

  const download = await device.read((context) => findDownloadedContent(context, BUNDLED_VERSION));
  expect(chunkCount).toBeGreaterThan(1);
  expect(download?.manifest().version).toBe(2);
  expect(download?.questions()).toEqual(content.questions);
});

it('downloads nothing if no version is published', async () => {
  expect(await checkContent()).toBe(false);
});

it('downloads nothing if the published version is not newer', async () => {
  await publishVersion(1);

  expect(await checkContent()).toBe(false);
});

it('sends no request while signed out', async () => {
  await device.manager.signOut('keep');
  const methods = recordFirestoreMethods();

  await checkContent();

  expect(methods).toEqual([]);
});

it('prefers a newer bundled version to an older download', async () => {
  await publishVersion(2);
  await checkContent();

  expect(await device.read((context) => findDownloadedContent(context, 3))).toBeNull();
  expect(await readVersion(3)).toBe(3);
});

it.each([
  ['a chunk is missing', () => firestore.doc('content/v3/chunks/1').delete()],
  ['a chunk is corrupt', () => firestore.doc('content/v3/chunks/0').set({ text: '{' })],
  ['the connection is interrupted', () => interruptConnection(2, 'request')],
])('keeps the previous download if %s', async (_name, injectFault) => {
  await publishVersion(2);
  await checkContent();
  await publishVersion(3);
  await injectFault();

  await expect(checkContent()).rejects.toThrow();

  expect(await readVersion()).toBe(2);
});

it('refuses to publish a version twice', async () => {
  await publishVersion(2);

  await expect(publishVersion(2)).rejects.toThrow('must exceed the published 2, received 2');
});

it('writes the version document after the last chunk', async () => {
  const { chunkCount } = await publishVersion(2);

  const release = await firestore.doc('content/version').get();
  const lastChunk = await firestore.doc(`content/v2/chunks/${chunkCount - 1}`).get();
  expect(release.updateTime! > lastChunk.updateTime!).toBe(true);
});
