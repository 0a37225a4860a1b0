import { type LboYear } from '@/domain/lbo/model/debtSchedule';
import { formatNumber } from '@/domain/numbers/formatNumber';
import { isMultipleOf } from '@/domain/numbers/rounding';

/** From this amount, a decimal no longer fits a year column on a phone. */
const MIN_WIDE_AMOUNT = 1000;

interface SolutionTableRow {
  label: string;
  cells: string[];
  isTotal?: boolean;
}

export interface SolutionTable {
  header: SolutionTableRow;
  rows: SolutionTableRow[];
}

/** Describes one row of a table that has a column for each `Column` item. */
export interface RowDefinition<Column> {
  label: string;
  getValue: (column: Column) => number;
  /** Defaults to an amount in millions, with one precision for the whole row. */
  formatValue?: (value: number) => string;
  isTotal?: boolean;
}

/** Builds one row for each definition, and omits a row whose values are all zero. */
export function buildRows<Column>(
  columns: readonly Column[],
  definitions: readonly RowDefinition<Column>[],
): SolutionTableRow[] {
  return definitions
    .filter(({ getValue }) => columns.some((column) => getValue(column) !== 0))
    .map(({ label, getValue, formatValue, isTotal = false }) => {
      const values = columns.map(getValue);
      const cells = formatValue ? values.map((value) => formatValue(value)) : formatAmounts(values);
      return { label, cells, isTotal };
    });
}

export function buildYearTable(
  years: readonly LboYear[],
  definitions: readonly RowDefinition<LboYear>[],
): SolutionTable {
  return {
    header: { label: 'Year ($M)', cells: years.map(({ year }) => String(year)) },
    rows: buildRows(years, definitions),
  };
}

/** Builds a table with one column of amounts, and omits a line whose amount is zero. */
export function buildAmountTable(
  title: string,
  lines: readonly { label: string; amount: number; isTotal?: boolean }[],
): SolutionTable {
  const decimalCount = getDecimalCount(lines.map(({ amount }) => amount));
  const rows = lines
    .filter(({ amount }) => amount !== 0)
    .map(({ label, amount, isTotal = false }) => ({
      label,
      cells: [formatNumber(amount, decimalCount)],
      isTotal,
    }));
  return { header: { label: title, cells: ['$M'] }, rows };
}

function formatAmounts(amounts: readonly number[]): string[] {
  const hasWideAmount = amounts.some((amount) => Math.abs(amount) >= MIN_WIDE_AMOUNT);
  const decimalCount = hasWideAmount ? 0 : getDecimalCount(amounts);
  return amounts.map((amount) => formatNumber(amount, decimalCount));
}

function getDecimalCount(amounts: readonly number[]): number {
  return amounts.every((amount) => isMultipleOf(amount, 1)) ? 0 : 1;
}
