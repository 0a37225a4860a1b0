import { type WriteContext } from '@/database/Database';
import { saveRecords } from '@/database/records';
import { recordReview } from '@/database/repositories/flashcardRepository';
import { saveNote } from '@/database/repositories/noteRepository';
import { caseProgressTable } from '@/database/schema/caseTables';
import { lboAttemptTable } from '@/database/schema/lboTables';
import { lessonProgressTable } from '@/database/schema/lessonTables';
import { questionProgressTable, questionViewTable } from '@/database/schema/questionTables';
import { type LboAttempt } from '@/domain/lbo/attempts/lboAttempt';
import { lboProblemSchema } from '@/domain/lbo/lboProblem';
import { bundledContent } from '@/services/content/bundledContent';
import {
  buildContact,
  buildEvent,
  buildOutreach,
  buildPipelineEntry,
  FIRST_CARD_ID,
  NOW,
} from '@tests/support/builders';
import { type SeedRecords } from '@tests/support/seedDatabase';

export function buildFinishedAttempt(fields: Partial<LboAttempt> = {}): LboAttempt {
  const paperLbo = bundledContent.paperLbos()[0]!;
  return {
    id: 'attempt',
    lboId: paperLbo.id,
    problem: lboProblemSchema.parse(paperLbo),
    isVariant: false,
    startedAt: NOW,
    finishedAt: NOW + 300_000,
    durationSec: 300,
    timedOut: false,
    isAnswered: true,
    answerIrr: 0.2,
    answerMoic: 2.5,
    answerSolved: null,
    selfGrade: 4,
    notes: 'Scratch work',
    ...fields,
  };
}

export function buildContacts(count: number, idPrefix = 'contact') {
  return Array.from({ length: count }, (_, index) => buildContact({ id: `${idPrefix}-${index}` }));
}

async function seedProgress(context: WriteContext) {
  await recordReview(context, { cardId: FIRST_CARD_ID, grade: 'again' });
  await saveNote(context, { subject: 'question', id: 'why-pe', notes: 'Lead with the deal' });
  await saveNote(context, { subject: 'case', id: 'memo', notes: 'Check churn' });
  await saveRecords(context, questionProgressTable, [
    { id: 'why-pe', rating: 'ok', bookmarked: true },
  ]);
  await saveRecords(context, questionViewTable, [{ id: 'why-pe', lastSeenAt: NOW }]);
  await saveRecords(context, lessonProgressTable, [{ id: 'story', completedAt: NOW }]);
  await saveRecords(context, lboAttemptTable, [buildFinishedAttempt()]);
  await saveRecords(context, caseProgressTable, [
    { id: 'memo', timerStartedAt: null, elapsedSec: 60, checkedDeliverableIndexes: [0, 2] },
  ]);
}

export const ONE_RECORD_OF_EACH_TYPE: SeedRecords = {
  pipelineEntries: [buildPipelineEntry()],
  contacts: [buildContact()],
  outreach: [buildOutreach()],
  events: [buildEvent({ contactIds: ['sam'] })],
  preferences: { dailyGoal: 30, targetCategories: ['growth'] },
  seed: seedProgress,
};
