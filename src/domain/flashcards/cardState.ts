import { z } from 'zod';

import { type CalendarDay } from '@/domain/dates/calendarDay';

export const GRADES = ['again', 'hard', 'good', 'easy'] as const;
export type Grade = (typeof GRADES)[number];

export const MIN_EASE = 1.3;
const INITIAL_EASE = 2.5;

const cardStateSchema = z.object({
  ease: z.number().min(MIN_EASE),
  intervalDays: z.int().nonnegative(),
  reps: z.int().nonnegative(),
  dueDate: z.iso.date(),
  lapses: z.int().nonnegative(),
});
export type CardState = z.infer<typeof cardStateSchema>;

/** The stored schedule of a card that has been reviewed. `id` is the card's id. */
export const cardProgressSchema = cardStateSchema.extend({
  id: z.string(),
  lastMissedOn: z.iso.date().nullable(),
});
export type CardProgress = z.infer<typeof cardProgressSchema>;

/** One installation's review count for one day. Counts are summed across installations on read. */
export const dailyReviewSchema = z.object({
  id: z.string(),
  date: z.iso.date(),
  reviewed: z.int().nonnegative(),
});

export function createCardState(today: CalendarDay): CardState {
  return { ease: INITIAL_EASE, intervalDays: 0, reps: 0, dueDate: today, lapses: 0 };
}
