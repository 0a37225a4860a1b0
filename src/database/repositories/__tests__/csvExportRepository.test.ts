import { buildContact, buildOutreach } from '@tests/support/builders';
import { openTestDatabase } from '@tests/support/openTestDatabase';
import { seedDatabase } from '@tests/support/seedDatabase';

import { deleteContact } from '../contactRepository';
import { countExportRows } from '../csvExportRepository';

describe('countExportRows', () => {
  it('leaves out deleted records', async () => {
    const database = await openTestDatabase();
    await seedDatabase(database, {
      contacts: [buildContact(), buildContact({ id: 'pat' })],
      outreach: [buildOutreach(), buildOutreach({ id: 'call', contactId: 'pat' })],
    });

    await database.write((context) => deleteContact(context, 'pat'));

    expect(await database.read(countExportRows)).toEqual({ pipeline: 0, contacts: 1, outreach: 1 });
  });
});
