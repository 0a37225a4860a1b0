import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { type LifecycleEvent } from '@/services/lifecycle/Lifecycle';

/** Calls `listener` each time the app enters the foreground or the background. */
export function useLifecycleEvent(expectedEvent: LifecycleEvent, listener: () => unknown): void {
  const { lifecycle } = useServices();
  const handleEvent = useEffectEvent((event: LifecycleEvent) => {
    if (event === expectedEvent) listener();
  });
  useEffect(() => lifecycle.subscribe((event) => handleEvent(event)), [lifecycle]);
}
