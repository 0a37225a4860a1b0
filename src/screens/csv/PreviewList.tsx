import { type PropsWithChildren, type ReactElement, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { ChipGroup } from '@/components/ChipGroup';
import { GroupedList } from '@/components/GroupedList';
import { Column, Row } from '@/components/Layout';
import { TextButton } from '@/components/TextButton';
import { groupByKey } from '@/domain/collections/collections';
import { type ImportPreview } from '@/domain/csv/buildImportPreview';
import { ROW_STATUSES, type RowStatus } from '@/domain/csv/previewRow';
import { formatNumber } from '@/domain/numbers/formatNumber';
import { joinDetails } from '@/domain/text/joinDetails';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/spacing';

import { PreviewListItem } from './PreviewListItem';
import { type RowSelection } from './useRowSelection';

const STATUS_LABELS: Record<RowStatus, string> = {
  new: 'New',
  duplicate: 'Duplicates',
  rejected: 'Errors',
};

const STATUS_HINTS: Record<RowStatus, string> = {
  new: 'Selected rows will be added.',
  duplicate: 'Skipped, notes included. What you have stays as it is.',
  rejected: 'Fix these in your file, then import it again.',
};
const LINKEDIN_HINT = 'People at directory firms start selected.';

interface PreviewListProps extends PropsWithChildren {
  preview: ImportPreview;
  selection: RowSelection;
}

/** The file's rows, one status at a time. `children` scroll with the list, above it. */
export function PreviewList({ preview, selection, children }: PreviewListProps): ReactElement {
  const [selectedStatus, setSelectedStatus] = useState<RowStatus>('new');
  const rowsByStatus = useMemo(() => groupByKey(preview.rows, (row) => row.status), [preview.rows]);
  const statusOptions = ROW_STATUSES.flatMap((value) => {
    const rowCount = rowsByStatus.get(value)?.length;
    return rowCount
      ? { value, label: joinDetails(STATUS_LABELS[value], formatNumber(rowCount)) }
      : [];
  });
  const status = rowsByStatus.has(selectedStatus) ? selectedStatus : statusOptions[0]?.value;
  const rows = (status && rowsByStatus.get(status)) ?? [];
  const isEveryRowSelected = rows.every(selection.isSelected);

  return (
    <GroupedList
      items={rows}
      header={
        <Column gap="md" style={styles.header}>
          {children}
          {status && (
            <Column>
              <ChipGroup
                label="Rows"
                options={statusOptions}
                value={status}
                onChange={setSelectedStatus}
              />
              <Row style={styles.hint}>
                <AppText variant="caption" color="secondary" isFlexible>
                  {status === 'new' && preview.isLinkedinFile
                    ? LINKEDIN_HINT
                    : STATUS_HINTS[status]}
                </AppText>
                {status === 'new' && (
                  <TextButton
                    label={isEveryRowSelected ? 'Select none' : 'Select all'}
                    onPress={() => selection.setSelected(rows, !isEveryRowSelected)}
                  />
                )}
              </Row>
            </Column>
          )}
        </Column>
      }
      renderItem={(row) => (
        <PreviewListItem
          row={row}
          isSelected={selection.isSelected(row)}
          onChange={(isSelected) => selection.setSelected([row], isSelected)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.xs },
  hint: { minHeight: MIN_TOUCH_SIZE },
});
