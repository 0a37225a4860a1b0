import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { expoFileSystem } from '../expoFileSystem';

const mockFile = {
  uri: 'file:///cache/exports/contacts.csv',
  size: 2,
  bytes: jest.fn(async () => Uint8Array.of(72, 105)),
  create: jest.fn(),
  write: jest.fn(),
};
const mockDirectory = { exists: true, delete: jest.fn() };

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn(() => mockFile),
  Directory: jest.fn(() => mockDirectory),
}));

beforeEach(() => {
  jest.clearAllMocks();
  mockDirectory.exists = true;
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ name: 'Tracker.csv', uri: 'file:///cache/DocumentPicker/1.csv', lastModified: 0 }],
  });
});

describe('pickFile', () => {
  it('offers every file type', async () => {
    await expoFileSystem.pickFile();

    expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*' });
  });

  it('returns the name and size without reading the file', async () => {
    expect(await expoFileSystem.pickFile()).toMatchObject({ name: 'Tracker.csv', byteCount: 2 });
    expect(mockFile.bytes).not.toHaveBeenCalled();
  });

  it("reads the bytes of the picker's copy", async () => {
    const file = await expoFileSystem.pickFile();

    expect(await file?.readBytes()).toEqual(Uint8Array.of(72, 105));
    expect(File).toHaveBeenCalledWith('file:///cache/DocumentPicker/1.csv');
  });

  it('returns null when the picker is canceled', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await expoFileSystem.pickFile()).toBeNull();
  });
});

describe('shareCsvFile', () => {
  it('writes the text over any earlier export of that name', async () => {
    await expoFileSystem.shareCsvFile('contacts.csv', 'Name');

    expect(File).toHaveBeenCalledWith('file:///cache', 'exports', 'contacts.csv');
    expect(mockFile.create).toHaveBeenCalledWith({ intermediates: true, overwrite: true });
    expect(mockFile.write).toHaveBeenCalledWith('Name');
  });

  it('shares the file with the CSV type of each platform', async () => {
    await expoFileSystem.shareCsvFile('contacts.csv', 'Name');

    expect(shareAsync).toHaveBeenCalledWith('file:///cache/exports/contacts.csv', {
      mimeType: 'text/csv',
      UTI: 'public.comma-separated-values-text',
    });
  });
});

describe('removeCachedFiles', () => {
  it('deletes the directories of exported and picked files', async () => {
    await expoFileSystem.removeCachedFiles();

    expect(jest.mocked(Directory).mock.calls).toEqual([
      ['file:///cache', 'exports'],
      ['file:///cache', 'DocumentPicker'],
    ]);
    expect(mockDirectory.delete).toHaveBeenCalledTimes(2);
  });

  it('skips a directory that does not exist', async () => {
    mockDirectory.exists = false;

    await expoFileSystem.removeCachedFiles();

    expect(mockDirectory.delete).not.toHaveBeenCalled();
  });
});
