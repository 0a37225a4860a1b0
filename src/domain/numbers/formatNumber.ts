import { roundToDecimals } from './rounding';

const MINUS_SIGN = '−';
const THOUSANDS_BOUNDARY = /\B(?=(\d{3})+$)/g;

/** Formats 1237.5 as `1,237.5`. Without `decimalCount`, shows one decimal unless it is zero. */
export function formatNumber(value: number, decimalCount?: number): string {
  return formatWithPrefix(value, '', decimalCount);
}

/** Formats an amount in millions: 1237.5 as `$1,237.5M`. */
export function formatMoney(millions: number, decimalCount?: number): string {
  return `${formatWithPrefix(millions, '$', decimalCount)}M`;
}

/** Formats a fraction: 0.2 as `20%` and 0.1987 as `19.9%`. */
export function formatPercent(fraction: number, decimalCount?: number): string {
  return `${formatNumber(fraction * 100, decimalCount)}%`;
}

/** Formats 10 as `10.0x`. */
export function formatMultiple(multiple: number, decimalCount = 1): string {
  return `${formatNumber(multiple, decimalCount)}x`;
}

/** Formats 0.2 as `20.0%`. */
export function formatIrr(irr: number): string {
  return formatPercent(irr, 1);
}

/** Formats 2.475 as `2.48x`. */
export function formatMoic(moic: number): string {
  return formatMultiple(moic, 2);
}

/** Formats `value` with `formatValue` and prefixes a plus sign when it is positive. */
export function formatChange(value: number, formatValue: (value: number) => string): string {
  return `${value > 0 ? '+' : ''}${formatValue(value)}`;
}

function formatWithPrefix(value: number, prefix: string, decimalCount?: number): string {
  const rounded = roundToDecimals(value, decimalCount ?? 1);
  const digits = Math.abs(rounded)
    .toFixed(decimalCount ?? (Number.isInteger(rounded) ? 0 : 1))
    .replace(/^\d+/, (integerPart) => integerPart.replace(THOUSANDS_BOUNDARY, ','));
  return `${rounded < 0 ? MINUS_SIGN : ''}${prefix}${digits}`;
}
