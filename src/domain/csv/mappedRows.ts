import { type z } from 'zod';

import { formatNumber } from '@/domain/numbers/formatNumber';

import { type CsvColumn, isNotesHeader } from './columnMapping';
import { type CsvField, FIELD_LABELS } from './csvFields';
import { type CsvRow, type CsvTable } from './csvTable';

const MAX_QUOTED_LENGTH = 40;

/** The text of each field. A field is absent if its cell is empty or no column maps to it. */
export type FieldValues = Partial<Record<CsvField, string>>;

export interface MappedRow extends CsvRow {
  values: FieldValues;
}

export interface RejectedRow extends CsvRow {
  /** The cause, in the candidate's words. */
  reason: string;
}

/** What the contacts parser and the pipeline parser both report. */
export interface ParsedCsv {
  headerRowNumber: number;
  columns: readonly CsvColumn[];
  rejectedRows: RejectedRow[];
}

function createValueReader(columns: readonly CsvColumn[]): (cells: string[]) => FieldValues {
  const prefixedColumns = columns.map((column) => ({
    ...column,
    notePrefix: isNotesHeader(column.header) ? '' : `${column.header}: `,
  }));

  return (cells) => {
    const values: FieldValues = {};
    for (const { index, field, notePrefix } of prefixedColumns) {
      const cell = cells[index];
      if (field === null || !cell) continue;
      values[field] =
        field === 'notes'
          ? appendLine(values.notes, notePrefix + cell)
          : cell.replace(/[\n\t]+/g, ' ');
    }
    return values;
  };
}

export function appendLine(text: string | undefined, line: string): string {
  return text ? `${text}\n${line}` : line;
}

/** Reads the fields of each row. A row that has no value in any imported column is left out. */
export function mapRows(
  { header, rows }: CsvTable,
  columns: readonly CsvColumn[],
): { mappedRows: MappedRow[]; rejectedRows: RejectedRow[] } {
  const readValues = createValueReader(columns);
  const mappedRows: MappedRow[] = [];
  const rejectedRows: RejectedRow[] = [];

  for (const row of rows) {
    const values = readValues(row.cells);
    if (row.cells.slice(header.cells.length).some(Boolean)) {
      const reason = 'More cells than headers. Put text that contains a separator in quotes.';
      rejectedRows.push({ ...row, reason });
    } else if (Object.keys(values).length > 0) {
      mappedRows.push({ ...row, values });
    }
  }
  return { mappedRows, rejectedRows };
}

/** Describes why a record's schema rejected a row: a text is too long, or the name is missing. */
export function describeIssues({ issues }: z.ZodError): string {
  return issues
    .map((issue) => {
      const label = FIELD_LABELS[issue.path[0] as CsvField];
      return issue.code === 'too_big'
        ? `${label} can't be over ${formatNumber(Number(issue.maximum))} characters.`
        : `${label} is missing.`;
    })
    .join(' ');
}

/** Puts `cell` in quotation marks for a message, truncated if it is long. */
export function quoteCell(cell: string): string {
  return `“${cell.slice(0, MAX_QUOTED_LENGTH)}${cell.length > MAX_QUOTED_LENGTH ? '…' : ''}”`;
}
