import { z } from 'zod';

const MAX_HOLD_YEARS = 10;

const amountSchema = z.number().nonnegative();
const fractionSchema = z.number().min(0).max(1);
const marginSchema = fractionSchema.positive();

const annualCostSchema = z.union([
  z.strictObject({ amount: amountSchema }),
  z.strictObject({ revenueRatio: fractionSchema }),
]);

const trancheSchema = z.object({
  amount: amountSchema,
  cashInterestRate: fractionSchema,
  pikInterestRate: fractionSchema,
});

const dividendRecapSchema = z.object({
  year: z.number().int().positive(),
  amount: z.number().positive(),
  cashInterestRate: fractionSchema,
});

/** Inputs of `calculateLbo`. Amounts are in millions and rates are fractions. */
export const lboAssumptionsSchema = z
  .object({
    holdYears: z.number().int().min(1).max(MAX_HOLD_YEARS),
    entryRevenue: z.number().positive(),
    revenueGrowth: z.union([
      z.strictObject({ amount: z.number() }),
      z.strictObject({ rate: z.number().gt(-1) }),
    ]),
    entryMargin: marginSchema,
    exitMargin: marginSchema,
    entryMultiple: z.number().positive(),
    exitMultiple: z.number().positive(),
    fees: amountSchema,
    rolloverEquity: amountSchema,
    /** In repayment order. */
    tranches: z.array(trancheSchema),
    cashPolicy: z.enum(['accumulate', 'sweep']),
    depreciation: annualCostSchema,
    capex: annualCostSchema,
    workingCapitalIncrease: z.union([
      z.strictObject({ amount: z.number() }),
      z.strictObject({ revenueChangeRatio: z.number() }),
    ]),
    taxRate: fractionSchema,
    dividendRecap: dividendRecapSchema.optional(),
  })
  .refine(({ dividendRecap, holdYears }) => !dividendRecap || dividendRecap.year <= holdYears, {
    message: 'dividendRecap.year must not exceed holdYears',
    path: ['dividendRecap', 'year'],
  });

export type LboAssumptions = z.infer<typeof lboAssumptionsSchema>;
export type AnnualCost = z.infer<typeof annualCostSchema>;
export type Tranche = z.infer<typeof trancheSchema>;
