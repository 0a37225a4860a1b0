import { getElapsedSeconds } from '../getElapsedSeconds';

it('rounds down to whole seconds', () => {
  expect(getElapsedSeconds(1000, 3999)).toBe(2);
});

it('returns 0 when now is before startedAt', () => {
  expect(getElapsedSeconds(5000, 1000)).toBe(0);
});
