import { z } from 'zod';

/** A stable, readable slug. User progress keys on it. */
export const contentIdSchema = z
  .string()
  .max(100)
  .regex(/^[a-z0-9]+(-[a-z0-9]+)*$/);

export const contentTextSchema = z.string().min(1);
