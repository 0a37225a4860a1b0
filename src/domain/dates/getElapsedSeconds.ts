import { differenceInSeconds } from 'date-fns/differenceInSeconds';

/** Returns the whole seconds since `startedAt`, or 0 if the device clock has moved before it. */
export function getElapsedSeconds(startedAt: number, now: number): number {
  return Math.max(0, differenceInSeconds(now, startedAt));
}
