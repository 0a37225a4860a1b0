import { MAX_FILE_MEGABYTES } from '@/domain/csv/csvFile';
import { type CsvFileError } from '@/domain/csv/CsvFileError';
import { MAX_IMPORT_ROW_COUNT } from '@/domain/csv/csvTable';
import { formatNumber } from '@/domain/numbers/formatNumber';

const SAVE_ADVICE = 'In Excel, choose File, Save As, then CSV UTF-8, and import that file.';
const SPLIT_ADVICE =
  'Split it into smaller files, each with the header row, and import them one by one.';

/** Returns the cause of a file's problem as `title`, and what to do about it as `message`. */
export function describeFileError({ problem, rowNumber }: CsvFileError): {
  title: string;
  message: string;
} {
  switch (problem) {
    case 'workbook':
      return { title: "That's a workbook, not a CSV", message: SAVE_ADVICE };
    case 'encoding':
      return { title: "This file isn't UTF-8 text", message: SAVE_ADVICE };
    case 'tooLarge':
      return { title: `This file is over ${MAX_FILE_MEGABYTES} MB`, message: SPLIT_ADVICE };
    case 'tooManyRows':
      return {
        title: `This file has over ${formatNumber(MAX_IMPORT_ROW_COUNT)} rows`,
        message: SPLIT_ADVICE,
      };
    case 'empty':
      return { title: 'This file is empty', message: 'Save or download it again, then retry.' };
    case 'noHeader':
      return {
        title: 'No header row found',
        message:
          'Add a first row that names the columns, such as Name, Firm and Role, or Firm and Stage.',
      };
    case 'noRows':
      return {
        title: 'No rows under the headers',
        message: 'Check that you saved the sheet with your list on it.',
      };
    case 'secondTable':
      return {
        title: `Row ${rowNumber} starts a second table`,
        message: 'Save each table as its own file, and import them one by one.',
      };
    case 'unbalancedQuote':
      return {
        title: `Row ${rowNumber} has a stray quotation mark`,
        message: 'Remove it, or put the whole cell in quotes, then choose the file again.',
      };
    case 'unreadable':
      return {
        title: "Couldn't open that file",
        message: "If it's in a cloud drive, download it to this phone and try again.",
      };
  }
}
