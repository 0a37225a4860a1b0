import { describeDriver } from '@/domain/lbo/drivers';
import { type LboAssumptions, type Tranche } from '@/domain/lbo/lboAssumptions';
import { type LboProblem } from '@/domain/lbo/lboProblem';
import { listLeverageCases } from '@/domain/lbo/model/leverage';
import { calculateSourcesAndUses } from '@/domain/lbo/model/sourcesAndUses';
import { getTrancheName, isPikTranche } from '@/domain/lbo/tranches';
import {
  formatChange,
  formatMoney,
  formatMultiple,
  formatPercent,
} from '@/domain/numbers/formatNumber';

export interface AssumptionRow {
  label: string;
  value: string;
}

export function buildAssumptionRows(problem: LboProblem): AssumptionRow[] {
  const { assumptions } = problem;
  return [
    { label: 'Year 0 revenue', value: describeRevenue(assumptions) },
    { label: 'EBITDA margin', value: describeMargin(assumptions) },
    ...buildMultipleRows(problem),
    ...buildFinancingRows(problem),
    ...buildCostRows(assumptions),
    { label: 'Working capital', value: describeWorkingCapital(assumptions) },
    { label: 'Tax rate', value: formatPercent(assumptions.taxRate) },
  ];
}

function buildMultipleRows({ assumptions, task }: LboProblem): AssumptionRow[] {
  const entryMultiple = formatMultiple(assumptions.entryMultiple);
  const exitMultiple = formatMultiple(assumptions.exitMultiple);
  const isBackSolve = 'targetIrr' in task;
  if (entryMultiple === exitMultiple && !isBackSolve) {
    return [{ label: 'Entry and exit multiple', value: entryMultiple }];
  }

  const entryLabel = task.type === 'solvePrice' ? 'Asking multiple' : 'Entry multiple';
  const exitLabel = task.type === 'solveExitMultiple' ? 'Base exit multiple' : 'Exit multiple';
  return [
    { label: entryLabel, value: entryMultiple },
    { label: exitLabel, value: exitMultiple },
  ];
}

function buildFinancingRows({ assumptions, task }: LboProblem): AssumptionRow[] {
  const { tranches, fees, rolloverEquity, dividendRecap } = assumptions;
  const { entryEbitda } = calculateSourcesAndUses(assumptions);

  const rows = tranches.map((tranche, index) => ({
    label: getTrancheName(tranches, index),
    value: `${formatMultiple(tranche.amount / entryEbitda)} at ${describeInterest(tranche)}`,
  }));
  if (task.type === 'compareLeverage') {
    const leverages = listLeverageCases(assumptions, task.otherLeverages);
    const value = leverages.map((leverage) => formatMultiple(leverage)).join(', ');
    rows.push({ label: 'Debt cases', value });
  }
  if (dividendRecap) {
    const { year, amount, cashInterestRate } = dividendRecap;
    const value = `${formatMoney(amount)} at ${formatPercent(cashInterestRate)}`;
    rows.push({ label: `Year ${year} recap loan`, value });
  }
  if (fees > 0) rows.push({ label: 'Fees', value: formatMoney(fees) });
  if (rolloverEquity > 0) {
    rows.push({ label: 'Rollover equity', value: formatMoney(rolloverEquity) });
  }
  return rows;
}

function buildCostRows(assumptions: LboAssumptions): AssumptionRow[] {
  const depreciation = describeDriver(assumptions.depreciation);
  const capex = describeDriver(assumptions.capex);
  if (depreciation === capex) return [{ label: 'D&A and capex', value: `${capex} each` }];
  return [
    { label: 'D&A', value: depreciation },
    { label: 'Capex', value: capex },
  ];
}

function describeRevenue({ entryRevenue, revenueGrowth }: LboAssumptions): string {
  const growth =
    'amount' in revenueGrowth
      ? formatChange(revenueGrowth.amount, formatMoney)
      : formatChange(revenueGrowth.rate, formatPercent);
  return `${formatMoney(entryRevenue)}, ${growth} a year`;
}

function describeMargin({ entryMargin, exitMargin, holdYears }: LboAssumptions): string {
  return entryMargin === exitMargin
    ? formatPercent(entryMargin)
    : `${formatPercent(entryMargin)} to ${formatPercent(exitMargin)} by year ${holdYears}`;
}

function describeInterest(tranche: Tranche): string {
  const cashRate = formatPercent(tranche.cashInterestRate);
  if (!isPikTranche(tranche)) return cashRate;
  const pikRate = `${formatPercent(tranche.pikInterestRate)} PIK`;
  return tranche.cashInterestRate > 0 ? `${cashRate} + ${pikRate}` : pikRate;
}

function describeWorkingCapital({ workingCapitalIncrease: increase }: LboAssumptions): string {
  if ('revenueChangeRatio' in increase) {
    return `${formatChange(increase.revenueChangeRatio, formatPercent)} of added revenue`;
  }
  return increase.amount === 0
    ? 'No change'
    : `${formatChange(increase.amount, formatMoney)} a year`;
}
