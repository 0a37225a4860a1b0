import { randomUUID } from 'node:crypto';

import { type WriteContext } from '@/database/Database';
import { RECORD_TYPES } from '@/database/recordTypes';
import { type Credentials, type LocalDataChoice } from '@/domain/account/account';
import { createAccountManager } from '@/services/auth/createAccountManager';
import { createFirebaseCloud } from '@/services/firebase/createFirebaseCloud';
import { connectEmulators } from '@dev/emulators/connectEmulators';
import { createFakeNetwork } from '@dev/fakes/createFakeNetwork';
import { createFakeState } from '@dev/fakes/fakeState';
import { NOW, parseTime } from '@tests/support/builders';
import { openTestDatabase } from '@tests/support/openTestDatabase';
import { seedDatabase, type SeedRecords } from '@tests/support/seedDatabase';

export function createCredentials(): Credentials {
  return { email: `${randomUUID()}@example.com`, password: 'correct-password' };
}

/** A signed-out phone with its own SQLite database, clock and Firebase clients. */
export async function createDevice(projectId?: string) {
  const clock = { now: NOW };
  const database = await openTestDatabase({ getTime: () => clock.now });
  const clients = connectEmulators({ appName: randomUUID(), projectId });
  const cloud = createFirebaseCloud(clients);
  const fakeState = createFakeState();
  const environment = {
    database,
    fileSystem: { pickFile: jest.fn(), shareCsvFile: jest.fn(), removeCachedFiles: jest.fn() },
    loadCloud: async () => cloud,
    network: createFakeNetwork(fakeState),
    publishChange: async () => undefined,
  };
  const manager = createAccountManager(environment);

  return {
    clients,
    clock,
    cloud,
    environment,
    manager,
    read: database.read,
    write: database.write,
    setFakes: fakeState.setValues,
    getAccountId: () => clients.auth.currentUser!.uid,
    seedRecords: (records: SeedRecords) => seedDatabase(database, records),
    /** Sets the clock to a time such as `10:05` on the day of `NOW`. */
    setClock(time: string) {
      clock.now = parseTime(`2027-01-09T${time}`);
    },
    /** Runs a repository's write function, as a mutation hook does. */
    applyEdit: <Input>(
      write: (context: WriteContext, input: Input) => Promise<unknown>,
      input: Input,
    ) => database.write((context) => write(context, input)),
    /** Signs in, creating the account if necessary. `choice` answers the account switch question. */
    signIn: (credentials: Credentials, choice: LocalDataChoice | null = null) =>
      manager.signIn({ mode: 'createAccount', credentials, confirmSwitch: async () => choice }),
  };
}

export type Device = Awaited<ReturnType<typeof createDevice>>;

export async function createSignedInDevice(credentials = createCredentials(), projectId?: string) {
  const device = await createDevice(projectId);
  await device.signIn(credentials);
  return device;
}

/** Returns two devices that are signed in to one new account. */
export async function createDevicePair() {
  const credentials = createCredentials();
  const deviceA = await createSignedInDevice(credentials);
  const deviceB = await createSignedInDevice(credentials);
  return { credentials, deviceA, deviceB };
}

/** Syncs each of `devices` in order, and fails the test if a sync fails. */
export async function syncDevices(...devices: Device[]) {
  for (const { manager } of devices) expect((await manager.runSync()).failure).toBeNull();
}

/** Returns every row of every synced table, with its metadata, by record type. */
export function dumpRecords(device: Device) {
  return device.read(async ({ orm }) => {
    const rowsByType: Record<string, Record<string, unknown>[]> = {};
    for (const { name, table } of RECORD_TYPES) {
      rowsByType[name] = await orm.select().from(table).orderBy(table.id);
    }
    return rowsByType;
  });
}
