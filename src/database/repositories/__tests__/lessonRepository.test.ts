import { openTestDatabase } from '@tests/support/openTestDatabase';

import { getCompletionTimes, setLessonCompletion } from '../lessonRepository';

const lessonId = 'lesson-example';

it('records when a lesson was completed', async () => {
  const database = await openTestDatabase({ getTime: () => 5000 });

  await database.write((context) => setLessonCompletion(context, { lessonId, isComplete: true }));

  expect(await database.read(getCompletionTimes)).toEqual(new Map([[lessonId, 5000]]));
});

it('leaves out a completion that was undone', async () => {
  const database = await openTestDatabase();
  await database.write((context) => setLessonCompletion(context, { lessonId, isComplete: true }));

  await database.write((context) => setLessonCompletion(context, { lessonId, isComplete: false }));

  expect(await database.read(getCompletionTimes)).toEqual(new Map());
});
