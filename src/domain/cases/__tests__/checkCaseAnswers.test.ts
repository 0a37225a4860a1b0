import { ANSWER_FIELDS, checkCaseAnswers, describeTolerance } from '../checkCaseAnswers';

const ANSWER_KEY = {
  sponsorEquity: 230,
  yearOneFreeCashFlow: 14.5,
  exitNetDebt: 83.1,
  moic: 2.55,
  irr: 0.21,
};

describe('checkCaseAnswers', () => {
  it.each([
    ['sponsorEquity', 230.5, 'correct'],
    ['sponsorEquity', 230.6, 'tooHigh'],
    ['yearOneFreeCashFlow', 14.3, 'correct'],
    ['yearOneFreeCashFlow', 14.2, 'tooLow'],
    ['exitNetDebt', 84.1, 'correct'],
    ['exitNetDebt', 84.2, 'tooHigh'],
    ['exitNetDebt', 0, 'tooLow'],
    ['moic', 2.6, 'correct'],
    ['moic', 2.61, 'tooHigh'],
    ['irr', 0.205, 'correct'],
    ['irr', 0.204, 'tooLow'],
  ])('marks %s of %d as %s', (id, answer, expectedStatus) => {
    const checks = checkCaseAnswers(ANSWER_KEY, { [id]: answer });

    expect(checks.find((check) => check.id === id)?.status).toBe(expectedStatus);
  });

  it('marks an omitted answer as unanswered', () => {
    const checks = checkCaseAnswers(ANSWER_KEY, { moic: 2.55 });

    expect(checks.map((check) => check.status)).toEqual([
      'unanswered',
      'unanswered',
      'unanswered',
      'correct',
      'unanswered',
    ]);
  });

  it('formats each expected value in its unit', () => {
    const checks = checkCaseAnswers(ANSWER_KEY, {});

    expect(checks.map((check) => check.expectedText)).toEqual([
      '$230M',
      '$14.5M',
      '$83.1M',
      '2.55x',
      '21.0%',
    ]);
  });
});

describe('describeTolerance', () => {
  it('states each tolerance in its unit', () => {
    expect(ANSWER_FIELDS.map(describeTolerance)).toEqual([
      'Within $0.5M',
      'Within $0.2M',
      'Within $1M',
      'Within 0.05x',
      'Within 0.5 points',
    ]);
  });
});
