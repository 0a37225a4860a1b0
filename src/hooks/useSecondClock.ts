import { useEffect, useState } from 'react';

import { useLifecycleEvent } from './useLifecycleEvent';

const TICK_INTERVAL_MS = 1000;

/**
 * Returns the time, updated as each whole second since `startedAt` passes. Call it in the timer's
 * own component, so that a tick re-renders nothing else.
 */
export function useSecondClock(startedAt: number): number {
  const [now, setNow] = useState(Date.now);

  useLifecycleEvent('foreground', () => setNow(Date.now()));
  useEffect(() => {
    const delay = TICK_INTERVAL_MS - ((Date.now() - startedAt) % TICK_INTERVAL_MS);
    const timer = setTimeout(() => setNow(Date.now()), delay);
    return () => clearTimeout(timer);
  }, [now, startedAt]);

  return now;
}
