import { type ReactElement } from 'react';

import { ListItem } from '@/components/ListItem';
import { toOptions } from '@/components/options';
import { useSheet } from '@/contexts/SheetContext';
import { type CsvColumn } from '@/domain/csv/columnMapping';
import {
  type CsvField,
  FIELD_LABELS,
  IMPORT_FIELDS,
  type ImportKind,
} from '@/domain/csv/csvFields';

interface ColumnMappingRowProps {
  kind: ImportKind;
  column: CsvColumn;
  onChange: (field: CsvField | null) => void;
}

export function ColumnMappingRow({ kind, column, onChange }: ColumnMappingRowProps): ReactElement {
  const { showActionSheet } = useSheet();

  async function chooseField(): Promise<void> {
    const value = await showActionSheet<CsvField | 'none'>({
      title: column.header,
      subtitle: 'Import this column as',
      options: [
        ...toOptions<CsvField>(IMPORT_FIELDS[kind], FIELD_LABELS),
        { value: 'none', label: 'Leave out' },
      ],
      currentValue: column.field ?? 'none',
    });
    if (value !== null) onChange(value === 'none' ? null : value);
  }

  return (
    <ListItem
      title={column.header}
      subtitle={column.sample || 'Empty'}
      maxLineCount={1}
      badge={
        column.field
          ? { label: FIELD_LABELS[column.field], icon: 'arrow-forward' }
          : { label: 'Left out', tone: 'warning' }
      }
      onPress={chooseField}
    />
  );
}
