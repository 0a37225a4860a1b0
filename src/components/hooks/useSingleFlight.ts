import { useRef } from 'react';

/**
 * Wraps `handler` so that calls are ignored while the promise from its last call is pending.
 * A double tap therefore saves once.
 */
export function useSingleFlight<Arguments extends unknown[]>(
  handler: (...parameters: Arguments) => unknown,
): (...parameters: Arguments) => void {
  const isPendingRef = useRef(false);

  return (...parameters) => {
    if (isPendingRef.current) return;
    const result = handler(...parameters);
    if (!(result instanceof Promise)) return;
    isPendingRef.current = true;
    void result.finally(() => {
      isPendingRef.current = false;
    });
  };
}
