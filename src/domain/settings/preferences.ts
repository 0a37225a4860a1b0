import { z } from 'zod';

import { FIRM_CATEGORIES } from '@/domain/firms/firm';

export const MIN_DAILY_GOAL = 5;
export const MAX_DAILY_GOAL = 100;

/** The settings that follow the candidate across devices. */
export const preferencesSchema = z.object({
  dailyGoal: z.int().min(MIN_DAILY_GOAL).max(MAX_DAILY_GOAL),
  targetCategories: z.array(z.enum(FIRM_CATEGORIES)),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = { dailyGoal: 20, targetCategories: [] };
