import { calculateLbo, type LboResult } from '@/domain/lbo/calculateLbo';
import { type LboProblem } from '@/domain/lbo/lboProblem';

import { buildSolveExitMultipleStep, buildSolvePriceStep } from './backSolveSteps';
import { buildEbitdaStep } from './ebitdaStep';
import { buildEquityCheckStep } from './equityCheckStep';
import { buildExitStep } from './exitStep';
import { buildFreeCashFlowStep } from './freeCashFlowStep';
import { buildLeverageComparisonStep } from './leverageComparisonStep';
import { buildNetDebtStep } from './netDebtStep';
import { buildReturnsStep } from './returnsStep';
import { type SolutionStep } from './solutionStep';

export function buildSolutionSteps(problem: LboProblem): SolutionStep[] {
  const { assumptions } = problem;
  const result = calculateLbo(assumptions);

  return [
    buildEquityCheckStep(assumptions, result),
    buildEbitdaStep(assumptions, result),
    buildFreeCashFlowStep(assumptions, result),
    buildNetDebtStep(assumptions, result),
    buildExitStep(assumptions, result),
    buildReturnsStep(assumptions, result),
    ...buildTaskSteps(problem, result),
  ];
}

function buildTaskSteps({ assumptions, task }: LboProblem, result: LboResult): SolutionStep[] {
  switch (task.type) {
    case 'returns':
      return [];
    case 'compareLeverage':
      return [buildLeverageComparisonStep(assumptions, task.otherLeverages)];
    case 'solvePrice':
      return [buildSolvePriceStep(assumptions, result, task.targetIrr)];
    case 'solveExitMultiple':
      return [buildSolveExitMultipleStep(assumptions, result, task.targetIrr)];
  }
}
