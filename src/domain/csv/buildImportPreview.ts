import { joinDetails } from '@/domain/text/joinDetails';

import { type CsvColumn, detectImportKind } from './columnMapping';
import { type ImportKind } from './csvFields';
import { findHeader } from './csvTable';
import { type AmbiguousDate } from './dateColumn';
import { type ParsedCsv } from './mappedRows';
import { parseContactsCsv } from './parseContactsCsv';
import { type DateOrder } from './parseDateCell';
import { parsePipelineCsv } from './parsePipelineCsv';
import { previewContacts } from './previewContacts';
import { previewEntries } from './previewEntries';
import { createPreviewRow, type ImportContext, type PreviewRow } from './previewRow';

/** The candidate's choices. An absent one is derived from the file. */
export interface ImportOptions {
  kind?: ImportKind;
  columns?: readonly CsvColumn[];
  dateOrder?: DateOrder;
}

interface PreviewTable extends Omit<ParsedCsv, 'rejectedRows'> {
  rows: PreviewRow[];
}

export interface ImportPreview extends PreviewTable {
  kind: ImportKind;
  isLinkedinFile: boolean;
  /** While this is set, the import requires a `dateOrder`. */
  ambiguousDate: AmbiguousDate | null;
  dateOrder?: DateOrder;
}

function buildPreviewTable(
  { headerRowNumber, columns, rejectedRows }: ParsedCsv,
  recordRows: PreviewRow[],
): PreviewTable {
  const rows = rejectedRows
    .map(({ rowNumber, cells, reason }) =>
      createPreviewRow({
        rowNumber,
        status: 'rejected',
        title: joinDetails(...cells),
        message: reason,
        isPreselected: false,
      }),
    )
    .concat(recordRows)
    .sort((first, second) => first.rowNumber - second.rowNumber);
  return { headerRowNumber, columns, rows };
}

/** Describes what importing `text` would do. Throws a `CsvFileError` if it cannot be read. */
export function buildImportPreview(
  text: string,
  context: ImportContext,
  options: ImportOptions = {},
): ImportPreview {
  const { columns, dateOrder } = options;
  const kind = options.kind ?? detectImportKind(findHeader(text).header.cells);

  if (kind === 'contacts') {
    const result = parseContactsCsv(text, columns);
    const table = buildPreviewTable(result, previewContacts(result, context));
    return { ...table, kind, isLinkedinFile: result.isLinkedinFile, ambiguousDate: null };
  }
  const result = parsePipelineCsv(text, columns, dateOrder);
  const table = buildPreviewTable(result, previewEntries(result.entries, context));
  return { ...table, kind, dateOrder, isLinkedinFile: false, ambiguousDate: result.ambiguousDate };
}
