import { calculateLbo } from '@/domain/lbo/calculateLbo';
import { type LboAssumptions } from '@/domain/lbo/lboAssumptions';
import { type LboProblem } from '@/domain/lbo/lboProblem';
import { applyLeverage, calculateLeverage } from '@/domain/lbo/model/leverage';
import { calculateSourcesAndUses } from '@/domain/lbo/model/sourcesAndUses';
import { formatIrr, formatMultiple } from '@/domain/numbers/formatNumber';

const EXIT_MULTIPLE_OFFSETS = [-2, -1, 0, 1, 2];
const LEVERAGE_OFFSETS = [-1, 0, 1];

interface IrrGridCell {
  irr: number;
  text: string;
  /** True for the cell with the problem's own exit multiple and leverage. */
  isBaseCase: boolean;
}

export interface IrrGrid {
  exitMultipleLabels: string[];
  rows: { leverageLabel: string; cells: IrrGridCell[] }[];
}

/** Omits a leverage that leaves no sponsor equity and an exit multiple that is not positive. */
export function buildIrrGrid({ assumptions }: LboProblem): IrrGrid {
  const baseLeverage = calculateLeverage(assumptions);
  const baseExitMultiple = assumptions.exitMultiple;
  const leverages = LEVERAGE_OFFSETS.map((offset) => baseLeverage + offset).filter((leverage) =>
    isFeasibleLeverage(assumptions, leverage),
  );
  const exitMultiples = EXIT_MULTIPLE_OFFSETS.map((offset) => baseExitMultiple + offset).filter(
    (exitMultiple) => exitMultiple > 0,
  );

  function buildCell(leverage: number, exitMultiple: number): IrrGridCell {
    const { irr } = calculateLbo({ ...applyLeverage(assumptions, leverage), exitMultiple });
    const isBaseCase = leverage === baseLeverage && exitMultiple === baseExitMultiple;
    return { irr, text: formatIrr(irr), isBaseCase };
  }

  return {
    exitMultipleLabels: exitMultiples.map((exitMultiple) => formatMultiple(exitMultiple)),
    rows: leverages.map((leverage) => ({
      leverageLabel: formatMultiple(leverage),
      cells: exitMultiples.map((exitMultiple) => buildCell(leverage, exitMultiple)),
    })),
  };
}

function isFeasibleLeverage(assumptions: LboAssumptions, leverage: number): boolean {
  const { sponsorEquity } = calculateSourcesAndUses(applyLeverage(assumptions, leverage));
  return leverage >= 0 && sponsorEquity > 0;
}
