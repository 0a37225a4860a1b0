import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A local calendar day as `YYYY-MM-DD`. Days sort and compare as strings. */
export type CalendarDay = string;

/** Returns the local day that contains `time`, in epoch milliseconds. */
export function toCalendarDay(time: number | Date): CalendarDay {
  return lightFormat(time, 'yyyy-MM-dd');
}

/** Returns the local start of `day`, in epoch milliseconds. */
export function getDayStart(day: CalendarDay): number {
  return parseISO(day).getTime();
}

export function addCalendarDays(day: CalendarDay, dayCount: number): CalendarDay {
  return toCalendarDay(addDays(getDayStart(day), dayCount));
}
