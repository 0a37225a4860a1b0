import { calculateLboAnswer } from '@/domain/lbo/lboAnswer';
import { type LboProblem } from '@/domain/lbo/lboProblem';
import { calculateLeverage } from '@/domain/lbo/model/leverage';
import { formatMultiple, formatPercent } from '@/domain/numbers/formatNumber';
import { formatCount } from '@/domain/text/formatCount';
import { joinSentences } from '@/domain/text/joinSentences';

import { buildAssumptionRows, type AssumptionRow } from './assumptionRows';
import { listConventions } from './conventions';

export interface LboPrompt {
  situation: string;
  /** Contains **bold** spans. */
  taskText: string;
  assumptionRows: AssumptionRow[];
  conventions: string[];
}

export function buildLboPrompt(problem: LboProblem): LboPrompt {
  const { solved } = calculateLboAnswer(problem);
  return {
    situation: problem.situation,
    taskText: joinSentences([
      `You hold it for ${formatCount(problem.assumptions.holdYears, 'year')}.`,
      describeTask(problem),
      solved && `That figure counts as correct ${solved.toleranceText}.`,
    ]),
    assumptionRows: buildAssumptionRows(problem),
    conventions: listConventions(problem),
  };
}

function describeTask({ assumptions, task }: LboProblem): string {
  switch (task.type) {
    case 'returns':
      return '**Find your MOIC and IRR.**';
    case 'compareLeverage': {
      const leverage = formatMultiple(calculateLeverage(assumptions));
      return `Compare the debt cases, and **answer with the MOIC and IRR of the ${leverage} case.**`;
    }
    case 'solvePrice':
      return `**Find the MOIC and IRR at the asking multiple, then the highest price, in $M, that earns an IRR of ${formatPercent(task.targetIrr)}.**`;
    case 'solveExitMultiple':
      return `**Find the MOIC and IRR at the base exit multiple, then the exit multiple that earns an IRR of ${formatPercent(task.targetIrr)}.**`;
  }
}
