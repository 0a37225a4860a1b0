import { calculateLbo, type LboResult } from '@/domain/lbo/calculateLbo';
import { type LboAssumptions } from '@/domain/lbo/lboAssumptions';
import { calculateGrowthFactor } from '@/domain/lbo/model/compounding';
import { calculateNpv } from '@/domain/lbo/model/returns';
import {
  formatChange,
  formatIrr,
  formatMoic,
  formatMoney,
  formatPercent,
} from '@/domain/numbers/formatNumber';
import { formatCount } from '@/domain/text/formatCount';
import { joinSentences } from '@/domain/text/joinSentences';

import { type SolutionStep } from './solutionStep';
import { buildAmountTable } from './solutionTable';

/** Candidates memorize the MOIC of each IRR that is a multiple of this step. */
const REFERENCE_IRR_STEP = 0.05;

type StepContent = Omit<SolutionStep, 'id' | 'title'>;

export function buildReturnsStep(assumptions: LboAssumptions, result: LboResult): SolutionStep {
  const content = assumptions.dividendRecap
    ? describeRecapReturns(assumptions, result)
    : describeExitReturns(assumptions, result);
  return { id: 'returns', title: 'Work out the returns', ...content };
}

function describeExitReturns({ holdYears }: LboAssumptions, result: LboResult): StepContent {
  const { sourcesAndUses, exit, moic, irr } = result;
  const { entryEquity, sponsorEquity, rolloverEquity } = sourcesAndUses;
  const references = listReferenceIrrs(irr).map(
    (rate) => `${formatPercent(rate)} is ${formatMoic(calculateGrowthFactor(rate, holdYears))}`,
  );

  return {
    text: joinSentences([
      `${formatMoney(exit.exitEquity)} ÷ ${formatMoney(entryEquity)} is a **MOIC of ${formatMoic(moic)}**.`,
      `Over ${formatCount(holdYears, 'year')} that is an **IRR of ${formatIrr(irr)}**.`,
      rolloverEquity > 0 &&
        `Your share is ${formatMoney(sponsorEquity * moic)} on ${formatMoney(sponsorEquity)}, which is the same return.`,
    ]),
    shortcut: `Over ${formatCount(holdYears, 'year')}, ${references.join(' and ')}. See where ${formatMoic(moic)} falls between them.`,
  };
}

function describeRecapReturns(assumptions: LboAssumptions, result: LboResult): StepContent {
  const { sourcesAndUses, exit, valueBridge, equityCashFlows, moic, irr } = result;
  const withoutRecap = calculateLbo({ ...assumptions, dividendRecap: undefined });
  const references = listReferenceIrrs(irr).map((rate) => {
    const npv = formatChange(calculateNpv(equityCashFlows, rate), formatMoney);
    return `${npv} at ${formatPercent(rate)}`;
  });

  return {
    text: joinSentences([
      `The ${formatMoney(valueBridge.dividends)} dividend plus ${formatMoney(exit.exitEquity)} at exit, on ${formatMoney(sourcesAndUses.entryEquity)}, is a **MOIC of ${formatMoic(moic)}**.`,
      `Counting each payment in the year it arrives gives an **IRR of ${formatIrr(irr)}**.`,
      `Without the recap you would earn ${formatMoic(withoutRecap.moic)} and ${formatIrr(withoutRecap.irr)}.`,
    ]),
    table: buildAmountTable(
      'Equity cash flows',
      equityCashFlows.map((amount, year) => ({ label: `Year ${year}`, amount })),
    ),
    shortcut: `A MOIC table misses the early dividend, so try two rates. The net present value is ${references.join(' and ')}. The IRR is where it crosses zero.`,
  };
}

/** Returns the reference IRRs immediately below and above `irr`. */
function listReferenceIrrs(irr: number): number[] {
  const lowerIrr = Math.floor(irr / REFERENCE_IRR_STEP) * REFERENCE_IRR_STEP;
  return [lowerIrr, lowerIrr + REFERENCE_IRR_STEP];
}
