import { buildContact, buildOutreach, TOMORROW } from '@tests/support/builders';
import { openTestConnection, openTestDatabase } from '@tests/support/openTestDatabase';
import { openSeededDatabase, seedDatabase } from '@tests/support/seedDatabase';

import { contactTable, outreachTable } from '../../schema/contactTables';
import { listAgendaItems } from '../agendaRepository';
import { listContactSummaries } from '../contactListRepository';
import { deleteContact } from '../contactRepository';
import { listOutreach, saveOutreach } from '../outreachRepository';

const RECORDS = {
  contacts: [buildContact({ name: 'Private', notes: 'Private' })],
  outreach: [buildOutreach({ summary: 'Private' })],
};

it("reports each contact's own latest outreach date", async () => {
  const database = await openSeededDatabase({
    contacts: [buildContact(), buildContact({ id: 'pat', name: 'pat' })],
    outreach: [
      buildOutreach({ id: 'a', date: '2027-01-02' }),
      buildOutreach({ id: 'b', date: '2027-01-05' }),
    ],
  });

  expect(await database.read(listContactSummaries)).toMatchObject([
    { id: 'pat', lastOutreachDate: null },
    { id: 'sam', lastOutreachDate: '2027-01-05' },
  ]);
});

it.each([
  ['contact', contactTable],
  ['outreach', outreachTable],
])('leaves no text in the %s tombstone of a deleted contact', async (_name, table) => {
  const database = await openSeededDatabase(RECORDS);

  await database.write((context) => deleteContact(context, 'sam'));

  const rows = await database.read(async ({ orm }) => orm.select().from(table));
  expect(rows).toMatchObject([{ deleted: true }]);
  expect(JSON.stringify(rows)).not.toContain('Private');
});

it('keeps the outreach when deleting its contact fails', async () => {
  const connection = await openTestConnection();
  const database = await openTestDatabase({ connection });
  await seedDatabase(database, RECORDS);
  connection.failStatements(/^update "contacts"/);

  await expect(database.write((context) => deleteContact(context, 'sam'))).rejects.toThrow();

  expect(await database.read(listOutreach)).toEqual(RECORDS.outreach);
});

it('hides outreach that another device added to a deleted contact', async () => {
  const database = await openSeededDatabase(RECORDS);
  await database.write((context) => deleteContact(context, 'sam'));

  await database.write((context) =>
    saveOutreach(context, buildOutreach({ id: 'late', followUpAt: TOMORROW })),
  );

  expect(await database.read(listOutreach)).toEqual([]);
  expect(await database.read((context) => listAgendaItems(context, '2027-01-09'))).toEqual([]);
});
