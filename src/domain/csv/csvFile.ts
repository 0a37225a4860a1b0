import { CsvFileError } from './CsvFileError';

export const MAX_FILE_MEGABYTES = 10;
const WORKBOOK_EXTENSION = /\.(xls[xmb]?|numbers|ods|gsheet)$/i;

/** Throws a `CsvFileError` for a workbook or an oversized file, so that neither is read. */
export function validateCsvFile({ name, byteCount }: { name: string; byteCount: number }): void {
  if (WORKBOOK_EXTENSION.test(name)) throw new CsvFileError('workbook');
  if (byteCount > MAX_FILE_MEGABYTES * 2 ** 20) throw new CsvFileError('tooLarge');
}

/** Decodes `bytes` as UTF-8 or throws a `CsvFileError`. On Hermes, Expo provides `TextDecoder`. */
export function decodeCsvFile(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new CsvFileError('encoding');
  }
}
