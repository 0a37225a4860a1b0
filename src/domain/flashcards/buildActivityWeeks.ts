import { startOfWeek } from 'date-fns/startOfWeek';

import { splitIntoChunks } from '@/domain/collections/collections';
import {
  addCalendarDays,
  type CalendarDay,
  getDayStart,
  toCalendarDay,
} from '@/domain/dates/calendarDay';

/** Lists the daily review counts of the last `weekCount` weeks, each from Monday, ending today. */
export function buildActivityWeeks(
  reviewCounts: ReadonlyMap<CalendarDay, number>,
  today: CalendarDay,
  weekCount: number,
): number[][] {
  const monday = toCalendarDay(startOfWeek(getDayStart(today), { weekStartsOn: 1 }));
  const counts: number[] = [];
  for (
    let day = addCalendarDays(monday, -7 * (weekCount - 1));
    day <= today;
    day = addCalendarDays(day, 1)
  ) {
    counts.push(reviewCounts.get(day) ?? 0);
  }
  return splitIntoChunks(counts, 7);
}
