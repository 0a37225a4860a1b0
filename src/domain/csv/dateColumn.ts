import { type DateCandidates, type DateOrder, parseDateCell } from './parseDateCell';

/** A cell that is a different valid date in each order. */
export interface AmbiguousDate extends Record<DateOrder, number> {
  cell: string;
}

interface DateColumn {
  /** The time of each valid cell. It is null for an ambiguous cell while the order is unknown. */
  timesByCell: Map<string, number | null>;
  /** An example to ask the candidate about, if the column does not determine its own order. */
  ambiguousDate: AmbiguousDate | null;
}

/** Returns the order that some dates require, or null if none does or they disagree. */
function inferDateOrder(dates: readonly DateCandidates[]): DateOrder | null {
  const hasMonthFirst = dates.some((date) => date.monthFirst !== null && date.dayFirst === null);
  const hasDayFirst = dates.some((date) => date.dayFirst !== null && date.monthFirst === null);
  if (hasMonthFirst === hasDayFirst) return null;
  return hasMonthFirst ? 'monthFirst' : 'dayFirst';
}

/** Parses a column of dates together. `selectedOrder` applies only if none can be inferred. */
export function parseDateColumn(cells: readonly string[], selectedOrder?: DateOrder): DateColumn {
  const dates = [...new Set(cells)].map((cell) => ({ cell, ...parseDateCell(cell) }));
  const inferredOrder = inferDateOrder(dates);
  const order = inferredOrder ?? selectedOrder;
  const column: DateColumn = { timesByCell: new Map(), ambiguousDate: null };

  for (const date of dates) {
    const { cell, monthFirst, dayFirst } = date;
    if (monthFirst === null && dayFirst === null) continue;
    if (monthFirst === null || dayFirst === null || monthFirst === dayFirst) {
      column.timesByCell.set(cell, monthFirst ?? dayFirst);
    } else {
      column.timesByCell.set(cell, order ? date[order] : null);
      if (inferredOrder === null) column.ambiguousDate ??= { cell, monthFirst, dayFirst };
    }
  }
  return column;
}
