import { PAPER_LBOS } from '@/domain/lbo/__tests__/lboFixtures';
import {
  countSolvedLbos,
  findNextLbo,
  getAttemptStatus,
  listLboProgress,
} from '@/domain/lbo/attempts/lboProgress';
import {
  buildGradedAttempt,
  buildRunningAttempt,
  buildSubmittedAttempt,
} from '@tests/support/lboAttempts';

describe('getAttemptStatus', () => {
  it.each([
    ['running', buildRunningAttempt()],
    ['awaitingAnswer', buildSubmittedAttempt()],
    ['unanswered', buildSubmittedAttempt({ isAnswered: true })],
    ['timedOut', buildSubmittedAttempt({ timedOut: true })],
    ['correct', buildGradedAttempt()],
    ['correctAfterTimeout', buildGradedAttempt({ timedOut: true })],
    ['incorrect', buildGradedAttempt({ answerMoic: 3 })],
  ])('returns %s', (expected, attempt) => {
    expect(getAttemptStatus(attempt)).toBe(expected);
  });
});

describe('findNextLbo', () => {
  it('returns the first unsolved prompt', () => {
    const progressList = listLboProgress(PAPER_LBOS, [buildGradedAttempt()]);

    expect(findNextLbo(progressList)?.paperLbo.id).toBe('paper-lbo-growth-and-fees');
  });

  it('prefers a prompt with a running attempt', () => {
    const progressList = listLboProgress(PAPER_LBOS, [
      buildRunningAttempt({ lboId: 'paper-lbo-cash-sweep' }),
    ]);

    expect(findNextLbo(progressList)?.paperLbo.id).toBe('paper-lbo-cash-sweep');
  });
});

describe('countSolvedLbos', () => {
  it('counts a correct variant', () => {
    const progressList = listLboProgress(PAPER_LBOS, [buildGradedAttempt({ isVariant: true })]);

    expect(countSolvedLbos(progressList)).toBe(1);
  });

  it('excludes a correct answer after a timeout', () => {
    const progressList = listLboProgress(PAPER_LBOS, [buildGradedAttempt({ timedOut: true })]);

    expect(countSolvedLbos(progressList)).toBe(0);
  });
});
