import { createSeededRandom } from '@/domain/random/random';
import { buildQuestion } from '@tests/support/buildQuestion';

import {
  listMissedKeyPoints,
  type MockAnswer,
  sampleQuestionIds,
  summarizeAnswers,
} from '../mockInterview';

function buildAnswer(fields: Partial<MockAnswer>): MockAnswer {
  return { question: buildQuestion(), rating: 'ok', durationSec: 0, checkedIndexes: [], ...fields };
}

describe('sampleQuestionIds', () => {
  function sampleIds(questionCount: number, seed = 1) {
    const questions = Array.from({ length: questionCount }, (_, index) =>
      buildQuestion({ id: `q${index}` }),
    );
    return sampleQuestionIds(questions, createSeededRandom(seed));
  }

  it('returns 10 ids', () => {
    expect(sampleIds(30)).toHaveLength(10);
  });

  it('never repeats an id', () => {
    expect(new Set(sampleIds(11)).size).toBe(10);
  });

  it('returns every id when there are fewer than 10', () => {
    expect(sampleIds(3).sort()).toEqual(['q0', 'q1', 'q2']);
  });

  it('depends on the random source', () => {
    expect(sampleIds(30, 1)).not.toEqual(sampleIds(30, 2));
  });
});

describe('listMissedKeyPoints', () => {
  it('lists the key points that are not checked', () => {
    expect(listMissedKeyPoints(buildAnswer({ checkedIndexes: [1] }))).toEqual(['First', 'Third']);
  });
});

describe('summarizeAnswers', () => {
  it('counts the ratings of each category that was asked', () => {
    const { categories } = summarizeAnswers([
      buildAnswer({ rating: 'weak' }),
      buildAnswer({ rating: 'ok', question: buildQuestion({ category: 'fit-story' }) }),
      buildAnswer({ rating: 'strong' }),
    ]);

    expect(categories).toEqual([
      { category: 'fit-story', ratingCounts: { weak: 0, ok: 1, strong: 0 } },
      { category: 'markets', ratingCounts: { weak: 1, ok: 0, strong: 1 } },
    ]);
  });

  it('rounds the average duration to a second', () => {
    const answers = [buildAnswer({ durationSec: 60 }), buildAnswer({ durationSec: 91 })];

    expect(summarizeAnswers(answers).averageDurationSec).toBe(76);
  });

  it('counts the checked key points', () => {
    const answers = [buildAnswer({ checkedIndexes: [0, 2] }), buildAnswer({ checkedIndexes: [] })];

    expect(summarizeAnswers(answers)).toMatchObject({ checkedKeyPointCount: 2, keyPointCount: 6 });
  });

  it('lists the ids of the weak answers', () => {
    const { weakQuestionIds } = summarizeAnswers([
      buildAnswer({ rating: 'ok' }),
      buildAnswer({ rating: 'weak', question: buildQuestion({ id: 'weak' }) }),
    ]);

    expect(weakQuestionIds).toEqual(['weak']);
  });
});
