import { buildDeal } from '@tests/support/buildDeal';

import { buildQuizQuestions, gradeQuizAnswer } from '../dealQuiz';

describe('buildQuizQuestions', () => {
  it('asks for the entered figures and then the computed ones', () => {
    expect(buildQuizQuestions(buildDeal()).map(({ value }) => value)).toEqual([
      500, 100, 0.1, 1000, 500, 0.2, 10, 5,
    ]);
  });

  it('leaves out figures that have no value', () => {
    const questions = buildQuizQuestions(buildDeal({ ebitda: null, growth: null }));

    expect(questions.map(({ key }) => key)).toEqual(['revenue', 'enterpriseValue', 'debt']);
  });

  it('expects a ratio as the sheet displays it', () => {
    const questions = buildQuizQuestions(buildDeal({ enterpriseValue: 1048 }));

    expect(questions).toContainEqual(expect.objectContaining({ key: 'multiple', value: 10.5 }));
  });
});

describe('gradeQuizAnswer', () => {
  it.each([
    ['revenue', 510, true],
    ['revenue', 511, false],
    ['growth', 0.105, true],
    ['growth', 0.106, false],
    ['multiple', 9.9, true],
    ['multiple', 9.8, false],
    ['debt', 0, true],
    ['debt', null, false],
  ])('grades the %s answer %s as %s', (key, answer, expected) => {
    const question = buildQuizQuestions(buildDeal({ debt: 0 })).find((other) => other.key === key)!;

    expect(gradeQuizAnswer(question, answer).isCorrect).toBe(expected);
  });
});
