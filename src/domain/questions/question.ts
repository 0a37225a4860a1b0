import { z } from 'zod';

import { contentIdSchema, contentTextSchema } from '@/domain/content/contentFields';

export const TRACKS = ['pe', 'ib'] as const;
export type Track = (typeof TRACKS)[number];

export const TRACK_LABELS: Record<Track, string> = {
  pe: 'PE Recruiting',
  ib: 'IB Fundamentals',
};

export const TRACK_CATEGORIES = {
  pe: ['fit-story', 'lbo-technicals', 'accounting-valuation', 'deal-discussion', 'markets'],
  ib: [
    'accounting',
    'enterprise-value',
    'valuation',
    'dcf',
    'merger-models',
    'lbo-modeling',
    'brain-teasers',
  ],
} as const;

export const QUESTION_CATEGORIES = [...TRACK_CATEGORIES.pe, ...TRACK_CATEGORIES.ib] as const;
export type QuestionCategory = (typeof QUESTION_CATEGORIES)[number];

export const QUESTION_CATEGORY_LABELS: Record<QuestionCategory, string> = {
  'fit-story': 'Fit & story',
  'lbo-technicals': 'LBO technicals',
  'accounting-valuation': 'Accounting & valuation',
  'deal-discussion': 'Deal discussion',
  markets: 'Markets',
  accounting: 'Accounting',
  'enterprise-value': 'Enterprise value',
  valuation: 'Valuation',
  dcf: 'DCF',
  'merger-models': 'Merger models',
  'lbo-modeling': 'LBO modeling',
  'brain-teasers': 'Brain teasers',
};

export const questionSchema = z.object({
  id: contentIdSchema,
  track: z.enum(TRACKS),
  category: z.enum(QUESTION_CATEGORIES),
  prompt: contentTextSchema,
  /** Markdown: paragraphs and bold text. */
  modelAnswer: contentTextSchema,
  keyPoints: z.array(contentTextSchema).min(3).max(5),
  mistakes: z.array(contentTextSchema).min(2).max(4),
  followUp: z.object({ prompt: contentTextSchema, answer: contentTextSchema }),
  difficulty: z.enum(['core', 'intermediate', 'advanced']),
  free: z.boolean(),
});
export type Question = z.infer<typeof questionSchema>;

/** Fit and deal answers are written in the first person, about fictional people and companies. */
export function hasExampleAnswer({ category }: Question): boolean {
  return category === 'fit-story' || category === 'deal-discussion';
}
