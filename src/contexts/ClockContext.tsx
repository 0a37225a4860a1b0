import { millisecondsInMinute } from 'date-fns/constants';
import { type PropsWithChildren, type ReactElement } from 'react';

import { type CalendarDay, toCalendarDay } from '@/domain/dates/calendarDay';
import { useClock } from '@/hooks/useClock';

import { createRequiredContext } from './createRequiredContext';

const [TimeContext, useCurrentTime] = createRequiredContext<number>('TimeContext');
const [TodayContext, useToday] = createRequiredContext<CalendarDay>('TodayContext');
export { useCurrentTime, useToday };

/** Provides the time and the local day. Both update each minute and on return to the foreground. */
export function ClockProvider({ children }: PropsWithChildren): ReactElement {
  const now = useClock(millisecondsInMinute);

  return (
    <TimeContext value={now}>
      <TodayContext value={toCalendarDay(now)}>{children}</TodayContext>
    </TimeContext>
  );
}
