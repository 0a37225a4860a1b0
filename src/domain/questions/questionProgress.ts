import { z } from 'zod';

export const RATINGS = ['weak', 'ok', 'strong'] as const;
export type Rating = (typeof RATINGS)[number];

/** The rating and bookmark of a question. `id` is the question's id. */
export const questionProgressSchema = z.object({
  id: z.string(),
  rating: z.enum(RATINGS).nullable(),
  bookmarked: z.boolean(),
});

/** A separate record, so that opening a question never overwrites a rating from another device. */
export const questionViewSchema = z.object({ id: z.string(), lastSeenAt: z.int() });
