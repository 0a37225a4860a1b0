import { buildAnsweredAttempt, getPaperLbo } from '@/domain/lbo/__tests__/lboFixtures';
import { findMistake } from '@/domain/lbo/attempts/findMistake';

const INCORRECT_ATTEMPT = buildAnsweredAttempt({ answerIrr: 0.3 });

describe('findMistake', () => {
  it('reports the first amount that differs', () => {
    const amounts = { equityCheck: 500, exitEbitda: 140, exitEquity: 1100 };

    expect(findMistake(INCORRECT_ATTEMPT, amounts)).toEqual({
      stepId: 'ebitda',
      message: 'Exit EBITDA: you had $140M, and it should be $150M.',
    });
  });

  it('skips blank amounts before one that differs', () => {
    const amounts = { equityCheck: null, cumulativeFreeCashFlow: 262.5 };

    expect(findMistake(INCORRECT_ATTEMPT, amounts)?.stepId).toBe('freeCashFlow');
  });

  it('selects the first blank step when the entered amounts match', () => {
    const amounts = { equityCheck: 500, exitEbitda: 150 };

    expect(findMistake(INCORRECT_ATTEMPT, amounts)?.stepId).toBe('freeCashFlow');
  });

  it('selects the returns step when every amount matches within its tolerance', () => {
    const amounts = {
      equityCheck: 500,
      exitEbitda: 150,
      cumulativeFreeCashFlow: 240,
      exitEquity: 1240,
    };

    expect(findMistake(INCORRECT_ATTEMPT, amounts)?.stepId).toBe('returns');
  });

  it('selects the back-solve step when only the solved quantity is incorrect', () => {
    const problem = getPaperLbo('solve-price');
    const attempt = { problem, answerIrr: 0.15, answerMoic: 2, answerSolved: 297 };
    const amounts = {
      equityCheck: 360,
      exitEbitda: 90,
      cumulativeFreeCashFlow: 140,
      exitEquity: 740,
    };

    expect(findMistake(attempt, amounts)?.stepId).toBe('backSolve');
  });

  it('compares the equity check net of rollover', () => {
    const attempt = buildAnsweredAttempt({ problem: getPaperLbo('pik-rollover') });

    expect(findMistake(attempt, { equityCheck: 750 })?.message).toBe(
      'Equity check, after rollover: you had $750M, and it should be $600M.',
    );
  });

  it('returns null when no amount is entered', () => {
    expect(findMistake(INCORRECT_ATTEMPT, {})).toBeNull();
  });
});
