import { type Question, type QuestionCategory } from '@/domain/questions/question';
import { type QuestionStatus, UNSEEN_STATUS } from '@/domain/questions/questionStatus';
import { bundledContent } from '@/services/content/bundledContent';

import { selectDrillQuestions, selectWarmUpQuestions } from '../selectQuestions';

function selectDrillIds(
  rows: [string, QuestionCategory, Partial<QuestionStatus>][],
  weakestCategories: QuestionCategory[] = [],
) {
  return selectDrillQuestions({
    questions: rows.map(([id, category]) => ({ id, category }) as Question),
    getStatus: (questionId) => ({
      ...UNSEEN_STATUS,
      ...rows.find(([id]) => id === questionId)?.[2],
    }),
    weakestCategories,
  }).map(({ id }) => id);
}

function selectWarmUp(weakestCategories: QuestionCategory[]) {
  return selectWarmUpQuestions(
    { questions: bundledContent.questions(), getStatus: () => UNSEEN_STATUS, weakestCategories },
    'modelingTest',
  );
}

it('drills weak questions, then unseen ones, then the rest', () => {
  const ids = selectDrillIds([
    ['strong', 'dcf', { seen: true, rating: 'strong' }],
    ['ok', 'dcf', { seen: true, rating: 'ok' }],
    ['unseen', 'dcf', {}],
    ['weak', 'dcf', { seen: true, rating: 'weak' }],
  ]);

  expect(ids).toEqual(['weak', 'unseen', 'ok', 'strong']);
});

it('drills the unseen questions of the weakest category first', () => {
  const ids = selectDrillIds(
    [
      ['unrated', 'valuation', {}],
      ['stronger', 'markets', {}],
      ['weakest', 'dcf', {}],
    ],
    ['dcf', 'markets'],
  );

  expect(ids).toEqual(['weakest', 'stronger', 'unrated']);
});

it('warms up with three questions for the stage and two from the weakest categories', () => {
  const categories = selectWarmUp(['dcf', 'markets', 'valuation']).map(({ category }) => category);

  expect(categories).toEqual([
    'lbo-technicals',
    'lbo-modeling',
    'accounting-valuation',
    'dcf',
    'markets',
  ]);
});

it('warms up with five different questions before anything is rated', () => {
  expect(new Set(selectWarmUp([])).size).toBe(5);
});
