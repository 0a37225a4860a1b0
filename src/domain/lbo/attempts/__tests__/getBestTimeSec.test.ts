import { buildAnsweredAttempt } from '@/domain/lbo/__tests__/lboFixtures';
import { getBestTimeSec } from '@/domain/lbo/attempts/getBestTimeSec';

const CORRECT_ATTEMPT = {
  ...buildAnsweredAttempt(),
  isVariant: false,
  finishedAt: 1_300_000,
  durationSec: 300,
  timedOut: false,
};

describe('getBestTimeSec', () => {
  it('returns the shortest duration of the correct attempts', () => {
    expect(getBestTimeSec([CORRECT_ATTEMPT, { ...CORRECT_ATTEMPT, durationSec: 240 }])).toBe(240);
  });

  it.each([
    ['an incorrect attempt', { answerMoic: 3 }],
    ['a timed-out attempt', { timedOut: true }],
    ['a variant', { isVariant: true }],
    ['an unfinished attempt', { finishedAt: null }],
  ])('ignores %s', (_description, overrides) => {
    expect(getBestTimeSec([{ ...CORRECT_ATTEMPT, ...overrides }])).toBeNull();
  });
});
