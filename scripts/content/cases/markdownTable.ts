import { formatNumber } from '@/domain/numbers/formatNumber';

/** A label followed by one cell per column. */
export type TableRow = string[];

/** Defines a row of amounts by how each is read from its column. */
export interface LineItem<Column> {
  label: string;
  getAmount: (column: Column) => number;
  /** A total is bold. An optional line item is omitted when it is zero in every column. */
  kind?: 'total' | 'optional';
}

/** Renders a GFM table whose label column is left-aligned and whose others are right-aligned. */
export function renderTable(header: TableRow, rows: readonly TableRow[]): string {
  const alignments = header.map((_, index) => (index === 0 ? ':--' : '--:'));
  return [header, alignments, ...rows].map((row) => `| ${row.join(' | ')} |`).join('\n');
}

export function buildAmountRows<Column>(
  lineItems: readonly LineItem<Column>[],
  columns: readonly Column[],
): TableRow[] {
  return lineItems
    .filter(
      ({ kind, getAmount }) =>
        kind !== 'optional' || columns.some((column) => getAmount(column) !== 0),
    )
    .map(({ label, getAmount, kind }) => {
      const row = [label, ...columns.map((column) => formatAmountCell(getAmount(column)))];
      return kind === 'total' ? row.map((cell) => `**${cell}**`) : row;
    });
}

/** Uses accounting notation: one decimal, parentheses for a negative and a dash for zero. */
export function formatAmountCell(amount: number): string {
  const magnitude = formatNumber(Math.abs(amount), 1);
  if (magnitude === '0.0') return '–';
  return amount < 0 ? `(${magnitude})` : magnitude;
}
