import {
  collection,
  deleteDoc,
  doc,
  type Firestore,
  getDoc,
  getDocs,
  setDoc,
  writeBatch,
} from 'firebase/firestore/lite';

import { NOW } from '@tests/support/builders';

import { createDevice, createSignedInDevice, syncDevices } from './support/devices';
import { ONE_RECORD_OF_EACH_TYPE } from './support/sampleRecords';
import { adminFirestore, readServerDocuments } from './support/server';

const CONTACT_PATH = 'contacts/contact_sam';
const PREFERENCES_PATH = 'settings/preferences_preferences';

const clients = {} as Record<'owner' | 'another user' | 'a signed-out client', Firestore>;
let accountId: string;
let storedDocuments: Awaited<ReturnType<typeof readServerDocuments>>;

beforeAll(async () => {
  const device = await createSignedInDevice();
  await device.seedRecords(ONE_RECORD_OF_EACH_TYPE);
  await syncDevices(device);
  accountId = device.getAccountId();
  storedDocuments = await readServerDocuments(accountId);
  clients.owner = device.clients.firestore;
  clients['another user'] = (await createSignedInDevice()).clients.firestore;
  clients['a signed-out client'] = (await createDevice()).clients.firestore;
});

function getAccountDocument(client = clients.owner) {
  return doc(client, 'users', accountId);
}

async function readRevision(): Promise<number> {
  return (await adminFirestore.doc(`users/${accountId}`).get()).get('revision');
}

/** Commits a batch that is valid except for `changes` to the stored document at `path`. */
async function commitChanges(path: string, changes: object, client = clients.owner) {
  const revision = (await readRevision()) + 1;
  return writeBatch(client)
    .set(getAccountDocument(client), { revision })
    .set(doc(getAccountDocument(client), path), { ...storedDocuments[path], revision, ...changes })
    .commit();
}

function expectDenial(request: Promise<unknown>) {
  return expect(request).rejects.toMatchObject({ code: 'permission-denied' });
}

describe.each(['another user', 'a signed-out client'] as const)('%s', (name) => {
  it('cannot read the counter', () => expectDenial(getDoc(getAccountDocument(clients[name]))));

  it('cannot read a record', () =>
    expectDenial(getDoc(doc(getAccountDocument(clients[name]), CONTACT_PATH))));

  it.each(['pipeline', 'contacts', 'outreach', 'progress', 'settings'])('cannot list %s', (path) =>
    expectDenial(getDocs(collection(getAccountDocument(clients[name]), path))),
  );

  it('cannot list users', () => expectDenial(getDocs(collection(clients[name], 'users'))));

  it('cannot read the deletion marker', () =>
    expectDenial(getDoc(doc(clients[name], 'deletedUsers', accountId))));

  it('cannot write the counter', async () =>
    expectDenial(
      setDoc(getAccountDocument(clients[name]), { revision: (await readRevision()) + 1 }),
    ));

  it('cannot write a record', () => expectDenial(commitChanges(CONTACT_PATH, {}, clients[name])));
});

describe('the owner', () => {
  it('can write a valid record of every type', async () => {
    for (const path of Object.keys(storedDocuments)) {
      await expect(commitChanges(path, {})).resolves.toBeUndefined();
    }
  });

  describe.each([{ premium: true }, { premiumExpiresAt: NOW }, { role: 'admin' }])(
    '%j',
    (field) => {
      it('is denied in the settings', () => expectDenial(commitChanges(PREFERENCES_PATH, field)));

      it('is denied in the user document', async () =>
        expectDenial(
          setDoc(getAccountDocument(), { revision: (await readRevision()) + 1, ...field }),
        ));
    },
  );

  it('cannot add an unknown field to a record of any type', async () => {
    for (const path of Object.keys(storedDocuments)) {
      await expectDenial(commitChanges(path, { unknownField: 1 }));
    }
  });

  it('cannot store oversized text in any field of any type', async () => {
    for (const [path, fields] of Object.entries(storedDocuments)) {
      for (const field of Object.keys(fields)) {
        await expectDenial(commitChanges(path, { [field]: 'x'.repeat(20_001) }));
      }
    }
  });

  it('cannot store a name of 81 characters', () =>
    expectDenial(commitChanges(CONTACT_PATH, { name: 'x'.repeat(81) })));

  it('cannot store oversized text in a list', () =>
    expectDenial(commitChanges(PREFERENCES_PATH, { targetCategories: ['x'.repeat(601)] })));

  it('cannot store a map in a list', () =>
    expectDenial(
      commitChanges(PREFERENCES_PATH, { targetCategories: [{ text: 'x'.repeat(601) }] }),
    ));

  it('cannot write an older updatedAt', () =>
    expectDenial(commitChanges(CONTACT_PATH, { updatedAt: NOW - 1 })));

  it('cannot write a record to another collection', () =>
    expectDenial(commitChanges('progress/contact_sam', storedDocuments[CONTACT_PATH]!)));

  it('cannot write a record under another id', () =>
    expectDenial(commitChanges(CONTACT_PATH, { id: 'other' })));

  it.each([0, 1])(
    'cannot write a record without the counter at revision offset %i',
    async (offset) => {
      const fields = {
        ...storedDocuments[CONTACT_PATH],
        revision: (await readRevision()) + offset,
      };

      await expectDenial(setDoc(doc(getAccountDocument(), CONTACT_PATH), fields));
    },
  );

  it.each([-1, 0, 2])('cannot change the counter by %i', async (increment) =>
    expectDenial(setDoc(getAccountDocument(), { revision: (await readRevision()) + increment })),
  );

  it('cannot hard-delete a record', () =>
    expectDenial(deleteDoc(doc(getAccountDocument(), CONTACT_PATH))));

  it('cannot delete the counter', () => expectDenial(deleteDoc(getAccountDocument())));

  it('cannot write the deletion marker', () =>
    expectDenial(setDoc(doc(clients.owner, 'deletedUsers', accountId), {})));

  it('cannot delete the deletion marker', () =>
    expectDenial(deleteDoc(doc(clients.owner, 'deletedUsers', accountId))));

  it('cannot write outside the known paths', () =>
    expectDenial(setDoc(doc(clients.owner, 'roles', accountId), { role: 'admin' })));
});

describe.each(['content/version', 'content/v2/chunks/0'])('%s', (path) => {
  it('is readable when signed in', () =>
    expect(getDoc(doc(clients.owner, path))).resolves.toBeDefined());

  it('is not readable when signed out', () =>
    expectDenial(getDoc(doc(clients['a signed-out client'], path))));

  it('is not writable', () => expectDenial(setDoc(doc(clients.owner, path), { version: 99 })));
});
