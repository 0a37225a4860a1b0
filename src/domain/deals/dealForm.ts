import { z } from 'zod';

import { createNameSchema, lineSchema, noteSchema } from '@/domain/text/textLimits';

import { type DealValues, VERDICTS } from './deal';
import { createFigureSchema, formatFigureInput } from './figureInput';

const amountSchema = createFigureSchema('money').refine(
  (amount) => amount === null || amount >= 0,
  'Enter zero or more.',
);

export const dealFormSchema = z
  .object({
    codeName: createNameSchema('Enter a code name.'),
    industry: lineSchema,
    role: lineSchema,
    revenue: amountSchema,
    ebitda: createFigureSchema('money'),
    growth: createFigureSchema('percent').refine(
      (growth) => growth === null || growth > -1,
      'Enter more than −100%.',
    ),
    enterpriseValue: amountSchema,
    debt: amountSchema,
    thesis: noteSchema,
    risks: noteSchema,
    verdict: z.enum(VERDICTS),
    verdictReason: noteSchema,
  })
  .refine(({ revenue, ebitda }) => revenue === null || ebitda === null || ebitda <= revenue, {
    message: "EBITDA can't be more than revenue.",
    path: ['ebitda'],
  });

export function toDealFormValues(deal: DealValues): z.input<typeof dealFormSchema> {
  return {
    ...deal,
    revenue: formatFigureInput(deal.revenue, 'money'),
    ebitda: formatFigureInput(deal.ebitda, 'money'),
    growth: formatFigureInput(deal.growth, 'percent'),
    enterpriseValue: formatFigureInput(deal.enterpriseValue, 'money'),
    debt: formatFigureInput(deal.debt, 'money'),
  };
}
