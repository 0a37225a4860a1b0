import { screen } from '@testing-library/react-native';

import { listContacts } from '@/database/repositories/contactRepository';
import { buildContact } from '@tests/support/builders';
import { buildPickedFile } from '@tests/support/csvFiles';
import {
  doubleTapButton,
  pressButton,
  pressCheckbox,
  pressRadio,
  pressTab,
} from '@tests/support/interactions';
import { renderImport } from '@tests/support/renderImport';

const TRACKER_FILE = buildPickedFile('Name,Firm,School\nSam Sample,KKR,Wharton\nPat Lee,TPG,');

describe('choosing a file', () => {
  it('stays on the introduction when the picker is canceled', async () => {
    await renderImport(null);

    expect(screen.getByRole('button', { name: 'Choose a file' })).toBeEnabled();
  });

  it.each([
    ["That's a workbook, not a CSV", { name: 'Tracker.xlsx' }],
    ['This file is over 10 MB', { byteCount: 11_000_000 }],
    ["This file isn't UTF-8 text", { readBytes: async () => Uint8Array.of(0x5a, 0xeb, 0x20) }],
    ["Couldn't open that file", { readBytes: () => Promise.reject(new Error('ENOENT')) }],
  ])('says "%s"', async (expectedTitle, fields) => {
    await renderImport({ ...TRACKER_FILE, ...fields });

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it('replaces the preview when another file is chosen', async () => {
    const { fileSystem } = await renderImport(TRACKER_FILE);
    fileSystem.pickFile.mockResolvedValue(buildPickedFile('Firm\nKKR'));

    await pressButton(/^tracker\.csv/);

    expect(screen.getByRole('button', { name: 'Import 1 firm' })).toBeOnTheScreen();
  });
});

describe('the column mapping', () => {
  it('names a column that is left out', async () => {
    await renderImport(TRACKER_FILE);

    expect(screen.getByText('1 column left out')).toBeOnTheScreen();
    expect(screen.getByText('School')).toBeOnTheScreen();
  });

  it('adds the columns that were left out to the notes', async () => {
    const { database } = await renderImport(TRACKER_FILE);

    await pressButton('Add to notes');
    await pressButton('Import 2 contacts');

    expect(await database.read(listContacts)).toMatchObject([
      { notes: '' },
      { notes: 'School: Wharton' },
    ]);
  });

  it('imports a column as the chosen field', async () => {
    const { database } = await renderImport(TRACKER_FILE);

    await pressButton(/^Columns/);
    await pressButton('School, Wharton, Left out');
    await pressButton('Source');
    await pressButton('Import 2 contacts');

    expect(await database.read(listContacts)).toMatchObject([
      { source: '' },
      { source: 'Wharton' },
    ]);
  });

  it('asks for the name column when no header names it', async () => {
    await renderImport(buildPickedFile('Who,Title,Email\nSam,VP,sam@example.com'));

    expect(screen.getByText('Which column has the names?')).toBeOnTheScreen();
  });

  it('reads the same file as a pipeline on request', async () => {
    await renderImport(TRACKER_FILE);

    await pressTab('Pipeline');

    expect(screen.getByRole('button', { name: 'Import 2 firms' })).toBeOnTheScreen();
  });
});

describe('confirming', () => {
  it('imports a duplicate that the candidate selects', async () => {
    await renderImport(TRACKER_FILE, { contacts: [buildContact({ company: 'KKR' })] });

    await pressRadio('Duplicates · 1');
    await pressCheckbox(/^Sam Sample/);
    await pressButton('Import 2 contacts');

    expect(screen.getByText('2 contacts imported')).toBeOnTheScreen();
  });

  it('has nothing to import after Select none', async () => {
    await renderImport(TRACKER_FILE);

    await pressButton('Select none');

    expect(screen.getByRole('button', { name: 'Nothing to import' })).toBeDisabled();
  });

  it('imports once on a double tap', async () => {
    const { database } = await renderImport(TRACKER_FILE);

    await doubleTapButton('Import 2 contacts');

    expect(await database.read(listContacts)).toHaveLength(2);
  });

  it('keeps the selection after a failed write', async () => {
    const { setFakes } = await renderImport(TRACKER_FILE);
    await pressCheckbox(/^Pat Lee/);
    await setFakes({ storage: 'writeFailure' });

    await pressButton('Import 1 contact');

    expect(screen.getByText(/^Couldn't save that/)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: /^Pat Lee/ })).not.toBeChecked();
  });
});
