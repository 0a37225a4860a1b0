import {
  getAttemptCompletion,
  getRemainingSeconds,
  isAttemptExpired,
} from '@/domain/lbo/attempts/attemptTimer';

const ATTEMPT = { startedAt: 1_000_000, problem: { timeLimitSec: 600 } };

describe('getRemainingSeconds', () => {
  it.each([
    ['at startedAt', 1_000_000, 600],
    ['10 s before the deadline', 1_590_000, 10],
    ['1 ms before the deadline', 1_599_999, 1],
    ['at the deadline', 1_600_000, 0],
    ['after the deadline', 9_000_000, 0],
    ['before startedAt', 0, 600],
  ])('%s (%d) returns %d', (_description, now, expected) => {
    expect(getRemainingSeconds(ATTEMPT, now)).toBe(expected);
  });
});

describe('isAttemptExpired', () => {
  it('is false 1 ms before the deadline', () => {
    expect(isAttemptExpired(ATTEMPT, 1_599_999)).toBe(false);
  });

  it('is true at the deadline', () => {
    expect(isAttemptExpired(ATTEMPT, 1_600_000)).toBe(true);
  });
});

describe('getAttemptCompletion', () => {
  it('records the elapsed whole seconds before the deadline', () => {
    expect(getAttemptCompletion(ATTEMPT, 1_138_900)).toEqual({
      finishedAt: 1_138_900,
      durationSec: 138,
      timedOut: false,
    });
  });

  it('records a timeout at the deadline however late it is observed', () => {
    expect(getAttemptCompletion(ATTEMPT, 9_000_000)).toEqual({
      finishedAt: 1_600_000,
      durationSec: 600,
      timedOut: true,
    });
  });

  it('never finishes before startedAt', () => {
    expect(getAttemptCompletion(ATTEMPT, 0)).toMatchObject({
      finishedAt: 1_000_000,
      durationSec: 0,
    });
  });
});
