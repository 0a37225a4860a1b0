import { buildContact } from '@tests/support/builders';
import { openTestConnection, openTestDatabase } from '@tests/support/openTestDatabase';

import { type Database } from '../Database';
import { listContacts, saveContact } from '../repositories/contactRepository';

function saveContactThenFail(database: Database) {
  return database.write(async (context) => {
    await saveContact(context, buildContact({ id: 'rolled-back' }));
    throw new Error('The second statement failed');
  });
}

it('rolls back a transaction that fails', async () => {
  const database = await openTestDatabase();

  await expect(saveContactThenFail(database)).rejects.toThrow('The second statement failed');

  expect(await database.read(listContacts)).toEqual([]);
});

it('keeps a concurrent write out of a failing transaction', async () => {
  const database = await openTestDatabase();

  await Promise.allSettled([
    saveContactThenFail(database),
    database.write((context) => saveContact(context, buildContact())),
  ]);

  expect(await database.read(listContacts)).toEqual([buildContact()]);
});

it('completes on a second attempt a migration that failed halfway', async () => {
  const connection = await openTestConnection();
  connection.failStatements(/CREATE TABLE `outreach`/);
  await expect(openTestDatabase({ connection })).rejects.toThrow();

  connection.failStatements(null);
  const database = await openTestDatabase({ connection });

  expect(await database.read(listContacts)).toEqual([]);
});
