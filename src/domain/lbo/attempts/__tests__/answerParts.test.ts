import { buildAnsweredAttempt, getPaperLbo } from '@/domain/lbo/__tests__/lboFixtures';
import { listAnswerParts } from '@/domain/lbo/attempts/answerParts';

describe('listAnswerParts', () => {
  it('keeps the decimals that the candidate typed', () => {
    const parts = listAnswerParts(buildAnsweredAttempt({ answerIrr: 0.2094, answerMoic: 3 }));

    expect(parts.map((part) => part.actualText)).toEqual(['20.94%', '3x']);
  });

  it('adds the solved quantity of a back-solve', () => {
    const parts = listAnswerParts(buildAnsweredAttempt({ problem: getPaperLbo('solve-exit') }));

    expect(parts[2]).toEqual({
      label: 'Required exit multiple',
      status: 'unanswered',
      expectedText: '11.5x',
      actualText: null,
    });
  });
});
