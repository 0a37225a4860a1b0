import { type LboAssumptions } from '@/domain/lbo/lboAssumptions';
import { type LboProblem } from '@/domain/lbo/lboProblem';
import { isPikTranche } from '@/domain/lbo/tranches';

/** Lists the conventions that `problem` needs in order to have exactly one correct answer. */
export function listConventions({ assumptions, task }: LboProblem): string[] {
  const { holdYears, entryMargin, exitMargin, fees, rolloverEquity, tranches, dividendRecap } =
    assumptions;

  const conventions = [
    'The price and the debt are multiples of year 0 EBITDA. The company starts with no cash.',
    `You sell at the end of year ${holdYears}, at a multiple of that year’s EBITDA.`,
    entryMargin !== exitMargin && 'The margin moves in equal steps, starting in year 1.',
    'Interest is charged on each year’s opening balance and is tax deductible.',
    tranches.some(isPikTranche) &&
      'PIK interest is deductible too. It is added to the note each year, not paid in cash.',
    describeCashPolicy(assumptions),
    dividendRecap &&
      `The recap loan is raised at the end of year ${dividendRecap.year} and paid out at once as a dividend, which counts in both MOIC and IRR.`,
    fees > 0
      ? 'Fees are paid at closing with extra equity, and are never deducted for tax.'
      : 'Ignore fees.',
    rolloverEquity > 0 && 'The rollover replaces part of your check and shares proceeds pro rata.',
    task.type === 'compareLeverage' && 'The price and the interest rate are the same in each case.',
    task.type === 'solvePrice' &&
      'Price means enterprise value. The debt and the exit multiple do not change with it.',
  ];
  return conventions.filter((convention) => typeof convention === 'string');
}

function describeCashPolicy({ cashPolicy, tranches }: LboAssumptions): string {
  if (cashPolicy === 'accumulate') {
    return 'No debt is repaid before exit. Cash builds up and earns nothing.';
  }
  return tranches.length > 1
    ? 'All free cash flow repays debt at each year end, in the order listed.'
    : 'All free cash flow repays debt at each year end.';
}
