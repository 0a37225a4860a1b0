import { buildActivityWeeks } from '../buildActivityWeeks';

it('starts each week on Monday and ends the last one today', () => {
  const reviewCounts = new Map([
    ['2026-12-28', 4],
    ['2027-01-06', 9],
  ]);

  expect(buildActivityWeeks(reviewCounts, '2027-01-06', 2)).toEqual([
    [4, 0, 0, 0, 0, 0, 0],
    [0, 0, 9],
  ]);
});
