import { openDatabaseAsync } from 'expo-sqlite';

import { buildContact } from '@tests/support/builders';
import { createExpoDatabaseMock } from '@tests/support/createExpoDatabaseMock';
import { openTestConnection } from '@tests/support/openTestDatabase';

import { openDeviceDatabase } from '../openDeviceDatabase';
import { listContacts, saveContact } from '../repositories/contactRepository';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

async function mockExpoDatabase(finalizeAsync = async () => undefined) {
  const connection = await openTestConnection();
  (openDatabaseAsync as jest.Mock).mockResolvedValue(
    createExpoDatabaseMock(connection, finalizeAsync),
  );
  return connection;
}

it('opens hurdle.db', async () => {
  await mockExpoDatabase();

  await openDeviceDatabase();

  expect(openDatabaseAsync).toHaveBeenCalledWith('hurdle.db');
});

it('writes and reads a record through prepared statements', async () => {
  await mockExpoDatabase();
  const database = await openDeviceDatabase();

  await database.write((context) => saveContact(context, buildContact()));

  expect(await database.read(listContacts)).toEqual([buildContact()]);
});

it("reports a statement's own error when finalizing fails too", async () => {
  const connection = await mockExpoDatabase(() => Promise.reject(new Error('finalize failed')));
  const database = await openDeviceDatabase();
  connection.failStatements(/contacts/);

  await expect(database.read(listContacts)).rejects.toMatchObject({
    cause: { message: 'database or disk is full' },
  });
});
