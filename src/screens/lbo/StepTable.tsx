import { type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { type SolutionTable } from '@/domain/lbo/solution/solutionTable';
import { spacing } from '@/theme/spacing';
import { fonts } from '@/theme/typography';

const MIN_LABEL_WIDTH = 76;
const YEAR_COLUMN_WIDTH = 45;
const WIDE_COLUMN_WIDTH = 56;
const MAX_WIDE_COLUMN_COUNT = 3;

/** Denser than `DataTable`, so that five years fit a 375-point screen without scrolling. */
export function StepTable({ table: { header, rows } }: { table: SolutionTable }): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const columnCount = header.cells.length;
  const width =
    (columnCount > MAX_WIDE_COLUMN_COUNT ? YEAR_COLUMN_WIDTH : WIDE_COLUMN_WIDTH) * fontScale;
  const minWidth = MIN_LABEL_WIDTH * fontScale + columnCount * width;

  return (
    <ScrollView
      horizontal
      tabIndex={0}
      persistentScrollbar
      alwaysBounceHorizontal={false}
      contentContainerStyle={[styles.table, { minWidth }]}
    >
      {[header, ...rows].map(({ label, cells, isTotal }, rowIndex) => (
        <View key={label} accessible style={[styles.row, rowIndex > 0 && styles.dividedRow]}>
          <AppText
            variant="caption"
            color={isTotal ? 'neutral' : 'secondary'}
            isFlexible
            style={isTotal && styles.total}
          >
            {label}
          </AppText>
          {cells.map((cell, columnIndex) => (
            <AppText
              key={columnIndex}
              variant="caption"
              color={rowIndex === 0 ? 'secondary' : 'neutral'}
              align="right"
              isTabular
              style={[{ width }, isTotal && styles.total]}
            >
              {cell}
            </AppText>
          ))}
        </View>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  table: { width: '100%', flexDirection: 'column' },
  row: { flexDirection: 'row', paddingVertical: spacing.sm },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.divider },
  total: { fontFamily: fonts.semibold },
}));
