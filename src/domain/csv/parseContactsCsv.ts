import { contactSchema, type ContactValues, EMPTY_CONTACT_VALUES } from '@/domain/contacts/contact';

import { type CsvColumn, mapColumns } from './columnMapping';
import { getLabelKey } from './csvFields';
import { readCsvTable } from './csvTable';
import { describeIssues, type FieldValues, mapRows, type ParsedCsv } from './mappedRows';

const LINKEDIN_HEADER_KEYS = ['firstname', 'lastname', 'connectedon'];

const contactValuesSchema = contactSchema.omit({ id: true });

export interface ParsedContacts extends ParsedCsv {
  /** `company` is the file's text, not yet linked to a firm. */
  contacts: (ContactValues & { rowNumber: number })[];
  isLinkedinFile: boolean;
}

/** Beside a last-name column, a "Name" column can hold either the full name or the first name. */
function getFullName({ name, firstName, lastName }: FieldValues): string {
  if (name && (firstName || name.endsWith(` ${lastName}`))) return name;
  return [name ?? firstName, lastName].filter(Boolean).join(' ');
}

/**
 * Reads contacts from CSV `text`. Columns are mapped by their headers unless `customColumns` is
 * given. Throws a `CsvFileError` if the file as a whole cannot be read.
 */
export function parseContactsCsv(
  text: string,
  customColumns?: readonly CsvColumn[],
): ParsedContacts {
  const table = readCsvTable(text);
  const columns = customColumns ?? mapColumns(table, 'contacts');
  const headerKeys = table.header.cells.map(getLabelKey);
  const isLinkedinFile = LINKEDIN_HEADER_KEYS.every((key) => headerKeys.includes(key));
  const defaultValues = { ...EMPTY_CONTACT_VALUES, source: isLinkedinFile ? 'LinkedIn' : '' };
  const { mappedRows, rejectedRows } = mapRows(table, columns);
  const contacts: ParsedContacts['contacts'] = [];

  for (const { rowNumber, cells, values } of mappedRows) {
    const result = contactValuesSchema.safeParse({
      ...defaultValues,
      ...values,
      name: getFullName(values),
    });
    if (result.success) contacts.push({ ...result.data, rowNumber });
    else rejectedRows.push({ rowNumber, cells, reason: describeIssues(result.error) });
  }
  return {
    contacts,
    rejectedRows,
    columns,
    isLinkedinFile,
    headerRowNumber: table.header.rowNumber,
  };
}
