import { formatMoney, formatMultiple, formatPercent } from '@/domain/numbers/formatNumber';
import { type NumberUnit } from '@/domain/numbers/parseNumberInput';
import { removeFloatError, roundToDecimals } from '@/domain/numbers/rounding';

import { type DealFigures } from './deal';
import { calculateDealRatios, type DealRatios } from './dealRatios';

export type FigureKey = keyof DealFigures | keyof DealRatios;

/** One number of a deal sheet. `value` is exactly what the sheet displays. */
export interface Figure {
  key: FigureKey;
  label: string;
  unit: NumberUnit;
  value: number | null;
}

export const MISSING_VALUE_TEXT = '—';

export function listEnteredFigures(deal: DealFigures): Figure[] {
  return [
    { key: 'revenue', label: 'Revenue', unit: 'money', value: deal.revenue },
    { key: 'ebitda', label: 'EBITDA', unit: 'money', value: deal.ebitda },
    { key: 'growth', label: 'Revenue growth', unit: 'percent', value: deal.growth },
    {
      key: 'enterpriseValue',
      label: 'Enterprise value',
      unit: 'money',
      value: deal.enterpriseValue,
    },
    { key: 'debt', label: 'Debt', unit: 'money', value: deal.debt },
  ];
}

export function listComputedFigures(deal: DealFigures): Figure[] {
  const { margin, multiple, leverage } = calculateDealRatios(deal);
  const figures: Figure[] = [
    { key: 'margin', label: 'Margin', unit: 'percent', value: margin },
    { key: 'multiple', label: 'Multiple', unit: 'multiple', value: multiple },
    { key: 'leverage', label: 'Leverage', unit: 'multiple', value: leverage },
  ];
  return figures.map((figure) =>
    figure.value === null ? figure : { ...figure, value: roundFigure(figure.value, figure.unit) },
  );
}

/** Rounds to one displayed decimal: 10.48 to 10.5, and the fraction 0.1987 to 0.199. */
export function roundFigure(value: number, unit: NumberUnit): number {
  return roundToDecimals(value, unit === 'percent' ? 3 : 1);
}

/** Returns the number that the candidate reads and types: 7 for the fraction 0.07. */
export function toDisplayedNumber(value: number, unit: NumberUnit): number {
  return unit === 'percent' ? removeFloatError(value * 100) : value;
}

/** Keeps every decimal of `value`, so that $0.04M never reads as $0M. */
export function formatFigure({ value, unit }: Pick<Figure, 'value' | 'unit'>): string {
  if (value === null) return MISSING_VALUE_TEXT;
  const [, decimals = ''] = String(toDisplayedNumber(value, unit)).split('.');
  switch (unit) {
    case 'money':
      return formatMoney(value, decimals.length);
    case 'percent':
      return formatPercent(value, decimals.length);
    case 'multiple':
      return formatMultiple(value, Math.max(1, decimals.length));
  }
}
