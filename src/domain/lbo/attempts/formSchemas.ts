import { z } from 'zod';

import { createNumberSchema } from '@/domain/numbers/createNumberSchema';
import { type NumberUnit } from '@/domain/numbers/parseNumberInput';

import { type LboAnswers } from './answerParts';
import { type CheckpointId } from './checkpoints';
import { type CheckpointAmounts } from './findMistake';

type AnswerInputs = Record<keyof LboAnswers, string>;
export type CheckpointInputs = Record<CheckpointId, string>;

function hasAnyValue(values: Record<string, number | null>): boolean {
  return Object.values(values).some((value) => value !== null);
}

/** `solvedUnit` is omitted unless the task is a back-solve, and `answerSolved` then stays blank. */
export function createAnswerFormSchema(
  solvedUnit: NumberUnit = 'money',
): z.ZodType<LboAnswers, AnswerInputs> {
  return z
    .object({
      answerIrr: createNumberSchema('percent'),
      answerMoic: createNumberSchema('multiple'),
      answerSolved: createNumberSchema(solvedUnit),
    })
    .refine(hasAnyValue, { path: ['answerIrr'], message: 'Enter an answer, or tap Skip.' });
}

export const checkpointFormSchema: z.ZodType<CheckpointAmounts, CheckpointInputs> = z
  .object({
    equityCheck: createNumberSchema('money'),
    exitEbitda: createNumberSchema('money'),
    cumulativeFreeCashFlow: createNumberSchema('money'),
    exitEquity: createNumberSchema('money'),
  })
  .refine(hasAnyValue, { path: ['equityCheck'], message: 'Enter at least one of your figures.' });
