import { countStreakDays } from '../countStreakDays';

it.each([
  ['ends today', { '2027-01-08': 3, '2027-01-09': 1 }, 2],
  ['ends yesterday', { '2027-01-07': 3, '2027-01-08': 1 }, 2],
  ['ended two days ago', { '2027-01-07': 3 }, 0],
  ['has a gap', { '2027-01-07': 3, '2027-01-09': 1 }, 1],
  ['has a day whose only review was undone', { '2027-01-08': 0, '2027-01-09': 1 }, 1],
])('counts a streak that %s', (_description, reviewCounts, dayCount) => {
  expect(countStreakDays(new Map(Object.entries(reviewCounts)), '2027-01-09')).toBe(dayCount);
});
