import { formatMultiple } from '@/domain/numbers/formatNumber';
import { joinDetails } from '@/domain/text/joinDetails';

import { type DealValues } from './deal';
import { calculateDealRatios } from './dealRatios';
import { formatFigure } from './figure';

/** Formats the parts that `deal` has: `Packaging · $1,000M · 10.0x`. */
export function formatDealSummary(deal: DealValues): string {
  const { multiple } = calculateDealRatios(deal);
  return joinDetails(
    deal.industry,
    Boolean(deal.enterpriseValue) && formatFigure({ value: deal.enterpriseValue, unit: 'money' }),
    multiple !== null && formatMultiple(multiple),
  );
}
