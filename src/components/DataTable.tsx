import { type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { createThemedStyles } from '@/contexts/ThemeContext';
import { spacing } from '@/theme/spacing';

import { AppText } from './AppText';
import { getColumnLayouts } from './getColumnLayouts';

export interface DataTableRow {
  cells: readonly string[];
  /** Draws the row in bold, as a total. */
  isEmphasized?: boolean;
}

interface DataTableProps {
  header?: readonly string[];
  rows: readonly DataTableRow[];
  /** Defaults to right alignment for every column but the first. */
  isRightAligned?: (columnIndex: number) => boolean;
}

/** A table for use inside a `Card`. It scrolls sideways when its columns cannot fit. */
export function DataTable({
  header,
  rows,
  isRightAligned = (columnIndex) => columnIndex > 0,
}: DataTableProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const allRows: readonly DataTableRow[] = header ? [{ cells: header }, ...rows] : rows;
  const columns = getColumnLayouts(
    allRows.map((row) => row.cells),
    fontScale,
  );
  const minWidth = columns.reduce(
    (width, column) => width + column.flexBasis + spacing.sm,
    -spacing.sm,
  );

  return (
    <ScrollView
      horizontal
      tabIndex={0}
      persistentScrollbar
      alwaysBounceHorizontal={false}
      contentContainerStyle={[styles.table, { minWidth }]}
    >
      {allRows.map(({ cells, isEmphasized }, rowIndex) => {
        const isHeader = header !== undefined && rowIndex === 0;
        return (
          <View key={rowIndex} accessible style={[styles.row, rowIndex > 0 && styles.dividedRow]}>
            {cells.map((cell, columnIndex) => (
              <AppText
                key={columnIndex}
                variant={isHeader || isEmphasized ? 'smallStrong' : 'small'}
                color={isHeader ? 'secondary' : 'neutral'}
                align={isRightAligned(columnIndex) ? 'right' : undefined}
                isTabular={isRightAligned(columnIndex)}
                style={columns[columnIndex]}
              >
                {cell}
              </AppText>
            ))}
          </View>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  table: { width: '100%', flexDirection: 'column' },
  row: { flexDirection: 'row', gap: spacing.sm, paddingVertical: spacing.sm },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.divider },
}));
