import { getCompanyKey } from '@/domain/firms/companyName';
import { type PipelineEntryValues } from '@/domain/pipeline/pipelineEntry';
import { noteSchema } from '@/domain/text/textLimits';

import { createEmployerMatcher } from './createEmployerMatcher';
import { appendLine, quoteCell } from './mappedRows';
import { type ParsedEntry } from './parsePipelineCsv';
import { createPreviewRow, type ImportContext, type PreviewRow } from './previewRow';

/** Links each entry to the directory and marks those whose firm is stored or in an earlier row. */
export function previewEntries(
  parsedEntries: readonly ParsedEntry[],
  { entries, firms, headhunters }: ImportContext,
): PreviewRow[] {
  const matchFirm = createEmployerMatcher({ firms, entries: [], headhunters: [] });
  const matchHeadhunter = createEmployerMatcher({ firms: [], entries: [], headhunters });

  function getFirmKey({ firmId, firmName }: PipelineEntryValues): string {
    return firmId ?? matchFirm(firmName).firmId ?? `custom:${getCompanyKey(firmName)}`;
  }

  const duplicateMessages = new Map(
    entries.map((entry) => [getFirmKey(entry), 'Already in your pipeline.']),
  );

  return parsedEntries.map(({ rowNumber, headhunter, ...values }) => {
    const { firmId, company: firmName } = matchFirm(values.firmName);
    const { headhunterId } = matchHeadhunter(headhunter);
    const isUnknownHeadhunter = headhunter !== '' && headhunterId === null;
    const notes = isUnknownHeadhunter
      ? appendLine(values.notes, `Headhunter: ${headhunter}`)
      : values.notes;
    const entry = { ...values, firmId, firmName, headhunterId, notes };
    const row = { rowNumber, title: firmName, isPreselected: false };

    if (!noteSchema.safeParse(notes).success) {
      const message = 'The notes and the headhunter are too long together.';
      return createPreviewRow({ ...row, status: 'rejected', message });
    }

    const firmKey = getFirmKey(entry);
    if (duplicateMessages.has(firmKey)) {
      const message = duplicateMessages.get(firmKey);
      return createPreviewRow({ ...row, entry, message, status: 'duplicate' });
    }

    duplicateMessages.set(firmKey, `Same firm as row ${rowNumber}.`);
    const message = isUnknownHeadhunter
      ? `${quoteCell(headhunter)} isn't a listed headhunter, so it goes in the notes.`
      : undefined;
    return createPreviewRow({ ...row, entry, message, status: 'new', isPreselected: true });
  });
}
