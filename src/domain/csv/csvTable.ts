import { parse, type ParseResult } from 'papaparse';

import { unescapeCell } from './cellEscaping';
import { getLabelKey, HEADER_KEYS, NAME_FIELDS } from './csvFields';
import { CsvFileError } from './CsvFileError';

export const MAX_IMPORT_ROW_COUNT = 30_000;

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_LENGTH = 50_000;
const HEADER_SEARCH_ROW_COUNT = 50;
/** Cells such as "Headhunter" and "LinkedIn" also occur in data rows, so they weigh less. */
const NAME_HEADER_SCORE = 3;
const MIN_HEADER_SCORE = 2;

const KNOWN_HEADER_KEYS = new Set(Object.values(HEADER_KEYS).flat());
const NAME_HEADER_KEYS = new Set(NAME_FIELDS.flatMap((field) => HEADER_KEYS[field]));

export interface CsvRow {
  /** The row's number in a spreadsheet: it starts at 1 and counts title and empty rows. */
  rowNumber: number;
  cells: string[];
}

export interface CsvTable {
  header: CsvRow;
  rows: CsvRow[];
}

function normalizeText(text: string): string {
  return text
    .replace(/^\ufeff/, '')
    .replace(/\r\n?/g, '\n')
    .replace(/\u00a0/g, ' ')
    .normalize('NFC');
}

function parseCells(text: string, delimiter: string): ParseResult<string[]> {
  // Papa Parse reads a cell as quoted only if no space precedes its opening quote.
  const paddedQuotedCell = new RegExp(`(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*")`, 'gm');
  const unpaddedText = normalizeText(text).replace(paddedQuotedCell, '$1$2');
  return parse<string[]>(`${unpaddedText}\n`, { delimiter, newline: '\n' });
}

function toCsvRow(cells: string[], index: number): CsvRow {
  return { rowNumber: index + 1, cells: cells.map((cell) => unescapeCell(cell.trim())) };
}

function scoreHeader({ cells }: CsvRow): number {
  const keys = [...new Set(cells.map(getLabelKey))].filter((key) => KNOWN_HEADER_KEYS.has(key));
  return keys.length + (keys.some((key) => NAME_HEADER_KEYS.has(key)) ? NAME_HEADER_SCORE : 0);
}

/** Finds the row and the delimiter that give the most known headers, or throws a `CsvFileError`. */
export function findHeader(text: string): { header: CsvRow; delimiter: string } {
  if (text.trim() === '') throw new CsvFileError('empty');
  if (text.includes('\0')) throw new CsvFileError('encoding');

  const bestCandidate = DELIMITERS.flatMap((delimiter) =>
    parseCells(text.slice(0, HEADER_SEARCH_LENGTH), delimiter)
      .data.slice(0, HEADER_SEARCH_ROW_COUNT)
      .map(toCsvRow)
      .map((header) => ({ header, delimiter, score: scoreHeader(header) })),
  ).reduce((best, candidate) => (candidate.score > best.score ? candidate : best));
  if (bestCandidate.score < MIN_HEADER_SCORE) throw new CsvFileError('noHeader');
  return bestCandidate;
}

/** Returns false for an empty row, a divider such as `-----` and a repetition of `header`. */
function isDataRow({ cells }: CsvRow, header: CsvRow): boolean {
  if (cells.length === 1 && !/[\p{L}\p{N}]/u.test(cells.join(''))) return false;
  return cells.some((cell, index) => cell !== '' && cell !== header.cells[index]);
}

/** Lists the `rows` that repeat a name column of `header` and at least one more of its cells. */
function listOtherHeaders(rows: readonly CsvRow[], header: CsvRow): CsvRow[] {
  const headerCells = new Set(header.cells.filter(Boolean).map((cell) => cell.toLowerCase()));
  return rows.filter(({ rowNumber, cells }) => {
    const sharedCells = cells.filter((cell) => headerCells.has(cell.toLowerCase()));
    const isGroupHeader = rowNumber === header.rowNumber - 1;
    return (
      !isGroupHeader &&
      sharedCells.length > 1 &&
      sharedCells.some((cell) => NAME_HEADER_KEYS.has(getLabelKey(cell)))
    );
  });
}

/** Reads the header and the data rows below it, or throws a `CsvFileError`. */
export function readCsvTable(text: string): CsvTable {
  const { header, delimiter } = findHeader(text);
  const { data, errors } = parseCells(text, delimiter);
  // An unbalanced quote absorbs the rows that follow it, so no later row can be trusted.
  const [quoteError] = errors;
  if (quoteError) throw new CsvFileError('unbalancedQuote', (quoteError.row ?? 0) + 1);

  const allRows = data.map(toCsvRow);
  const titleRows = allRows.slice(0, header.rowNumber - 1);
  const rows = allRows.slice(header.rowNumber).filter((row) => isDataRow(row, header));
  const [otherHeader] = listOtherHeaders(titleRows.concat(rows), header);
  if (otherHeader) {
    throw new CsvFileError('secondTable', Math.max(otherHeader.rowNumber, header.rowNumber));
  }
  if (rows.length === 0) throw new CsvFileError('noRows');
  if (rows.length > MAX_IMPORT_ROW_COUNT) throw new CsvFileError('tooManyRows');
  return { header, rows };
}
