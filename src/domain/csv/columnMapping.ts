import {
  type CsvField,
  getLabelKey,
  HEADER_KEYS,
  IMPORT_FIELDS,
  type ImportKind,
  NAME_FIELDS,
} from './csvFields';
import { type CsvTable } from './csvTable';

export interface CsvColumn {
  index: number;
  header: string;
  /** The column's first value, or an empty string if it has none. */
  sample: string;
  /** Null if the column is not imported. */
  field: CsvField | null;
}

/** Maps each field to its most preferred header. Only notes can come from several columns. */
function mapHeaders(headers: readonly string[], kind: ImportKind): (CsvField | null)[] {
  const keys = headers.map(getLabelKey);
  const fieldsByIndex = new Map<number, CsvField>();
  for (const field of IMPORT_FIELDS[kind]) {
    const preferredKey = HEADER_KEYS[field].find((key) => keys.includes(key));
    if (preferredKey !== undefined) fieldsByIndex.set(keys.indexOf(preferredKey), field);
  }
  return headers.map((header, index) =>
    isNotesHeader(header) ? 'notes' : (fieldsByIndex.get(index) ?? null),
  );
}

export function isNotesHeader(header: string): boolean {
  return HEADER_KEYS.notes.includes(getLabelKey(header));
}

export function isNameField(field: CsvField | null): boolean {
  return field !== null && NAME_FIELDS.includes(field);
}

/** Lists the columns that have a header or a value, each with the field that its header names. */
export function mapColumns({ header, rows }: CsvTable, kind: ImportKind): CsvColumn[] {
  return mapHeaders(header.cells, kind).flatMap((field, index) => {
    const sample = rows.find((row) => row.cells[index])?.cells[index] ?? '';
    if (!header.cells[index] && sample === '') return [];
    return { index, field, sample, header: header.cells[index] || `Column ${index + 1}` };
  });
}

/** Decides whether `headers` describe people or firms, from the columns that only one kind has. */
export function detectImportKind(headers: readonly string[]): ImportKind {
  const contactFields = mapHeaders(headers, 'contacts');
  const pipelineFields = mapHeaders(headers, 'pipeline');
  const processFields = pipelineFields.filter(
    (field) => field === 'stage' || field === 'headhunter',
  );
  if (!contactFields.some(isNameField)) {
    const hasAddress = contactFields.includes('email') || contactFields.includes('phone');
    return hasAddress && processFields.length === 0 ? 'contacts' : 'pipeline';
  }

  const personFields = contactFields.filter((field, index) => field && !pipelineFields[index]);
  return processFields.length > personFields.length ? 'pipeline' : 'contacts';
}

/** Gives `field` to the column at `index`. Unless it is notes, its previous column loses it. */
export function assignField(
  columns: readonly CsvColumn[],
  index: number,
  field: CsvField | null,
): CsvColumn[] {
  return columns.map((column) => {
    if (column.index === index) return { ...column, field };
    return column.field === field && field !== 'notes' ? { ...column, field: null } : column;
  });
}

/** Returns true if `column` has values that the import leaves out. */
export function isOmittedColumn({ field, sample }: CsvColumn): boolean {
  return field === null && sample !== '';
}

export function mapOmittedColumnsToNotes(columns: readonly CsvColumn[]): CsvColumn[] {
  return columns.map((column) =>
    isOmittedColumn(column) ? { ...column, field: 'notes' } : column,
  );
}
