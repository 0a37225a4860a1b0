import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

import { type CalendarDay, getDayStart } from './calendarDay';

const HALF_YEAR_DAYS = 182;

const RELATIVE_DAY_LABELS = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
]);

/** Formats `time` as `Jan 14`, with the year when it is half a year or more from `now`. */
export function formatDate(time: number, now: number): string {
  const isNear = Math.abs(differenceInCalendarDays(time, now)) < HALF_YEAR_DAYS;
  return format(time, isNear ? 'MMM d' : 'MMM d, yyyy');
}

/** Formats a calendar day as `formatDate` does. The result is the same in every time zone. */
export function formatDay(day: CalendarDay, now: number): string {
  return formatDate(getDayStart(day), now);
}

/** Formats `time` as `Today`, `Tomorrow`, `Yesterday` or a date. */
function formatRelativeDate(time: number, now: number): string {
  return RELATIVE_DAY_LABELS.get(differenceInCalendarDays(time, now)) ?? formatDate(time, now);
}

/** Formats `time` as `4:30 PM`. */
export function formatTime(time: number): string {
  return format(time, 'h:mm a');
}

/** Formats `time` as `Today, 4:30 PM` or `Jan 14, 9:00 AM`. */
export function formatDateTime(time: number, now: number): string {
  return `${formatRelativeDate(time, now)}, ${formatTime(time)}`;
}

/** Formats `time` as `Saturday, January 9`. */
export function formatLongDate(time: number): string {
  return format(time, 'EEEE, MMMM d');
}
