import { buildQuestion } from '@tests/support/buildQuestion';

import { createQuestionFilter, filterQuestions, type QuestionFilter } from '../questionFilter';
import { type QuestionStatus, UNSEEN_STATUS } from '../questionStatus';

describe('createQuestionFilter', () => {
  it('selects the track of the category', () => {
    expect(createQuestionFilter({ category: 'dcf' })).toEqual({
      track: 'ib',
      category: 'dcf',
      status: 'all',
    });
  });

  it('selects the requested track when there is no category', () => {
    expect(createQuestionFilter({ track: 'ib' }).track).toBe('ib');
  });

  it('ignores unknown values', () => {
    expect(createQuestionFilter({ track: 'vc', category: 'tax' })).toEqual({
      track: 'pe',
      category: null,
      status: 'all',
    });
  });
});

describe('filterQuestions', () => {
  const questions = [
    buildQuestion({ id: 'unseen' }),
    buildQuestion({ id: 'weak' }),
    buildQuestion({ id: 'bookmarked', category: 'fit-story' }),
    buildQuestion({ id: 'banking', track: 'ib', category: 'dcf' }),
  ];
  const statuses: Record<string, QuestionStatus> = {
    weak: { seen: true, rating: 'weak', bookmarked: false },
    bookmarked: { seen: true, rating: 'ok', bookmarked: true },
  };

  it.each<[Partial<QuestionFilter>, string[]]>([
    [{}, ['unseen', 'weak', 'bookmarked']],
    [{ track: 'ib' }, ['banking']],
    [{ category: 'markets' }, ['unseen', 'weak']],
    [{ status: 'unseen' }, ['unseen']],
    [{ status: 'bookmarked' }, ['bookmarked']],
    [{ status: 'weak' }, ['weak']],
    [{ category: 'fit-story', status: 'weak' }, []],
  ])('matches %j to %j', (fields, expectedIds) => {
    const filter = { ...createQuestionFilter(), ...fields };

    const matches = filterQuestions(questions, filter, (id) => statuses[id] ?? UNSEEN_STATUS);

    expect(matches.map(({ id }) => id)).toEqual(expectedIds);
  });
});
