import { type ReactElement, useState } from 'react';

import { Banner } from '@/components/Banner';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { toOptions } from '@/components/options';
import { SegmentedControl } from '@/components/SegmentedControl';
import { type PressHandler } from '@/components/Touchable';
import { type ImportOptions, type ImportPreview } from '@/domain/csv/buildImportPreview';
import {
  assignField,
  type CsvColumn,
  isNameField,
  isOmittedColumn,
  mapOmittedColumnsToNotes,
} from '@/domain/csv/columnMapping';
import { IMPORT_KINDS, type ImportKind } from '@/domain/csv/csvFields';
import { formatCount } from '@/domain/text/formatCount';

import { ColumnMappingRow } from './ColumnMappingRow';
import { KIND_LABELS } from './csvKinds';
import { DateOrderQuestion } from './DateOrderQuestion';

const KIND_OPTIONS = toOptions(IMPORT_KINDS, KIND_LABELS);

interface ImportSettingsProps {
  fileName: string;
  preview: ImportPreview;
  onChange: (options: ImportOptions) => void;
  onChooseFile: PressHandler;
}

/** How the file is read: its kind, its column mapping and its date order. */
export function ImportSettings({
  fileName,
  preview,
  onChange,
  onChooseFile,
}: ImportSettingsProps): ReactElement {
  const { kind, columns, dateOrder, ambiguousDate } = preview;
  const [isMappingExpanded, setIsMappingExpanded] = useState(false);
  const hasNameColumn = columns.some((column) => isNameField(column.field));
  const isMappingVisible = isMappingExpanded || !hasNameColumn;
  const omittedColumns = columns.filter(isOmittedColumn);
  const headerRowSuffix =
    preview.headerRowNumber > 1 ? ` below row ${preview.headerRowNumber}` : '';

  function changeKind(newKind: ImportKind): void {
    if (newKind !== kind) onChange({ kind: newKind });
  }

  function changeColumns(newColumns: CsvColumn[]): void {
    setIsMappingExpanded(isMappingVisible);
    onChange({ kind, dateOrder, columns: newColumns });
  }

  return (
    <>
      <SegmentedControl
        label="Import as"
        options={KIND_OPTIONS}
        value={kind}
        onChange={changeKind}
      />
      {!hasNameColumn && (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          title={`Which column has the ${kind === 'contacts' ? 'names' : 'firms'}?`}
          message={`Tap it below and choose ${kind === 'contacts' ? 'Name' : 'Firm'}.`}
        />
      )}
      <ListGroup>
        <ListItem
          icon="document-text-outline"
          title={fileName}
          subtitle={`${formatCount(preview.rows.length, 'row')}${headerRowSuffix}`}
          maxLineCount={2}
          value="Change"
          trailingIcon={null}
          onPress={onChooseFile}
        />
        <ListItem
          icon="grid-outline"
          title="Columns"
          value={`${columns.filter((column) => column.field !== null).length} of ${columns.length} used`}
          trailingIcon={isMappingVisible ? 'chevron-up' : 'chevron-down'}
          onPress={() => setIsMappingExpanded(!isMappingVisible)}
        />
        {isMappingVisible &&
          columns.map((column) => (
            <ColumnMappingRow
              key={column.index}
              kind={kind}
              column={column}
              onChange={(field) => changeColumns(assignField(columns, column.index, field))}
            />
          ))}
      </ListGroup>
      {hasNameColumn && omittedColumns.length > 0 && (
        <Banner
          tone="warning"
          icon="eye-off-outline"
          title={`${formatCount(omittedColumns.length, 'column')} left out`}
          message={omittedColumns.map((column) => column.header).join(', ')}
          action={{
            label: 'Add to notes',
            onPress: () => changeColumns(mapOmittedColumnsToNotes(columns)),
          }}
        />
      )}
      {ambiguousDate && (
        <DateOrderQuestion
          example={ambiguousDate}
          value={dateOrder}
          onChange={(order) => onChange({ kind, columns, dateOrder: order })}
        />
      )}
    </>
  );
}
