import { buildQuestion } from '@tests/support/buildQuestion';

import { findNextQuestion, resolveQuestions } from '../questionSequence';

const QUESTIONS = [
  buildQuestion({ id: 'free-1' }),
  buildQuestion({ id: 'locked-1', free: false }),
  buildQuestion({ id: 'free-2' }),
  buildQuestion({ id: 'locked-2', free: false }),
];

describe('resolveQuestions', () => {
  const resolveIds = (ids: string[]) => resolveQuestions(QUESTIONS, ids).map(({ id }) => id);

  it('keeps the order of the ids', () => {
    expect(resolveIds(['free-2', 'free-1'])).toEqual(['free-2', 'free-1']);
  });

  it('drops an unknown id', () => {
    expect(resolveIds(['removed', 'free-1'])).toEqual(['free-1']);
  });

  it('drops a repeated id', () => {
    expect(resolveIds(['free-1', 'free-1'])).toEqual(['free-1']);
  });
});

describe('findNextQuestion', () => {
  const findNextId = (id: string) => findNextQuestion(QUESTIONS, id, ({ free }) => free)?.id;

  it('skips a locked question while an unlocked one follows', () => {
    expect(findNextId('free-1')).toBe('free-2');
  });

  it('returns a locked question when no unlocked one follows', () => {
    expect(findNextId('free-2')).toBe('locked-2');
  });

  it('returns undefined after the last question', () => {
    expect(findNextId('locked-2')).toBeUndefined();
  });

  it('returns undefined for a question outside the sequence', () => {
    expect(findNextId('other')).toBeUndefined();
  });
});
