import { httpsCallable } from 'firebase/functions';

import { listContacts, saveContact } from '@/database/repositories/contactRepository';
import { findSession } from '@/database/repositories/syncStateRepository';
import { buildContact } from '@tests/support/builders';

import {
  createDevice,
  createDevicePair,
  createSignedInDevice,
  syncDevices,
} from './support/devices';
import { interceptRequests, restoreRequests } from './support/interceptRequests';
import { ONE_RECORD_OF_EACH_TYPE } from './support/sampleRecords';
import { adminFirestore, listServerPaths } from './support/server';

describe('deleting the account', () => {
  async function createSyncedPair() {
    const pair = await createDevicePair();
    await pair.deviceA.seedRecords(ONE_RECORD_OF_EACH_TYPE);
    await syncDevices(pair.deviceA, pair.deviceB);
    return { ...pair, accountId: pair.deviceA.getAccountId() };
  }

  it('leaves no user document', async () => {
    const { deviceA, accountId } = await createSyncedPair();

    await deviceA.manager.deleteAllData();

    expect(await listServerPaths(accountId)).toEqual([]);
    expect((await adminFirestore.doc(`users/${accountId}`).get()).exists).toBe(false);
  });

  it('leaves the documents of other accounts', async () => {
    const { accountId } = await createSyncedPair();

    await (await createSignedInDevice()).manager.deleteAllData();

    expect(await listServerPaths(accountId)).toHaveLength(14);
  });

  it('removes the Auth user', async () => {
    const { credentials, deviceA } = await createSyncedPair();

    await deviceA.manager.deleteAllData();

    await expect(deviceA.cloud.auth.signIn(credentials)).rejects.toMatchObject({
      reason: 'invalidCredentials',
    });
  });

  it('denies a batch from a second device whose token has not expired', async () => {
    const { deviceA, deviceB, accountId } = await createSyncedPair();

    await deviceA.manager.deleteAllData();

    await expect(deviceB.cloud.openAccount(accountId).commitBatch(1, [])).rejects.toMatchObject({
      reason: 'refused',
    });
  });

  it('signs a second device out, with its data kept and nothing uploaded', async () => {
    const { deviceA, deviceB, accountId } = await createSyncedPair();
    await deviceB.applyEdit(saveContact, buildContact({ id: 'unsynced' }));
    await deviceA.manager.deleteAllData();

    expect((await deviceB.manager.runSync()).failure).toBe('accountDeleted');
    expect(await deviceB.read(findSession)).toBeNull();
    expect(await deviceB.read(listContacts)).toHaveLength(2);
    expect(await listServerPaths(accountId)).toEqual([]);
  });

  it('signs a second device out when its token has expired', async () => {
    const { deviceA, deviceB } = await createSyncedPair();
    await deviceA.manager.deleteAllData();
    const dateSpy = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 7_200_000);

    const { failure } = await deviceB.manager.runSync();
    dateSpy.mockRestore();

    expect(failure).toBe('sessionExpired');
    expect(await deviceB.read(findSession)).toBeNull();
  });

  it('keeps the data on the device if the function is unreachable', async () => {
    const { deviceA } = await createSyncedPair();
    interceptRequests('functions', () => Promise.reject(new TypeError('fetch failed')));

    await expect(deviceA.manager.deleteAllData()).rejects.toMatchObject({ reason: 'unreachable' });
    expect(await deviceA.read(listContacts)).toHaveLength(1);
  });

  it('succeeds on a retry after the response was lost', async () => {
    const { deviceA } = await createSyncedPair();
    interceptRequests('functions', async (sendRequest) => {
      await sendRequest();
      throw new TypeError('fetch failed');
    });
    await expect(deviceA.manager.deleteAllData()).rejects.toMatchObject({ reason: 'unreachable' });

    restoreRequests();
    await deviceA.manager.deleteAllData();

    expect(await deviceA.read(listContacts)).toEqual([]);
  });

  it('rejects a signed-out caller', async () => {
    const { clients } = await createDevice();

    await expect(httpsCallable(clients.functions, 'deleteAccount')()).rejects.toMatchObject({
      code: 'functions/unauthenticated',
    });
  });
});
