import { formatMultiple, formatPercent } from '@/domain/numbers/formatNumber';
import { type NumberUnit } from '@/domain/numbers/parseNumberInput';

import { solveEntryValuation, solveExitValuation } from './backSolve';
import { calculateLbo } from './calculateLbo';
import { type LboProblem } from './lboProblem';

const PRICE_TOLERANCE_RATIO = 0.02;
const EXIT_MULTIPLE_TOLERANCE = 0.2;

interface SolvedQuantity {
  label: string;
  unit: NumberUnit;
  value: number;
  /** Absolute, in the unit of `value`. */
  tolerance: number;
  /** States the tolerance without revealing `value`. */
  toleranceText: string;
}

interface LboAnswer {
  irr: number;
  moic: number;
  /** Null unless the task is a back-solve. */
  solved: SolvedQuantity | null;
}

export function calculateLboAnswer(problem: LboProblem): LboAnswer {
  const { irr, moic } = calculateLbo(problem.assumptions);
  return { irr, moic, solved: calculateSolvedQuantity(problem) };
}

function calculateSolvedQuantity({ assumptions, task }: LboProblem): SolvedQuantity | null {
  if (task.type === 'solvePrice') {
    const price = solveEntryValuation(assumptions, task.targetIrr).enterpriseValue;
    return {
      label: 'Highest price',
      unit: 'money',
      value: price,
      tolerance: price * PRICE_TOLERANCE_RATIO,
      toleranceText: `within ${formatPercent(PRICE_TOLERANCE_RATIO)}`,
    };
  }
  if (task.type === 'solveExitMultiple') {
    return {
      label: 'Required exit multiple',
      unit: 'multiple',
      value: solveExitValuation(assumptions, task.targetIrr).multiple,
      tolerance: EXIT_MULTIPLE_TOLERANCE,
      toleranceText: `within ${formatMultiple(EXIT_MULTIPLE_TOLERANCE)}`,
    };
  }
  return null;
}
