import { z } from 'zod';

import { lboAssumptionsSchema } from './lboAssumptions';

// These limits keep a serialized problem under 3,000 characters and its tables phone-sized.
const MAX_TITLE_LENGTH = 60;
const MAX_PROSE_LENGTH = 500;
const MAX_TRANCHE_COUNT = 2;
const MAX_COMPARISON_COUNT = 3;

const proseSchema = z
  .string()
  .min(1)
  .max(MAX_PROSE_LENGTH)
  .regex(/^\D*$/, 'Text must contain no digits, because variants reuse it with other figures');

const targetIrrSchema = z.number().positive().max(1);

/** Every task asks for the MOIC and IRR of `assumptions`; the other types add to that. */
const lboTaskSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('returns') }),
  z.object({
    type: z.literal('compareLeverage'),
    /** Debt to entry EBITDA in the cases other than the one in `assumptions`. */
    otherLeverages: z.array(z.number().positive()).min(1).max(MAX_COMPARISON_COUNT),
  }),
  z.object({ type: z.literal('solvePrice'), targetIrr: targetIrrSchema }),
  z.object({ type: z.literal('solveExitMultiple'), targetIrr: targetIrrSchema }),
]);

/** Everything needed to show, grade and solve one paper LBO. An attempt stores a copy. */
export const lboProblemSchema = z.object({
  title: z.string().min(1).max(MAX_TITLE_LENGTH),
  situation: proseSchema,
  takeaway: proseSchema,
  timeLimitSec: z.number().int().positive(),
  task: lboTaskSchema,
  assumptions: lboAssumptionsSchema
    .refine(({ tranches }) => tranches.length >= 1 && tranches.length <= MAX_TRANCHE_COUNT, {
      message: `tranches must contain 1 to ${MAX_TRANCHE_COUNT} items`,
    })
    .refine(({ tranches }) => tranches.every((tranche) => tranche.amount > 0), {
      message: 'Each tranche amount must be positive',
    }),
});

export type LboProblem = z.infer<typeof lboProblemSchema>;
export type LboTask = z.infer<typeof lboTaskSchema>;
