import { sumBy } from '@/domain/collections/collections';
import { spacing } from '@/theme/spacing';

/** Upper estimates for Inter semibold at the table's font size, in points. The first match applies. */
const CHARACTER_WIDTHS: readonly { pattern: RegExp; width: number }[] = [
  { pattern: /[ .,:;'’ijlI]/, width: 4.2 },
  { pattern: /[()/frt]/, width: 5.6 },
  { pattern: /[%mwMW]/, width: 14.2 },
  { pattern: /[A-Z&]/, width: 10.2 },
  { pattern: /[a-z]/, width: 8.6 },
];
const DIGIT_WIDTH = 9.3;

export const COLUMN_GAP = spacing.sm;

/** The share of its full width in which a phrase wraps to about two lines. */
const TWO_LINE_WIDTH_RATIO = 0.65;
/** Beyond these widths a phrase wraps to further lines, in a fitted and in a scrolling table. */
const FITTED_PHRASE_WIDTH = 76;
const SCROLLING_PHRASE_WIDTH = 112;

interface TextWidths {
  maxCellWidth: number;
  maxWordWidth: number;
}

interface ColumnLayout {
  flexBasis: number;
  flexGrow: number;
}

function estimateTextWidth(text: string): number {
  return sumBy(
    [...text],
    (character) =>
      CHARACTER_WIDTHS.find(({ pattern }) => pattern.test(character))?.width ?? DIGIT_WIDTH,
  );
}

function estimateColumnText(cells: readonly string[]): TextWidths {
  return {
    maxCellWidth: Math.max(...cells.map(estimateTextWidth)),
    maxWordWidth: Math.max(...cells.flatMap((cell) => cell.split(' ')).map(estimateTextWidth)),
  };
}

function getUnwrappedLayout({ maxCellWidth }: TextWidths): ColumnLayout {
  return { flexBasis: maxCellWidth, flexGrow: 1 };
}

function getWrappedLayout({ maxCellWidth, maxWordWidth }: TextWidths): ColumnLayout {
  const phraseWidth = Math.min(maxCellWidth * TWO_LINE_WIDTH_RATIO, FITTED_PHRASE_WIDTH);
  const flexBasis = Math.max(maxWordWidth, phraseWidth);
  return { flexBasis, flexGrow: 1 + maxCellWidth - flexBasis };
}

function getScrollingLayout({ maxCellWidth, maxWordWidth }: TextWidths): ColumnLayout {
  const phraseWidth = Math.min(maxCellWidth, SCROLLING_PHRASE_WIDTH);
  return { flexBasis: Math.max(maxWordWidth, phraseWidth) + spacing.xs, flexGrow: 0 };
}

export function getTableWidth(columns: readonly ColumnLayout[]): number {
  return sumBy(columns, (column) => column.flexBasis + COLUMN_GAP) - COLUMN_GAP;
}

/**
 * Sizes the columns of `rows` from their text, so that separate row views align. Cells stay on one
 * line if that fits in `visibleWidth`, and otherwise wrap between words. If that does not fit
 * either, the result is wider than `visibleWidth`.
 */
export function getColumnLayouts(
  rows: readonly (readonly string[])[],
  fontScale: number,
  visibleWidth: number,
): ColumnLayout[] {
  const textWidths = (rows[0] ?? []).map((_, columnIndex) =>
    estimateColumnText(rows.map((row) => row[columnIndex] ?? '')),
  );
  const scaleLayout = (layout: ColumnLayout): ColumnLayout => ({
    ...layout,
    flexBasis: Math.ceil(layout.flexBasis * fontScale),
  });
  const fittedColumns = [getUnwrappedLayout, getWrappedLayout]
    .map((getLayout) => textWidths.map(getLayout).map(scaleLayout))
    .find((columns) => getTableWidth(columns) <= visibleWidth);
  return fittedColumns ?? textWidths.map(getScrollingLayout).map(scaleLayout);
}
