import { calculateLbo } from '@/domain/lbo/calculateLbo';
import { type LboProblem } from '@/domain/lbo/lboProblem';
import { type SolutionStepId } from '@/domain/lbo/solution/solutionStep';

export type CheckpointId = 'equityCheck' | 'exitEbitda' | 'cumulativeFreeCashFlow' | 'exitEquity';

/** An intermediate amount, in millions, that the candidate can compare with their own. */
export interface Checkpoint {
  id: CheckpointId;
  label: string;
  stepId: SolutionStepId;
  expected: number;
  /** The accepted difference, as a fraction of `expected`. */
  toleranceRatio: number;
}

/** Lists the checkpoints in solution order. The tolerances allow for rounding on paper. */
export function listCheckpoints({ assumptions }: LboProblem): Checkpoint[] {
  const { sourcesAndUses, cumulativeFreeCashFlow, exit } = calculateLbo(assumptions);
  const hasRollover = assumptions.rolloverEquity > 0;

  return [
    {
      id: 'equityCheck',
      label: hasRollover ? 'Equity check, after rollover' : 'Equity check',
      stepId: 'equityCheck',
      expected: sourcesAndUses.sponsorEquity,
      toleranceRatio: 0.005,
    },
    {
      id: 'exitEbitda',
      label: 'Exit EBITDA',
      stepId: 'ebitda',
      expected: exit.exitEbitda,
      toleranceRatio: 0.01,
    },
    {
      id: 'cumulativeFreeCashFlow',
      label: 'Cumulative free cash flow',
      stepId: 'freeCashFlow',
      expected: cumulativeFreeCashFlow,
      toleranceRatio: 0.03,
    },
    {
      id: 'exitEquity',
      label: hasRollover ? 'Exit equity, all holders' : 'Exit equity',
      stepId: 'exit',
      expected: exit.exitEquity,
      toleranceRatio: 0.02,
    },
  ];
}
