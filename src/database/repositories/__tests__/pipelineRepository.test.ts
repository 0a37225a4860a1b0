import { EMPTY_ENTRY_VALUES } from '@/domain/pipeline/pipelineEntry';
import {
  buildContact,
  buildEvent,
  buildOutreach,
  buildPipelineEntry,
  TOMORROW,
} from '@tests/support/builders';
import { openSeededDatabase } from '@tests/support/seedDatabase';

import { interviewEventTable, pipelineEntryTable } from '../../schema/pipelineTables';
import { listContacts } from '../contactRepository';
import { listOutreach } from '../outreachRepository';
import { listEntrySummaries } from '../pipelineListRepository';
import {
  addPipelineEntry,
  deletePipelineEntry,
  listPipelineEntries,
  movePipelineEntry,
  savePipelineEntry,
} from '../pipelineRepository';

async function moveLastEntryToSecond(positions: number[]) {
  const database = await openSeededDatabase({
    pipelineEntries: ['a', 'b', 'c'].map((id, index) =>
      buildPipelineEntry({ id, firmId: null, position: positions[index] }),
    ),
  });
  await database.write((context) =>
    movePipelineEntry(context, { entryId: 'c', stage: 'target', index: 1 }),
  );
  return database.read(listPipelineEntries);
}

it('rewrites only the moved entry', async () => {
  expect(await moveLastEntryToSecond([0, 100, 200])).toMatchObject([
    { id: 'a', position: 0 },
    { id: 'c', position: 50 },
    { id: 'b', position: 100 },
  ]);
});

it('keeps the requested order when the neighbors have no gap', async () => {
  expect(await moveLastEntryToSecond([7, 7, 8])).toMatchObject([
    { id: 'a' },
    { id: 'c' },
    { id: 'b' },
  ]);
});

it('counts a contact who was added to the firm before the entry', async () => {
  const database = await openSeededDatabase({
    pipelineEntries: [buildPipelineEntry()],
    contacts: [buildContact({ firmId: 'kkr' }), buildContact({ id: 'pat', firmId: 'tpg' })],
  });

  expect(await database.read(listEntrySummaries)).toMatchObject([{ contactCount: 1 }]);
});

it('renames a custom firm on its contacts', async () => {
  const entry = buildPipelineEntry({ firmId: null });
  const database = await openSeededDatabase({
    pipelineEntries: [entry],
    contacts: [buildContact({ pipelineEntryId: entry.id })],
  });

  await database.write((context) =>
    savePipelineEntry(context, { ...entry, firmName: 'Example Peak' }),
  );

  expect(await database.read(listContacts)).toMatchObject([{ company: 'Example Peak' }]);
});

describe('adding a custom firm', () => {
  const values = { ...EMPTY_ENTRY_VALUES, firmName: 'example ridge' };

  it('returns the existing entry of the same name', async () => {
    const database = await openSeededDatabase({
      pipelineEntries: [buildPipelineEntry({ firmId: null })],
    });

    expect(await database.write((context) => addPipelineEntry(context, values))).toBe(
      'custom-entry',
    );
  });

  it('links a contact who was added at that firm first', async () => {
    const database = await openSeededDatabase({
      contacts: [buildContact({ company: 'Example Ridge' })],
    });

    await database.write((context) => addPipelineEntry(context, values));

    expect(await database.read(listEntrySummaries)).toMatchObject([{ contactCount: 1 }]);
  });
});

describe('after an entry is deleted', () => {
  async function openDatabaseWithDeletedEntry() {
    const database = await openSeededDatabase({
      pipelineEntries: [
        buildPipelineEntry({ stage: 'offer', notes: 'Private', followUpAt: TOMORROW }),
      ],
      contacts: [buildContact({ pipelineEntryId: 'firm-kkr' })],
      outreach: [buildOutreach({ pipelineEntryId: 'firm-kkr' })],
      events: [buildEvent({ debrief: 'Private', location: 'Private' })],
    });
    await database.write((context) => deletePipelineEntry(context, 'firm-kkr'));
    return database;
  }

  it('keeps its contacts and outreach, unlinked', async () => {
    const database = await openDatabaseWithDeletedEntry();

    expect(await database.read(listContacts)).toMatchObject([{ pipelineEntryId: null }]);
    expect(await database.read(listOutreach)).toMatchObject([{ pipelineEntryId: null }]);
  });

  it.each([
    ['entry', pipelineEntryTable],
    ['event', interviewEventTable],
  ])('leaves no text in the tombstone of the %s', async (_name, table) => {
    const database = await openDatabaseWithDeletedEntry();

    const rows = await database.read(async ({ orm }) => orm.select().from(table));

    expect(rows).toMatchObject([{ deleted: true }]);
    expect(JSON.stringify(rows)).not.toContain('Private');
  });

  it('starts a clean entry when the firm is added again', async () => {
    const database = await openDatabaseWithDeletedEntry();

    await database.write((context) =>
      addPipelineEntry(context, { ...EMPTY_ENTRY_VALUES, firmId: 'kkr', firmName: 'KKR' }),
    );

    expect(await database.read(listPipelineEntries)).toMatchObject([
      { stage: 'target', notes: '', followUpAt: null },
    ]);
  });
});
