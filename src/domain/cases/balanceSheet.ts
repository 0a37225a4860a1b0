import { z } from 'zod';

import { sumValues } from '@/domain/numbers/sumValues';

const amountSchema = z.number().nonnegative();
const amountsByLabelSchema = z.record(z.string(), amountSchema);

/** Amounts are in millions. Working capital accounts are keyed by their display label. */
export const balanceSheetSchema = z.strictObject({
  cash: amountSchema,
  workingCapitalAssets: amountsByLabelSchema,
  fixedAssets: amountSchema,
  goodwill: amountSchema,
  workingCapitalLiabilities: amountsByLabelSchema,
  otherLiabilities: amountSchema,
  debt: amountSchema,
  equity: z.number(),
});

export type BalanceSheet = z.infer<typeof balanceSheetSchema>;

export function sumAssets(sheet: BalanceSheet): number {
  const workingCapitalAssets = sumValues(Object.values(sheet.workingCapitalAssets));
  return sheet.cash + workingCapitalAssets + sheet.fixedAssets + sheet.goodwill;
}

export function sumLiabilitiesAndEquity(sheet: BalanceSheet): number {
  return sumOperatingLiabilities(sheet) + sheet.debt + sheet.equity;
}

/** Returns the book value that a cash-free, debt-free buyer acquires, excluding goodwill. */
export function calculateNetAssetsAcquired(sheet: BalanceSheet): number {
  return sumAssets(sheet) - sheet.cash - sheet.goodwill - sumOperatingLiabilities(sheet);
}

function sumOperatingLiabilities(sheet: BalanceSheet): number {
  return sumValues(Object.values(sheet.workingCapitalLiabilities)) + sheet.otherLiabilities;
}
