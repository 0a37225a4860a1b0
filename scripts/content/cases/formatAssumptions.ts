import { formatDriver } from '@/domain/lbo/drivers';
import { type LboAssumptions } from '@/domain/lbo/lboAssumptions';
import { formatMoney, formatMultiple, formatPercent } from '@/domain/numbers/formatNumber';

import { mergePlaceholders, type Placeholders } from './fillPlaceholders';

const BASIS_POINTS_PER_UNIT = 10_000;

/** Returns the placeholders for inputs of the model. */
export function formatAssumptions(assumptions: LboAssumptions): Placeholders {
  const { holdYears, entryMargin, exitMargin, tranches, dividendRecap } = assumptions;
  const marginStep = (exitMargin - entryMargin) / holdYears;

  return {
    holdYears: String(holdYears),
    revenueGrowth: formatDriver(assumptions.revenueGrowth),
    entryMargin: formatPercent(entryMargin),
    exitMargin: formatPercent(exitMargin),
    marginStep: `${Math.round(marginStep * BASIS_POINTS_PER_UNIT)} basis points`,
    entryMultiple: formatMultiple(assumptions.entryMultiple),
    exitMultiple: formatMultiple(assumptions.exitMultiple),
    fees: formatMoney(assumptions.fees),
    rolloverEquity: formatMoney(assumptions.rolloverEquity),
    capex: formatDriver(assumptions.capex),
    ...mergePlaceholders(
      tranches.map(({ amount }, index) => ({
        [`tranche${index + 1}.amount`]: formatMoney(amount),
      })),
    ),
    ...(dividendRecap && {
      'recap.year': String(dividendRecap.year),
      'recap.amount': formatMoney(dividendRecap.amount),
      'recap.rate': formatPercent(dividendRecap.cashInterestRate),
    }),
  };
}
