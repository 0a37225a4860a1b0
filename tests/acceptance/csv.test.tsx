import { screen } from '@testing-library/react-native';

import { listContacts } from '@/database/repositories/contactRepository';
import { listPipelineEntries } from '@/database/repositories/pipelineRepository';
import {
  buildContact,
  buildOutreach,
  buildPipelineEntry,
  parseTime,
} from '@tests/support/builders';
import { buildPickedFile, readImportFixture } from '@tests/support/csvFiles';
import { pressButton, pressRadio } from '@tests/support/interactions';
import { renderApp } from '@tests/support/renderApp';
import { renderImport } from '@tests/support/renderImport';

function buildFixtureFile(name: string) {
  return buildPickedFile(readImportFixture(name), { name });
}

describe('importing contacts', () => {
  it('writes nothing before the preview is confirmed', async () => {
    const { database } = await renderImport(buildFixtureFile('tracker-semicolon.csv'));

    expect(screen.getByText('Álvaro Ejemplo')).toBeOnTheScreen();
    expect(await database.read(listContacts)).toEqual([]);
  });

  it('adds only the LinkedIn connections at directory firms by default', async () => {
    await renderImport(buildFixtureFile('linkedin-connections.csv'));

    await pressButton('Import 2 contacts');
    await pressButton('View contacts');

    expect(screen.getByText('Associate · Hellman & Friedman')).toBeOnTheScreen();
    expect(screen.queryByText('Sam O’Connor, CFA')).not.toBeOnTheScreen();
  });

  it('says that a file has no header row', async () => {
    await renderImport(buildFixtureFile('no-header.csv'));

    expect(screen.getByText('No header row found')).toBeOnTheScreen();
  });
});

describe('importing a pipeline', () => {
  it('adds each firm at its stage', async () => {
    await renderImport(buildFixtureFile('pipeline.csv'));

    await pressButton('Import 3 firms');
    await pressButton('View pipeline');

    expect(screen.getByRole('button', { name: /^KKR, Superday/ })).toBeOnTheScreen();
  });

  it('schedules reminders for the imported follow-ups', async () => {
    const { notifications } = await renderImport(buildFixtureFile('pipeline.csv'), {
      fakes: { notificationPermission: 'granted' },
    });

    await pressButton('Import 3 firms');

    expect(await notifications.getScheduledReminders()).toHaveLength(2);
  });

  it('shows a rejected row with its number and reason', async () => {
    await renderImport(buildFixtureFile('pipeline.csv'));

    await pressRadio('Errors · 1');

    expect(screen.getByText('Row 5')).toBeOnTheScreen();
    expect(screen.getByText(/^“waiting on a friend” isn't a stage/)).toBeOnTheScreen();
  });

  it('does not import ambiguous dates before their order is chosen', async () => {
    await renderImport(buildFixtureFile('pipeline-ambiguous-dates.csv'));

    expect(screen.getByRole('button', { name: 'Import 2 firms' })).toBeDisabled();
  });

  it('reads ambiguous dates in the chosen order', async () => {
    const { database } = await renderImport(buildFixtureFile('pipeline-ambiguous-dates.csv'));

    await pressRadio('Day first, 03/04/2031 is Apr 3, 2031');
    await pressButton('Import 2 firms');

    expect(await database.read(listPipelineEntries)).toMatchObject([
      { followUpAt: parseTime('2031-04-03T09:00') },
      { followUpAt: parseTime('2031-06-05T09:00') },
    ]);
  });
});

it.each(['tracker-semicolon.csv', 'pipeline.csv'])(
  'adds nothing from %s a second time',
  async (fileName) => {
    await renderImport(buildFixtureFile(fileName));
    await pressButton(/^Import 3/);

    await pressButton('Import another file');

    expect(screen.getByRole('radio', { name: 'Duplicates · 3' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Nothing to import' })).toBeDisabled();
  },
);

it.each([
  ['Pipeline, 1 firm', 'hurdle-pipeline-2027-01-09.csv', 'KKR,Target'],
  ['Contacts, 1 contact', 'hurdle-contacts-2027-01-09.csv', 'Sam Sample,VP'],
  ['Outreach, 1 log', 'hurdle-outreach-2027-01-09.csv', '2027-01-06,Sam Sample'],
])('shares "%s" as %s', async (label, expectedFileName, expectedRow) => {
  const { fileSystem } = await renderApp({
    path: 'export',
    pipelineEntries: [buildPipelineEntry()],
    contacts: [buildContact({ role: 'VP' })],
    outreach: [buildOutreach()],
  });

  await pressButton(label);

  expect(fileSystem.shareCsvFile).toHaveBeenCalledWith(
    expectedFileName,
    expect.stringContaining(expectedRow),
  );
});
