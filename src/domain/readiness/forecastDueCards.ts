import { addCalendarDays, type CalendarDay } from '@/domain/dates/calendarDay';
import { type CardState } from '@/domain/flashcards/cardState';

const FORECAST_DAY_COUNT = 7;

/** Counts the cards due on each of the next 7 days. Overdue cards count toward `today`. */
export function forecastDueCards(
  schedules: readonly CardState[],
  today: CalendarDay,
): { day: CalendarDay; cardCount: number }[] {
  const dueDays = schedules.map(({ dueDate }) => (dueDate < today ? today : dueDate));
  return Array.from({ length: FORECAST_DAY_COUNT }, (_, dayOffset) => {
    const day = addCalendarDays(today, dayOffset);
    return { day, cardCount: dueDays.filter((dueDay) => dueDay === day).length };
  });
}
