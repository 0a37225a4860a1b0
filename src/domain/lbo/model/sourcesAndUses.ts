import { sumBy } from '@/domain/collections/collections';
import { type LboAssumptions } from '@/domain/lbo/lboAssumptions';

export interface SourcesAndUses {
  entryEbitda: number;
  enterpriseValue: number;
  fees: number;
  totalUses: number;
  debt: number;
  /** Equity of all holders: `sponsorEquity` plus `rolloverEquity`. */
  entryEquity: number;
  rolloverEquity: number;
  sponsorEquity: number;
}

/** Sizes the equity as the part of the uses that the debt does not fund. */
export function calculateSourcesAndUses(assumptions: LboAssumptions): SourcesAndUses {
  const { entryRevenue, entryMargin, entryMultiple, fees, rolloverEquity, tranches } = assumptions;

  const entryEbitda = entryRevenue * entryMargin;
  const enterpriseValue = entryEbitda * entryMultiple;
  const totalUses = enterpriseValue + fees;

  const debt = sumBy(tranches, (tranche) => tranche.amount);
  const entryEquity = totalUses - debt;
  const sponsorEquity = entryEquity - rolloverEquity;

  return {
    entryEbitda,
    enterpriseValue,
    fees,
    totalUses,
    debt,
    entryEquity,
    rolloverEquity,
    sponsorEquity,
  };
}
