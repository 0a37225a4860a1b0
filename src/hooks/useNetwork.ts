import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';

export const OFFLINE_MESSAGE = "You're offline";

export function useIsOnline(): boolean {
  const { network } = useServices();
  const [isOnline, setIsOnline] = useState(true);

  useEffect(() => {
    void network.isOnline().then(setIsOnline);
    return network.subscribe(setIsOnline);
  }, [network]);

  return isOnline;
}

/** Calls `listener` each time the connection returns. */
export function useReconnect(listener: () => unknown): void {
  const { network } = useServices();
  const handleChange = useEffectEvent((isOnline: boolean) => {
    if (isOnline) listener();
  });
  useEffect(() => network.subscribe((isOnline) => handleChange(isOnline)), [network]);
}
