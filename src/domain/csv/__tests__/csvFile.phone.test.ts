import { decodeCsvFile, validateCsvFile } from '../csvFile';

describe('decodeCsvFile', () => {
  it('decodes UTF-8 and drops its byte order mark', () => {
    expect(decodeCsvFile(Uint8Array.from(Buffer.from('\ufeffZoë 王')))).toBe('Zoë 王');
  });

  it.each([
    ['Windows-1252', Buffer.from('Zoë Müller', 'latin1')],
    ['UTF-16', Buffer.from('\ufeffName', 'utf16le')],
  ])('rejects %s', (_, bytes) => {
    expect(() => decodeCsvFile(Uint8Array.from(bytes))).toThrow('problem is encoding');
  });
});

describe('validateCsvFile', () => {
  it.each(['Tracker.XLSX', 'tracker.xls', 'tracker.numbers'])('rejects the workbook %s', (name) => {
    expect(() => validateCsvFile({ name, byteCount: 1 })).toThrow('problem is workbook');
  });

  it('accepts exactly 10 MB', () => {
    expect(() => validateCsvFile({ name: 'a.csv', byteCount: 10_485_760 })).not.toThrow();
  });

  it('rejects one byte over 10 MB', () => {
    expect(() => validateCsvFile({ name: 'a.csv', byteCount: 10_485_761 })).toThrow(
      'problem is tooLarge',
    );
  });
});
