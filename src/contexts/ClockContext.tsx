import { millisecondsInMinute } from 'date-fns/constants';
import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';

import { type CalendarDay, toCalendarDay } from '@/domain/dates/calendarDay';
import { useLifecycleEvent } from '@/hooks/useLifecycleEvent';

import { createRequiredContext } from './createRequiredContext';

const [TimeContext, useCurrentTime] = createRequiredContext<number>('TimeContext');
const [TodayContext, useToday] = createRequiredContext<CalendarDay>('TodayContext');
export { useCurrentTime, useToday };

/** Provides the time and the local day. Both update each minute and on return to the foreground. */
export function ClockProvider({ children }: PropsWithChildren): ReactElement {
  const [now, setNow] = useState(Date.now);

  useLifecycleEvent('foreground', () => setNow(Date.now()));
  useEffect(() => {
    const delay = millisecondsInMinute - (Date.now() % millisecondsInMinute);
    const timer = setTimeout(() => setNow(Date.now()), delay);
    return () => clearTimeout(timer);
  }, [now]);

  return (
    <TimeContext value={now}>
      <TodayContext value={toCalendarDay(now)}>{children}</TodayContext>
    </TimeContext>
  );
}
