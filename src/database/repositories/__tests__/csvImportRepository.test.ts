import { EMPTY_CONTACT_VALUES } from '@/domain/contacts/contact';
import { EMPTY_ENTRY_VALUES } from '@/domain/pipeline/pipelineEntry';
import { buildPipelineEntry } from '@tests/support/builders';
import {
  openTestConnection,
  openTestDatabase,
  WRITE_STATEMENTS,
} from '@tests/support/openTestDatabase';
import { seedDatabase } from '@tests/support/seedDatabase';

import { type Database } from '../../Database';
import { listContacts } from '../contactRepository';
import { importRecords, type ImportRequest } from '../csvImportRepository';
import { listPipelineEntries } from '../pipelineRepository';

const CONTACTS = Array.from({ length: 1200 }, (_, index) => ({
  ...EMPTY_CONTACT_VALUES,
  name: `Person ${index}`,
}));

function runImport(database: Database, request: Partial<ImportRequest>) {
  return database.write((context) =>
    importRecords(context, { contacts: [], entries: [], onProgress: jest.fn(), ...request }),
  );
}

describe('importRecords', () => {
  it('reports progress after each chunk', async () => {
    const onProgress = jest.fn();

    await runImport(await openTestDatabase(), { contacts: CONTACTS, onProgress });

    expect(onProgress.mock.calls).toEqual([[500], [1000], [1200]]);
  });

  it('writes nothing when a later chunk fails', async () => {
    const connection = await openTestConnection();
    const database = await openTestDatabase({ connection });
    const onProgress = () => connection.failStatements(WRITE_STATEMENTS);

    await expect(runImport(database, { contacts: CONTACTS, onProgress })).rejects.toThrow();

    expect(await database.read(listContacts)).toEqual([]);
  });

  it('adds entries in file order after the stored ones', async () => {
    const database = await openTestDatabase();
    await seedDatabase(database, {
      pipelineEntries: [buildPipelineEntry({ position: 9_000_000 })],
    });

    await runImport(database, {
      entries: ['Zeta', 'Alpha'].map((firmName) => ({ ...EMPTY_ENTRY_VALUES, firmName })),
    });

    const entries = await database.read(listPipelineEntries);
    expect(entries.map((entry) => entry.firmName)).toEqual(['KKR', 'Zeta', 'Alpha']);
  });

  it('does not overwrite the stored entry of a directory firm', async () => {
    const database = await openTestDatabase();
    await seedDatabase(database, { pipelineEntries: [buildPipelineEntry({ stage: 'offer' })] });

    await runImport(database, {
      entries: [{ ...EMPTY_ENTRY_VALUES, firmId: 'kkr', firmName: 'KKR' }],
    });

    expect(await database.read(listPipelineEntries)).toMatchObject([{ stage: 'offer' }]);
  });
});
