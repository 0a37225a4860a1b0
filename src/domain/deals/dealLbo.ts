import { calculateLbo, type LboResult } from '@/domain/lbo/calculateLbo';
import { type LboAssumptions } from '@/domain/lbo/lboAssumptions';
import { formatPercent } from '@/domain/numbers/formatNumber';

import { type LboInputs } from './deal';
import { type LboBasis } from './lboBasis';

const TAX_RATE = 0.25;
const WORKING_CAPITAL_RATIO = 0.1;

/** Every assumption of `calculateDealLbo` that the candidate cannot edit. */
export const FIXED_ASSUMPTIONS = [
  'You pay the enterprise value, with no fees, rollover, dividends or opening cash.',
  'Revenue grows at one rate, and the margin moves to the exit margin in equal steps.',
  `D&A equals capex. Working capital moves by ${formatPercent(WORKING_CAPITAL_RATIO)} of the change in revenue.`,
  `Tax is ${formatPercent(TAX_RATE)}, after deducting all interest. Losses don't carry forward.`,
  'The debt is one loan, with cash interest on its opening balance.',
  'All free cash flow repays debt at year end. Spare cash earns nothing.',
  'You sell at the end of the hold, at the exit multiple of final-year EBITDA.',
];

interface DealLbo {
  assumptions: LboAssumptions;
  result: LboResult;
}

export function calculateDealLbo(
  { defaultInputs, ...entryFigures }: LboBasis,
  overrides: Partial<LboInputs>,
): DealLbo {
  const { growth, leverage, interestRate, capexRatio, ...exitInputs } = {
    ...defaultInputs,
    ...overrides,
  };
  const entryEbitda = entryFigures.entryRevenue * entryFigures.entryMargin;
  const assumptions: LboAssumptions = {
    ...entryFigures,
    ...exitInputs,
    revenueGrowth: { rate: growth },
    fees: 0,
    rolloverEquity: 0,
    tranches: [
      { amount: entryEbitda * leverage, cashInterestRate: interestRate, pikInterestRate: 0 },
    ],
    cashPolicy: 'sweep',
    depreciation: { revenueRatio: capexRatio },
    capex: { revenueRatio: capexRatio },
    workingCapitalIncrease: { revenueChangeRatio: WORKING_CAPITAL_RATIO },
    taxRate: TAX_RATE,
  };
  return { assumptions, result: calculateLbo(assumptions) };
}

/** Returns the reason why the returns of `result` would mislead on their own, if there is one. */
export function findLboWarning({
  exit,
  years,
}: LboResult): { title: string; message: string } | null {
  if (exit.exitEquity <= 0) {
    return {
      title: 'The equity is wiped out',
      message: "The exit price doesn't cover net debt. Try less debt or a higher exit multiple.",
    };
  }
  const shortfallYear = years.find(({ endingCash }) => endingCash < 0);
  if (!shortfallYear) return null;
  return {
    title: `Cash runs out in year ${shortfallYear.year}`,
    message: 'These returns assume the gap is funded at no cost. Try less debt or lower capex.',
  };
}
