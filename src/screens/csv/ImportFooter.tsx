import { type ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { type PressHandler } from '@/components/Touchable';
import { type ImportPreview } from '@/domain/csv/buildImportPreview';
import { type PreviewRow, ROW_STATUSES, type RowStatus } from '@/domain/csv/previewRow';
import { formatCount } from '@/domain/text/formatCount';

import { formatRecordCount } from './csvKinds';
import { type RowSelection } from './useRowSelection';

const SKIPPED_ROW_NOUNS: Record<RowStatus, [singular: string, plural?: string]> = {
  new: ['unselected row'],
  duplicate: ['duplicate'],
  rejected: ['row with an error', 'rows with errors'],
};

interface ImportFooterProps {
  preview: ImportPreview;
  selection: RowSelection;
  onImport: PressHandler;
}

function describeSkippedRows(rows: readonly PreviewRow[]): string | null {
  const phrases = ROW_STATUSES.flatMap((status) => {
    const rowCount = rows.filter((row) => row.status === status).length;
    return rowCount === 0 ? [] : formatCount(rowCount, ...SKIPPED_ROW_NOUNS[status]);
  });
  return phrases.length === 0 ? null : `Skips ${phrases.join(', ')}`;
}

export function ImportFooter({ preview, selection, onImport }: ImportFooterProps): ReactElement {
  const skippedRows = preview.rows.filter((row) => !selection.isSelected(row));
  const selectedCount = preview.rows.length - skippedRows.length;
  const needsDateOrder = preview.ambiguousDate !== null && !preview.dateOrder;
  const caption = needsDateOrder
    ? 'Choose month first or day first to continue'
    : describeSkippedRows(skippedRows);

  return (
    <>
      {caption !== null && (
        <AppText variant="caption" color="secondary" align="center">
          {caption}
        </AppText>
      )}
      <Button
        label={
          selectedCount === 0
            ? 'Nothing to import'
            : `Import ${formatRecordCount(selectedCount, preview.kind)}`
        }
        isDisabled={selectedCount === 0 || needsDateOrder}
        onPress={onImport}
      />
    </>
  );
}
