import { listContacts, saveContact } from '@/database/repositories/contactRepository';
import {
  getReviewCounts,
  recordReview,
  undoReview,
  getCardProgressById,
} from '@/database/repositories/flashcardRepository';
import { EMULATOR_PROJECT_ID, getEmulatorAddress } from '@dev/emulators/emulatorConfig';
import { buildContact } from '@tests/support/builders';

import {
  createCredentials,
  createDevice,
  createDevicePair,
  createSignedInDevice,
  syncDevices,
} from './support/devices';
import { recordFirestoreMethods } from './support/interceptRequests';
import { listServerPaths } from './support/server';

describe('signing in', () => {
  afterEach(() => jest.useRealTimers());

  it('rejects a wrong password', async () => {
    const { credentials, deviceA } = await createDevicePair();

    const attempt = deviceA.cloud.auth.signIn({ ...credentials, password: 'wrong-password' });

    await expect(attempt).rejects.toMatchObject({ reason: 'invalidCredentials' });
  });

  it('rejects an unknown email with the reason of a wrong password', async () => {
    const { cloud } = await createDevice();

    await expect(cloud.auth.signIn(createCredentials())).rejects.toMatchObject({
      reason: 'invalidCredentials',
    });
  });

  it('rejects a new account for an email that is in use', async () => {
    const { credentials, deviceA } = await createDevicePair();

    const attempt = deviceA.cloud.auth.createAccount({
      ...credentials,
      password: 'other-password',
    });

    await expect(attempt).rejects.toMatchObject({ reason: 'emailInUse' });
  });

  it('stays signed out when the reply arrives after the 15 s timeout', async () => {
    const { cloud, clients } = await createDevice();
    const lateReply = new Promise((resolve) =>
      clients.verificationAuth.onAuthStateChanged((user) => user && resolve(user)),
    );
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

    const attempt = cloud.auth.createAccount(createCredentials());
    jest.advanceTimersByTime(15_000);

    await expect(attempt).rejects.toMatchObject({ reason: 'timeout' });
    await lateReply;
    expect(clients.auth.currentUser).toBeNull();
  });
});

describe('resetting a password', () => {
  it('issues a reset link for an account', async () => {
    const { credentials, deviceA } = await createDevicePair();

    await deviceA.manager.sendPasswordReset(credentials.email);

    const response = await fetch(
      `http://${getEmulatorAddress('auth')}/emulator/v1/projects/${EMULATOR_PROJECT_ID}/oobCodes`,
    );
    expect((await response.json()).oobCodes).toContainEqual(
      expect.objectContaining({ email: credentials.email, requestType: 'PASSWORD_RESET' }),
    );
  });

  it('does not reveal that an email is unknown', async () => {
    const { manager } = await createDevice();

    await expect(manager.sendPasswordReset('unknown@example.com')).resolves.toBeUndefined();
  });
});

describe('signing out', () => {
  it('sends nothing afterwards', async () => {
    const device = await createSignedInDevice();
    await device.manager.signOut('keep');
    await device.applyEdit(saveContact, buildContact());
    const methods = recordFirestoreMethods();

    await syncDevices(device);

    expect(methods).toEqual([]);
  });

  it('pushes edits made while signed out after the next sign-in to the same account', async () => {
    const { credentials, deviceA, deviceB } = await createDevicePair();
    await deviceA.manager.signOut('keep');
    await deviceA.applyEdit(saveContact, buildContact());

    await deviceA.signIn(credentials);
    await syncDevices(deviceA, deviceB);

    expect(await deviceB.read(listContacts)).toHaveLength(1);
  });

  it('leaves no record when the data is removed during a sync', async () => {
    const { deviceA, deviceB } = await createDevicePair();
    await deviceA.applyEdit(saveContact, buildContact());
    await syncDevices(deviceA);

    await Promise.all([deviceB.manager.runSync(), deviceB.manager.signOut('remove')]);

    expect(await deviceB.read(listContacts)).toEqual([]);
  });

  it('adds to the review count in the account after the data was removed', async () => {
    const { credentials, deviceA } = await createDevicePair();
    await deviceA.applyEdit(recordReview, { cardId: 'first', grade: 'good' });
    await syncDevices(deviceA);
    await deviceA.manager.signOut('remove');
    await deviceA.applyEdit(recordReview, { cardId: 'second', grade: 'good' });

    await deviceA.signIn(credentials);
    await syncDevices(deviceA);

    expect(await deviceA.read(getReviewCounts)).toEqual(new Map([['2027-01-09', 2]]));
  });
});

describe('switching from account X to account Y', () => {
  async function prepareAccountSwitch() {
    const device = await createSignedInDevice();
    await device.applyEdit(saveContact, buildContact({ id: 'x' }));
    const credentialsY = createCredentials();
    const deviceY = await createSignedInDevice(credentialsY);
    await deviceY.applyEdit(saveContact, buildContact({ id: 'y' }));
    await syncDevices(device, deviceY);
    await device.manager.signOut('keep');
    return { device, deviceY, credentialsY };
  }

  it('stays signed out and sends nothing when the question is cancelled', async () => {
    const { device, deviceY, credentialsY } = await prepareAccountSwitch();

    await device.signIn(credentialsY, null);
    await syncDevices(device);

    expect(device.clients.auth.currentUser).toBeNull();
    expect(await listServerPaths(deviceY.getAccountId())).toEqual(['contacts/contact_y']);
  });

  it('sends no record of X after a replacement', async () => {
    const { device, deviceY, credentialsY } = await prepareAccountSwitch();

    await device.signIn(credentialsY, 'remove');
    await syncDevices(device);

    expect(await device.read(listContacts)).toMatchObject([{ id: 'y' }]);
    expect(await listServerPaths(deviceY.getAccountId())).toEqual(['contacts/contact_y']);
  });

  it('sends the records of X after a confirmed merge', async () => {
    const { device, deviceY, credentialsY } = await prepareAccountSwitch();

    await device.signIn(credentialsY, 'keep');
    await syncDevices(device);

    expect(await device.read(listContacts)).toHaveLength(2);
    expect(await listServerPaths(deviceY.getAccountId())).toEqual([
      'contacts/contact_x',
      'contacts/contact_y',
    ]);
  });

  it('does not apply a tombstone of X to a record of Y', async () => {
    const { device, deviceY, credentialsY } = await prepareAccountSwitch();
    await deviceY.applyEdit(recordReview, { cardId: 'card', grade: 'good' });
    device.setClock('11:00');
    await device.write(async (context) =>
      undoReview(context, await recordReview(context, { cardId: 'card', grade: 'good' })),
    );

    await device.signIn(credentialsY, 'keep');
    await syncDevices(deviceY, device, deviceY);

    expect((await deviceY.read(getCardProgressById)).has('card')).toBe(true);
  });
});
