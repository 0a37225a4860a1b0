export const VERDICTS = ['yes', 'no', 'undecided'] as const;
/** The answer to "Would you invest?". */
export type Verdict = (typeof VERDICTS)[number];

export const VERDICT_LABELS: Record<Verdict, string> = {
  yes: 'Yes',
  no: 'No',
  undecided: 'Undecided',
};

/** Amounts are in millions, and `growth` is a fraction. A figure that is not entered is null. */
export interface DealFigures {
  revenue: number | null;
  ebitda: number | null;
  growth: number | null;
  enterpriseValue: number | null;
  debt: number | null;
}

/** Optional text fields hold an empty string when they are not set. */
export interface DealValues extends DealFigures {
  codeName: string;
  industry: string;
  role: string;
  thesis: string;
  risks: string;
  verdict: Verdict;
  verdictReason: string;
}

/** The editable assumptions of "As an LBO". Rates are fractions. */
export interface LboInputs {
  holdYears: number;
  exitMultiple: number;
  growth: number;
  exitMargin: number;
  leverage: number;
  interestRate: number;
  capexRatio: number;
}

export interface Deal extends DealValues {
  id: string;
  /** Only the inputs that the candidate changed, so that the others follow the deal's figures. */
  lboOverrides: Partial<LboInputs>;
}

export const EMPTY_DEAL_VALUES: DealValues = {
  codeName: '',
  industry: '',
  role: '',
  revenue: null,
  ebitda: null,
  growth: null,
  enterpriseValue: null,
  debt: null,
  thesis: '',
  risks: '',
  verdict: 'undecided',
  verdictReason: '',
};
