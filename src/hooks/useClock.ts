import { useEffect, useState } from 'react';

import { useLifecycleEvent } from './useLifecycleEvent';

/** Returns the time, updated at each multiple of `intervalMs` after `startedAt` and on foreground. */
export function useClock(intervalMs: number, startedAt = 0): number {
  const [now, setNow] = useState(Date.now);

  useLifecycleEvent('foreground', () => setNow(Date.now()));
  useEffect(() => {
    const delay = intervalMs - ((Date.now() - startedAt) % intervalMs);
    const timer = setTimeout(() => setNow(Date.now()), delay);
    return () => clearTimeout(timer);
  }, [intervalMs, now, startedAt]);

  return now;
}
