import { z } from 'zod';

import { balanceSheetSchema } from '@/domain/cases/balanceSheet';
import { caseMetadataSchema } from '@/domain/cases/caseStudy';
import { lboAssumptionsSchema } from '@/domain/lbo/lboAssumptions';
import { countTranches } from '@/domain/lbo/tranches';

const historicalYearSchema = z.strictObject({
  revenue: z.number().positive(),
  ebitda: z.number(),
  capex: z.number(),
});

const baseFrontMatterSchema = z.strictObject({
  ...caseMetadataSchema.shape,
  timeLimitMinutes: z.number().int().positive(),
  assumptions: lboAssumptionsSchema,
  /** In the order of `assumptions.tranches`, then the recap tranche if the deal has one. */
  trancheNames: z.array(z.string().min(1)),
  /** Year 0 revenue and EBITDA come from `assumptions`. `priorYears` is oldest first. */
  history: z.strictObject({ priorYears: z.array(historicalYearSchema), entryCapex: z.number() }),
  /** Named overrides of `assumptions`. A null value removes an optional assumption. */
  sensitivities: z.record(z.string(), z.partialRecord(lboAssumptionsSchema.keyof(), z.unknown())),
  /** Facts outside the model that the text states more than once. */
  evidence: z.record(z.string(), z.string()),
});

export const caseFrontMatterSchema = z
  .discriminatedUnion('format', [
    baseFrontMatterSchema.extend({
      format: z.literal('threeStatement'),
      openingBalanceSheet: balanceSheetSchema,
    }),
    baseFrontMatterSchema.extend({
      format: z.enum(['simple', 'memo']),
      openingBalanceSheet: z.never().optional(),
    }),
  ])
  .refine(({ trancheNames, assumptions }) => trancheNames.length === countTranches(assumptions), {
    message: 'trancheNames must name every tranche, including a recap',
    path: ['trancheNames'],
  });

export type CaseFrontMatter = z.infer<typeof caseFrontMatterSchema>;
