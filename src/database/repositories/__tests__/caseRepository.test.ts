import { openTestDatabase } from '@tests/support/openTestDatabase';

import { getCaseProgressById, toggleDeliverable, updateCaseTimer } from '../caseRepository';

const CASE_ID = 'case-example';

it('keeps the timer running when a deliverable is checked', async () => {
  const database = await openTestDatabase({ getTime: () => 5000 });
  await database.write((context) => updateCaseTimer(context, CASE_ID, 'start'));

  await database.write((context) => toggleDeliverable(context, CASE_ID, 2));

  expect((await database.read(getCaseProgressById)).get(CASE_ID)).toEqual({
    id: CASE_ID,
    timerStartedAt: 5000,
    elapsedSec: 0,
    checkedDeliverableIndexes: [2],
  });
});

it('keeps checked deliverables when the timer is reset', async () => {
  const database = await openTestDatabase();
  await database.write((context) => toggleDeliverable(context, CASE_ID, 2));

  await database.write((context) => updateCaseTimer(context, CASE_ID, 'reset'));

  const progressById = await database.read(getCaseProgressById);
  expect(progressById.get(CASE_ID)?.checkedDeliverableIndexes).toEqual([2]);
});

it('applies concurrent toggles in order', async () => {
  const database = await openTestDatabase();

  await Promise.all(
    [0, 1, 0].map((index) =>
      database.write((context) => toggleDeliverable(context, CASE_ID, index)),
    ),
  );

  const progressById = await database.read(getCaseProgressById);
  expect(progressById.get(CASE_ID)?.checkedDeliverableIndexes).toEqual([1]);
});
