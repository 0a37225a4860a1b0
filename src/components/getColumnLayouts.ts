/** The width of a tabular digit at the table's font size, in points. */
const CHARACTER_WIDTH = 9;
/** Text longer than this wraps rather than widening its column. */
const WRAP_LENGTH = 11;

interface ColumnLayout {
  flexBasis: number;
  flexGrow: number;
}

/**
 * Sizes the columns of `rows` from their text, so that separate row views align. A column is wide
 * enough for its longest word, and columns with longer text take more of the spare width.
 */
export function getColumnLayouts(
  rows: readonly (readonly string[])[],
  fontScale: number,
): ColumnLayout[] {
  return (rows[0] ?? []).map((_, columnIndex) => {
    const cells = rows.map((row) => row[columnIndex] ?? '');
    const longestCell = Math.max(...cells.map((cell) => cell.length));
    const longestWord = Math.max(
      ...cells.flatMap((cell) => cell.split(' ')).map((word) => word.length),
    );
    const minLength = Math.max(longestWord, Math.min(longestCell, WRAP_LENGTH));
    return {
      flexBasis: (minLength * CHARACTER_WIDTH + 4) * fontScale,
      flexGrow: 1 + longestCell - minLength,
    };
  });
}
