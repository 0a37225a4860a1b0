import { useClock } from './useClock';

const TICK_INTERVAL_MS = 1000;

/**
 * Returns the time, updated as each whole second since `startedAt` passes. Call it in the timer's
 * own component, so that a tick re-renders nothing else.
 */
export function useSecondClock(startedAt: number): number {
  return useClock(TICK_INTERVAL_MS, startedAt);
}
