import { type ReactElement, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import { createThemedStyles } from '@/contexts/ThemeContext';
import { SCREEN_MARGIN, spacing } from '@/theme/spacing';

import { AppText } from './AppText';
import { COLUMN_GAP, getColumnLayouts, getTableWidth } from './getColumnLayouts';
import { Icon } from './Icon';
import { Row } from './Layout';

/** The screen's margins and a card's padding and border. It sizes the render before the first layout. */
const DEFAULT_INSET = 2 * (SCREEN_MARGIN + spacing.lg + 1);

interface DataTableRow {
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

function ScrollHint(): ReactElement {
  return (
    <Row gap="xs" style={useStyles().hint}>
      <Icon name="swap-horizontal" size={14} color="secondary" />
      <AppText variant="caption" color="secondary">
        Swipe for more
      </AppText>
    </Row>
  );
}

/**
 * A table for use inside a `Card`. When its columns cannot fit it says so and scrolls sideways,
 * beneath a pinned first column if that takes at most half of the width.
 */
export function DataTable({
  header,
  rows,
  isRightAligned = (columnIndex) => columnIndex > 0,
}: DataTableProps): ReactElement {
  const styles = useStyles();
  const { fontScale, width: windowWidth } = useWindowDimensions();
  const [visibleWidth, setVisibleWidth] = useState(windowWidth - DEFAULT_INSET);
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.x));

  const allRows: readonly DataTableRow[] = header ? [{ cells: header }, ...rows] : rows;
  const columns = getColumnLayouts(
    allRows.map((row) => row.cells),
    fontScale,
    visibleWidth,
  );
  const minWidth = getTableWidth(columns);
  const isScrollable = minWidth > visibleWidth;
  const hasPinnedColumn = isScrollable && (columns[0]?.flexBasis ?? 0) <= visibleWidth / 2;
  const pinnedOffsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: scrollOffset.get() }],
  }));

  function renderRow({ cells, isEmphasized }: DataTableRow, rowIndex: number): ReactElement {
    const isHeader = header !== undefined && rowIndex === 0;
    return (
      <View key={rowIndex} accessible style={[styles.row, rowIndex > 0 && styles.dividedRow]}>
        {cells.map((cell, columnIndex) => {
          const isFigure = isRightAligned(columnIndex);
          const cellStyle = [styles.cell, columns[columnIndex]];
          const text = (
            <AppText
              variant={isHeader || isEmphasized ? 'smallStrong' : 'small'}
              color={isHeader ? 'secondary' : 'neutral'}
              align={isFigure ? 'right' : undefined}
              isTabular={isFigure && !isHeader}
            >
              {cell}
            </AppText>
          );
          return hasPinnedColumn && columnIndex === 0 ? (
            <Animated.View
              key={columnIndex}
              style={[cellStyle, styles.pinnedCell, pinnedOffsetStyle]}
            >
              {text}
            </Animated.View>
          ) : (
            <View key={columnIndex} style={cellStyle}>
              {text}
            </View>
          );
        })}
      </View>
    );
  }

  return (
    <View onLayout={(event) => setVisibleWidth(event.nativeEvent.layout.width)}>
      {isScrollable && <ScrollHint />}
      <Animated.ScrollView
        horizontal
        tabIndex={0}
        persistentScrollbar
        bounces={false}
        onScroll={handleScroll}
        contentContainerStyle={[styles.table, { minWidth }]}
      >
        {allRows.map(renderRow)}
      </Animated.ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  table: { width: '100%', flexDirection: 'column' },
  row: { flexDirection: 'row', gap: COLUMN_GAP },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.divider },
  cell: { paddingVertical: spacing.sm },
  pinnedCell: {
    zIndex: 1,
    borderRightWidth: 1,
    borderRightColor: colors.divider,
    backgroundColor: colors.surface,
  },
  hint: { justifyContent: 'flex-end', paddingTop: spacing.xs },
}));
