import { pipelineEntrySchema, type PipelineEntryValues } from '@/domain/pipeline/pipelineEntry';
import { STAGE_LABELS } from '@/domain/pipeline/stage';

import { type CsvColumn, mapColumns } from './columnMapping';
import { readCsvTable } from './csvTable';
import { type AmbiguousDate, parseDateColumn } from './dateColumn';
import {
  describeIssues,
  type MappedRow,
  mapRows,
  type ParsedCsv,
  quoteCell,
  type RejectedRow,
} from './mappedRows';
import { type DateOrder } from './parseDateCell';
import { parseStage } from './parseStage';

const NO_DATE_PATTERN = /^([-–—]*|n\/?a|none|tb[cd])$/i;

const entryTextSchema = pipelineEntrySchema.pick({ firmName: true, notes: true });

/** `firmName` and `headhunter` are the file's text, not yet linked to the directory. */
export interface ParsedEntry extends Omit<PipelineEntryValues, 'firmId' | 'headhunterId'> {
  rowNumber: number;
  headhunter: string;
}

interface ParsedPipeline extends ParsedCsv {
  entries: ParsedEntry[];
  ambiguousDate: AmbiguousDate | null;
}

function parseEntry(
  { rowNumber, cells, values }: MappedRow,
  timesByCell: ReadonlyMap<string, number | null>,
): ParsedEntry | RejectedRow {
  const {
    firmName = '',
    stage: stageText = '',
    followUp = '',
    headhunter = '',
    notes = '',
  } = values;
  const result = entryTextSchema.safeParse({ firmName, notes });
  if (!result.success) return { rowNumber, cells, reason: describeIssues(result.error) };

  const stage = parseStage(stageText);
  if (stage === null) {
    const reason = `${quoteCell(stageText)} isn't a stage. Use one of: ${Object.values(STAGE_LABELS).join(', ')}.`;
    return { rowNumber, cells, reason };
  }

  const followUpAt = NO_DATE_PATTERN.test(followUp) ? null : timesByCell.get(followUp);
  if (followUpAt === undefined) {
    const reason = `${quoteCell(followUp)} isn't a full date. Write it like 14 Jan 2031.`;
    return { rowNumber, cells, reason };
  }
  return { ...result.data, rowNumber, stage, followUpAt, headhunter };
}

/**
 * Reads pipeline entries from CSV `text`. Columns are mapped by their headers unless
 * `customColumns` is given. Throws a `CsvFileError` if the file as a whole cannot be read.
 */
export function parsePipelineCsv(
  text: string,
  customColumns?: readonly CsvColumn[],
  dateOrder?: DateOrder,
): ParsedPipeline {
  const table = readCsvTable(text);
  const columns = customColumns ?? mapColumns(table, 'pipeline');
  const { mappedRows, rejectedRows } = mapRows(table, columns);
  const dateCells = mappedRows.flatMap((row) => row.values.followUp ?? []);
  const { timesByCell, ambiguousDate } = parseDateColumn(dateCells, dateOrder);
  const entries: ParsedEntry[] = [];

  for (const row of mappedRows) {
    const result = parseEntry(row, timesByCell);
    if ('reason' in result) rejectedRows.push(result);
    else entries.push(result);
  }
  return { entries, rejectedRows, columns, ambiguousDate, headerRowNumber: table.header.rowNumber };
}
