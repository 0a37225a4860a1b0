import { type SolutionTable } from './solutionTable';

export type SolutionStepId =
  | 'equityCheck'
  | 'ebitda'
  | 'freeCashFlow'
  | 'netDebt'
  | 'exit'
  | 'returns'
  | 'backSolve'
  | 'leverageComparison';

export interface SolutionStep {
  id: SolutionStepId;
  /** Not numbered. */
  title: string;
  /** Contains **bold** spans. */
  text: string;
  table?: SolutionTable;
  /** Plain text. */
  shortcut: string;
}
