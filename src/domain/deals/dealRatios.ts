import { joinWithAnd } from '@/domain/text/joinWithAnd';

import { type DealFigures } from './deal';

const RATIO_KEYS = ['margin', 'multiple', 'leverage'] as const;

/** A ratio is null when a figure is missing or would make it meaningless. */
export type DealRatios = Record<(typeof RATIO_KEYS)[number], number | null>;

function isPositive(value: number | null): value is number {
  return value !== null && value > 0;
}

export function calculateDealRatios({
  revenue,
  ebitda,
  enterpriseValue,
  debt,
}: DealFigures): DealRatios {
  return {
    margin: ebitda !== null && isPositive(revenue) ? ebitda / revenue : null,
    multiple: isPositive(enterpriseValue) && isPositive(ebitda) ? enterpriseValue / ebitda : null,
    leverage: debt !== null && debt >= 0 && isPositive(ebitda) ? debt / ebitda : null,
  };
}

/** Names, in the candidate's words, each figure that the ratios still need. */
export function listMissingRatioInputs({
  revenue,
  ebitda,
  enterpriseValue,
  debt,
}: DealFigures): string[] {
  return [
    revenue === null && 'revenue',
    ebitda === null && 'EBITDA',
    enterpriseValue === null && 'enterprise value',
    (debt === null || debt < 0) && 'debt',
    revenue !== null && revenue <= 0 && 'revenue above zero',
    ebitda !== null && ebitda <= 0 && 'an EBITDA above zero',
    enterpriseValue !== null && enterpriseValue <= 0 && 'an enterprise value above zero',
  ].filter((name) => typeof name === 'string');
}

/** Returns a sentence that says what to add, or null when every ratio has a value. */
export function describeMissingRatios(figures: DealFigures): string | null {
  const ratios = calculateDealRatios(figures);
  const missingRatios = RATIO_KEYS.filter((key) => ratios[key] === null);
  if (missingRatios.length === 0) return null;
  return `Add ${joinWithAnd(listMissingRatioInputs(figures))} to see the ${joinWithAnd(missingRatios)}.`;
}
