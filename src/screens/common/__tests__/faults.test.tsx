import { screen } from '@testing-library/react-native';

import { listRecords } from '@/database/records';
import { listPipelineEntries } from '@/database/repositories/pipelineRepository';
import { contactTable, outreachTable } from '@/database/schema/contactTables';
import { interviewEventTable, pipelineEntryTable } from '@/database/schema/pipelineTables';
import { buildContact, buildEvent, buildPipelineEntry } from '@tests/support/builders';
import { doubleTapButton, enterText, pressButton, pressTab } from '@tests/support/interactions';
import { advanceTimers, renderApp } from '@tests/support/renderApp';
import { seedDatabase } from '@tests/support/seedDatabase';

describe.each([
  { path: 'pipeline/new', field: 'Firm', table: pipelineEntryTable },
  { path: 'contacts/new', field: 'Name', table: contactTable },
  {
    path: 'contacts/sam/outreach/new',
    field: 'Summary',
    table: outreachTable,
    contacts: [buildContact()],
  },
  {
    path: 'pipeline/firm-kkr/events/new',
    field: 'Location',
    table: interviewEventTable,
    pipelineEntries: [buildPipelineEntry()],
  },
])('the form at $path', ({ field, table, ...options }) => {
  it('keeps its input and says so when the write fails', async () => {
    const { setFakes } = await renderApp(options);
    await setFakes({ storage: 'writeFailure' });

    await enterText(field, 'Typed text');
    await pressButton('Save');

    expect(screen.getByText(/^Couldn't save that/)).toBeOnTheScreen();
    expect(screen.getByLabelText(field)).toHaveDisplayValue('Typed text');
  });

  it('saves once on a double tap', async () => {
    const { database } = await renderApp(options);

    await enterText(field, 'Typed text');
    await doubleTapButton('Save');

    expect(await database.read((context) => listRecords(context, table))).toHaveLength(1);
  });
});

it('keeps a stage that a sync changed while the edit form was open', async () => {
  const { database } = await renderApp({
    path: 'pipeline/firm-kkr/edit',
    pipelineEntries: [buildPipelineEntry()],
  });
  await seedDatabase(database, { pipelineEntries: [buildPipelineEntry({ stage: 'offer' })] });

  await enterText('Notes', 'Typed text');
  await pressButton('Save');

  expect(await database.read(listPipelineEntries)).toMatchObject([
    { stage: 'offer', notes: 'Typed text' },
  ]);
});

it('saves a note whose first autosave failed once storage recovers', async () => {
  const { setFakes, restartApp } = await renderApp({
    path: 'events/event',
    pipelineEntries: [buildPipelineEntry()],
    events: [buildEvent()],
  });
  await setFakes({ storage: 'writeFailure' });
  await enterText('Debrief', 'Typed text');
  await advanceTimers();
  expect(screen.getByText(/^This isn't saved yet/)).toBeOnTheScreen();

  await setFakes({ storage: 'available' });
  await restartApp();

  expect(screen.getByLabelText('Debrief')).toHaveDisplayValue('Typed text');
});

it('accepts a deletion from a merged note that exceeds 20,000 characters', async () => {
  await renderApp({
    path: 'events/event',
    pipelineEntries: [buildPipelineEntry()],
    events: [buildEvent({ debrief: 'x'.repeat(20_002) })],
  });

  await enterText('Debrief', 'x'.repeat(20_001));

  expect(screen.getByText('20,001 of 20,000')).toBeOnTheScreen();
});

it('opens the data on Retry after the database failed to open', async () => {
  const { setFakes } = await renderApp({
    path: 'contacts',
    fakes: { storage: 'openFailure' },
    contacts: [buildContact()],
  });
  expect(screen.getByText("Couldn't open your data")).toBeOnTheScreen();

  await setFakes({ storage: 'available' });
  await pressButton('Retry');

  expect(await screen.findByText('Sam Sample')).toBeOnTheScreen();
});

it('recovers on Retry after a read failed', async () => {
  const { setFakes } = await renderApp();
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  await setFakes({ storage: 'readFailure' });
  await pressTab('Pipeline');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  await setFakes({ storage: 'available' });
  await pressButton('Retry');
  await pressTab('Pipeline');

  expect(screen.getByText(/^No firms yet/)).toBeOnTheScreen();
});

it.each([
  ['pipeline/deleted', 'pipeline entry'],
  ['contacts/deleted', 'contact'],
  ['events/deleted', 'interview'],
  ['firms/removed', 'firm'],
])('explains a link to %s', async (path, name) => {
  await renderApp({ path });

  expect(screen.getByText(`This ${name} is no longer here.`)).toBeOnTheScreen();
});
