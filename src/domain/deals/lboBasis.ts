import { joinWithAnd } from '@/domain/text/joinWithAnd';

import { type DealFigures, type LboInputs } from './deal';
import { calculateDealRatios, listMissingRatioInputs } from './dealRatios';

const STANDARD_INPUTS = { holdYears: 5, interestRate: 0.08, capexRatio: 0.03 };

/** What an LBO takes from a deal sheet. */
export interface LboBasis {
  entryRevenue: number;
  entryMargin: number;
  entryMultiple: number;
  defaultInputs: LboInputs;
}

type LboBasisResult =
  { status: 'complete'; basis: LboBasis } | { status: 'incomplete'; message: string };

/** When `figures` cannot be modeled, `message` tells the candidate what to add. */
export function buildLboBasis(figures: DealFigures): LboBasisResult {
  const { revenue, growth } = figures;
  const { margin, multiple, leverage } = calculateDealRatios(figures);
  if (
    revenue === null ||
    growth === null ||
    margin === null ||
    multiple === null ||
    leverage === null
  ) {
    const names = [...(growth === null ? ['growth'] : []), ...listMissingRatioInputs(figures)];
    return {
      status: 'incomplete',
      message: `Add ${joinWithAnd(names)} to run this deal as an LBO.`,
    };
  }
  if (leverage >= multiple) {
    return {
      status: 'incomplete',
      message: 'The debt leaves no equity to invest. Add an enterprise value above the debt.',
    };
  }
  return {
    status: 'complete',
    basis: {
      entryRevenue: revenue,
      entryMargin: margin,
      entryMultiple: multiple,
      defaultInputs: {
        ...STANDARD_INPUTS,
        exitMultiple: multiple,
        exitMargin: margin,
        growth,
        leverage,
      },
    },
  };
}
