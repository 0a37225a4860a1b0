import type { Tranche } from './lboAssumptions';

export function isPikTranche(tranche: Tranche): boolean {
  return tranche.pikInterestRate > 0;
}

/** Names `tranches[index]`. The index after the last tranche is the recap tranche. */
export function getTrancheName(tranches: readonly Tranche[], index: number): string {
  const tranche = tranches[index];
  if (!tranche) {
    return 'Recap loan';
  }
  if (isPikTranche(tranche)) {
    return 'PIK note';
  }
  return index === 0 ? 'Term loan' : 'Junior loan';
}
