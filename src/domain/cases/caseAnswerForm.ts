import { z } from 'zod';

import { createNumberSchema } from '@/domain/numbers/createNumberSchema';

export const caseAnswerFormSchema = z.object({
  sponsorEquity: createNumberSchema('money'),
  yearOneFreeCashFlow: createNumberSchema('money'),
  exitNetDebt: createNumberSchema('money'),
  moic: createNumberSchema('multiple'),
  irr: createNumberSchema('percent'),
});

export const BLANK_ANSWER_TEXTS: z.input<typeof caseAnswerFormSchema> = {
  sponsorEquity: '',
  yearOneFreeCashFlow: '',
  exitNetDebt: '',
  moic: '',
  irr: '',
};
