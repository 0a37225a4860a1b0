import { z } from 'zod';

import { contentTextSchema } from '@/domain/content/contentFields';

/** Plain text items whose only markup is `**bold**`. */
const itemListSchema = z.array(contentTextSchema).min(1);

/** Amounts are in millions and `irr` is a fraction. */
const answerKeySchema = z.object({
  sponsorEquity: z.number(),
  yearOneFreeCashFlow: z.number(),
  exitNetDebt: z.number(),
  moic: z.number(),
  irr: z.number(),
});

export const caseMetadataSchema = z.object({
  id: z.string().regex(/^case(-[a-z0-9]+)+$/),
  title: contentTextSchema,
  industry: contentTextSchema,
  summary: contentTextSchema,
  free: z.boolean(),
});

const baseCaseSchema = caseMetadataSchema.extend({
  timeLimitSec: z.number().int().positive(),
  /** Markdown. */
  scenario: contentTextSchema,
  deliverables: itemListSchema,
  strongAnswer: itemListSchema,
  mistakes: itemListSchema,
});

export const caseStudySchema = z.discriminatedUnion('format', [
  baseCaseSchema.extend({
    format: z.enum(['threeStatement', 'simple']),
    answerKey: answerKeySchema,
    /** Markdown tables of the solution's projected statements. */
    statements: contentTextSchema,
  }),
  baseCaseSchema.extend({ format: z.literal('memo') }),
]);

export type CaseStudy = z.infer<typeof caseStudySchema>;
export type AnswerKey = z.infer<typeof answerKeySchema>;
export type ModelingCase = Exclude<CaseStudy, { format: 'memo' }>;
type CaseFormat = CaseStudy['format'];

/** In display order, the shortest format first. */
export const CASE_FORMATS: readonly CaseFormat[] = ['simple', 'threeStatement', 'memo'];

export const CASE_FORMAT_LABELS: Record<CaseFormat, string> = {
  simple: 'Simple-form LBO',
  threeStatement: 'Full 3-statement LBO',
  memo: 'Investment memo',
};
