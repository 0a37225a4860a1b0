import { addCalendarDays, type CalendarDay } from '@/domain/dates/calendarDay';

/** Counts the consecutive days with a review that end today or yesterday. */
export function countStreakDays(
  reviewCounts: ReadonlyMap<CalendarDay, number>,
  today: CalendarDay,
): number {
  let day = reviewCounts.get(today) ? today : addCalendarDays(today, -1);
  let dayCount = 0;
  while (reviewCounts.get(day)) {
    dayCount += 1;
    day = addCalendarDays(day, -1);
  }
  return dayCount;
}
