import { toCalendarDay } from '@/domain/dates/calendarDay';
import { parseTime } from '@tests/support/builders';

import { createCardState } from '../cardState';
import { scheduleCard } from '../scheduleCard';

const TODAY = '2027-01-09';
const LEARNED_STATE = { ease: 2.5, intervalDays: 3, reps: 2, dueDate: TODAY, lapses: 0 };

it.each([
  ['again', 1, 1.96],
  ['hard', 8, 2.36],
  ['good', 8, 2.5],
  ['easy', 10, 2.6],
] as const)('grades %s to interval %i and ease %d', (grade, intervalDays, ease) => {
  expect(scheduleCard(LEARNED_STATE, grade, TODAY)).toMatchObject({ intervalDays, ease });
});

it('sets the due date to today plus the interval', () => {
  expect(scheduleCard(LEARNED_STATE, 'good', TODAY).dueDate).toBe('2027-01-17');
});

it.each([
  [0, 1],
  [1, 3],
])('gives a card with %i reps an interval of %i', (reps, intervalDays) => {
  expect(scheduleCard({ ...LEARNED_STATE, reps }, 'good', TODAY)).toMatchObject({
    intervalDays,
    reps: reps + 1,
  });
});

it('resets the reps and counts a lapse on Again', () => {
  expect(scheduleCard(LEARNED_STATE, 'again', TODAY)).toMatchObject({ reps: 0, lapses: 1 });
});

it('never lowers the ease below 1.3', () => {
  expect(scheduleCard({ ...LEARNED_STATE, ease: 1.4 }, 'again', TODAY).ease).toBe(1.3);
});

it('rounds an exact half up despite floating point', () => {
  const state = { ...LEARNED_STATE, intervalDays: 25, ease: 2.3 };

  expect(scheduleCard(state, 'good', TODAY).intervalDays).toBe(58);
});

it.each([
  ['2027-01-12T20:30', '2027-01-13'],
  ['2026-11-01T00:30', '2026-11-02'],
])('makes a new card graded Good at %s in New York due on %s', (localTime, dueDate) => {
  const today = toCalendarDay(parseTime(localTime));

  expect(scheduleCard(createCardState(today), 'good', today).dueDate).toBe(dueDate);
});
