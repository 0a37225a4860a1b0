import { useEffect, useEffectEvent, useState } from 'react';

import {
  expireLboAttempts,
  getNextLboDeadline,
} from '@/database/repositories/lboAttemptRepository';

import { useDatabaseMutation } from './useDatabaseMutation';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useLifecycleEvent } from './useLifecycleEvent';

/** Stores each running attempt as timed out at its deadline, or at once if that has passed. */
export function useLboAttemptExpiry(): void {
  const deadline = useDatabaseQuery(['lboDeadline'], ['lboAttempts'], getNextLboDeadline) ?? null;
  const expireAttempts = useDatabaseMutation(['lboAttempts'], expireLboAttempts);
  const handleDeadline = useEffectEvent(expireAttempts);

  // Timers are suspended in the background, so the delay is recalculated on each return.
  const [foregroundCount, setForegroundCount] = useState(0);
  useLifecycleEvent('foreground', () => setForegroundCount((count) => count + 1));

  useEffect(() => {
    if (deadline === null) return;
    const timer = setTimeout(() => handleDeadline(deadline), Math.max(0, deadline - Date.now()));
    return () => clearTimeout(timer);
  }, [deadline, foregroundCount]);
}
