import {
  buildAnsweredAttempt,
  buildProblem,
  getPaperLbo,
} from '@/domain/lbo/__tests__/lboFixtures';
import { gradeAttempt } from '@/domain/lbo/attempts/gradeAttempt';

describe('gradeAttempt', () => {
  it.each([
    [2.39, 'incorrect'],
    [2.4, 'correct'],
    [2.6, 'correct'],
    [2.61, 'incorrect'],
  ])('grades a MOIC of %d against exactly 2.5 as %s', (answerMoic, expected) => {
    const problem = buildProblem({ workingCapitalIncrease: { amount: 2.5 } });

    expect(gradeAttempt(buildAnsweredAttempt({ problem, answerMoic })).moic).toBe(expected);
  });

  it.each([
    [0.188, 'incorrect'],
    [0.1888, 'correct'],
    [0.209, 'correct'],
    [0.21, 'incorrect'],
  ])('grades an IRR of %d against 0.1987, displayed as 0.199, as %s', (answerIrr, expected) => {
    expect(gradeAttempt(buildAnsweredAttempt({ answerIrr })).irr).toBe(expected);
  });

  it('is correct overall when the IRR and MOIC are correct', () => {
    expect(gradeAttempt(buildAnsweredAttempt()).overall).toBe('correct');
  });

  it('is incorrect overall when one part is blank', () => {
    expect(gradeAttempt(buildAnsweredAttempt({ answerIrr: null })).overall).toBe('incorrect');
  });

  it('is unanswered overall when every part is blank', () => {
    const attempt = buildAnsweredAttempt({ answerIrr: null, answerMoic: null });

    expect(gradeAttempt(attempt).overall).toBe('unanswered');
  });

  it.each([
    [609, 'correct'],
    [610, 'incorrect'],
    [null, 'incorrect'],
  ])('grades correct returns with a price of %p against 597.4 as %s', (answerSolved, expected) => {
    const problem = getPaperLbo('solve-price');

    const grade = gradeAttempt({ problem, answerIrr: 0.15, answerMoic: 2, answerSolved });

    expect(grade.overall).toBe(expected);
  });

  it.each([
    [11.7, 'correct'],
    [11.8, 'incorrect'],
  ])('grades an exit multiple of %d against 11.5 as %s', (answerSolved, expected) => {
    const attempt = buildAnsweredAttempt({ problem: getPaperLbo('solve-exit'), answerSolved });

    expect(gradeAttempt(attempt).solved).toBe(expected);
  });
});
