import { addCalendarDays, type CalendarDay } from '@/domain/dates/calendarDay';

import { type CardState, type Grade, MIN_EASE } from './cardState';

const QUALITY_BY_GRADE: Record<Grade, number> = { again: 1, hard: 3, good: 4, easy: 5 };
const MIN_PASSING_QUALITY = 3;
const EASY_MULTIPLIER = 1.3;

/** Rounds `days × factor` in integer hundredths, so that an exact half always rounds up. */
function scaleInterval(days: number, factor: number): number {
  return Math.round((days * Math.round(factor * 100)) / 100);
}

function getPassingInterval({ reps, intervalDays, ease }: CardState): number {
  if (reps === 0) return 1;
  if (reps === 1) return 3;
  return scaleInterval(intervalDays, ease);
}

function getNextEase(ease: number, quality: number): number {
  const nextEase = ease + 0.1 - (5 - quality) * (0.08 + (5 - quality) * 0.02);
  return Math.max(MIN_EASE, Math.round(nextEase * 100) / 100);
}

/** Returns the state after a review, by SM-2. The interval uses the ease from before the review. */
export function scheduleCard(state: CardState, grade: Grade, today: CalendarDay): CardState {
  const quality = QUALITY_BY_GRADE[grade];
  const isLapse = quality < MIN_PASSING_QUALITY;
  const baseInterval = isLapse ? 1 : getPassingInterval(state);
  const intervalDays =
    grade === 'easy' ? scaleInterval(baseInterval, EASY_MULTIPLIER) : baseInterval;

  return {
    ...state,
    ease: getNextEase(state.ease, quality),
    intervalDays,
    reps: isLapse ? 0 : state.reps + 1,
    lapses: isLapse ? state.lapses + 1 : state.lapses,
    dueDate: addCalendarDays(today, intervalDays),
  };
}
