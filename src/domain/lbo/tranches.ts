import { type LboAssumptions, type Tranche } from './lboAssumptions';

export function isPikTranche(tranche: Tranche): boolean {
  return tranche.pikInterestRate > 0;
}

/** Counts the tranches at closing, plus the recap tranche if the deal has one. */
export function countTranches({ tranches, dividendRecap }: LboAssumptions): number {
  return tranches.length + (dividendRecap ? 1 : 0);
}

/** Names `tranches[index]`. The index after the last tranche is the recap tranche. */
export function getTrancheName(tranches: readonly Tranche[], index: number): string {
  const tranche = tranches[index];
  if (!tranche) return 'Recap loan';
  if (isPikTranche(tranche)) return 'PIK note';
  return index === 0 ? 'Term loan' : 'Junior loan';
}
