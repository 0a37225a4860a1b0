import { solveEntryValuation, solveExitValuation } from '@/domain/lbo/backSolve';
import { type LboAssumptions } from '@/domain/lbo/lboAssumptions';
import { type LboTask } from '@/domain/lbo/lboProblem';
import { calculateLeverage } from '@/domain/lbo/model/leverage';

import { type PickOption } from './seededPicker';

const TARGET_IRRS = [0.2, 0.25] as const;
const MIN_COMPARISON_LEVERAGE = 2;

// In turns of EBITDA. The minimum keeps the stated multiple outside the answer's tolerance.
const MIN_MULTIPLE_GAP = 0.5;
const MAX_MULTIPLE_GAP = 2.5;

/** Returns `task` with figures that suit `assumptions`, or null if the sampled figures do not. */
export function adaptTask(
  task: LboTask,
  assumptions: LboAssumptions,
  pickOption: PickOption,
): LboTask | null {
  switch (task.type) {
    case 'returns':
      return task;
    case 'compareLeverage': {
      // Cases with less debt than a plausible deal cannot run out of cash or equity.
      const leverage = calculateLeverage(assumptions);
      const step = pickOption([1, 2]);
      const otherLeverages = task.otherLeverages.map((_, index) => leverage - step * (index + 1));
      const isPlausible = Math.min(...otherLeverages) >= MIN_COMPARISON_LEVERAGE;
      return isPlausible ? { ...task, otherLeverages } : null;
    }
    case 'solvePrice': {
      const targetIrr = pickOption(TARGET_IRRS);
      const { multiple } = solveEntryValuation(assumptions, targetIrr);
      return isPlausibleGap(assumptions.entryMultiple - multiple) ? { ...task, targetIrr } : null;
    }
    case 'solveExitMultiple': {
      const targetIrr = pickOption(TARGET_IRRS);
      const { multiple } = solveExitValuation(assumptions, targetIrr);
      return isPlausibleGap(multiple - assumptions.exitMultiple) ? { ...task, targetIrr } : null;
    }
  }
}

function isPlausibleGap(multipleGap: number): boolean {
  return multipleGap >= MIN_MULTIPLE_GAP && multipleGap <= MAX_MULTIPLE_GAP;
}
