import { type Database } from '@/database/Database';
import { questionProgressTable } from '@/database/schema/questionTables';
import { openTestDatabase } from '@tests/support/openTestDatabase';

import {
  getQuestionStatusById,
  type QuestionProgressChange,
  recordQuestionView,
  updateQuestionProgress,
} from '../questionRepository';

const QUESTION_ID = 'question';
let database: Database;

beforeEach(async () => {
  database = await openTestDatabase({ getTime: () => 1000 });
});

function updateProgress(change: Omit<QuestionProgressChange, 'id'>) {
  return database.write((context) =>
    updateQuestionProgress(context, { id: QUESTION_ID, ...change }),
  );
}

function recordView() {
  return database.write((context) => recordQuestionView(context, QUESTION_ID));
}

async function getStatus() {
  return (await database.read(getQuestionStatusById)).get(QUESTION_ID);
}

it('marks a viewed question as seen', async () => {
  await recordView();

  expect(await getStatus()).toEqual({ seen: true, rating: null, bookmarked: false });
});

it('marks a rated question as seen without a view', async () => {
  await updateProgress({ rating: 'ok' });

  expect(await getStatus()).toEqual({ seen: true, rating: 'ok', bookmarked: false });
});

it('keeps the bookmark when the rating changes', async () => {
  await updateProgress({ bookmarked: true });
  await updateProgress({ rating: 'weak' });

  expect(await getStatus()).toMatchObject({ rating: 'weak', bookmarked: true });
});

it('keeps the rating when the bookmark changes', async () => {
  await updateProgress({ rating: 'strong', bookmarked: true });
  await updateProgress({ bookmarked: false });

  expect(await getStatus()).toMatchObject({ rating: 'strong', bookmarked: false });
});

it('does not advance the updatedAt of a rating on a view', async () => {
  await updateProgress({ rating: 'ok' });
  await recordView();

  const rows = await database.read(({ orm }) => orm.select().from(questionProgressTable));
  expect(rows).toMatchObject([{ updatedAt: 1000 }]);
});
