import { isNotNull, type SQL } from 'drizzle-orm';

import { documentSchemas } from '@/domain/sync/documentSchemas';
import { type CollectionName, type RecordFormat } from '@/domain/sync/syncRecord';

import { type RecordTable } from './records';
import { caseProgressTable } from './schema/caseTables';
import { contactTable, outreachTable } from './schema/contactTables';
import { cardProgressTable, dailyReviewTable } from './schema/flashcardTables';
import { lboAttemptTable } from './schema/lboTables';
import { lessonProgressTable } from './schema/lessonTables';
import { caseNoteTable, questionNoteTable } from './schema/noteTables';
import { interviewEventTable, pipelineEntryTable } from './schema/pipelineTables';
import { questionProgressTable, questionViewTable } from './schema/questionTables';
import { preferencesTable } from './schema/settingsTables';

export interface RecordType extends RecordFormat {
  table: RecordTable;
  /** Only the rows that match are pushed. */
  pushCondition?: SQL;
  /** On a device's first sync, the account's copy replaces the local one whatever its age. */
  isReplacedOnFirstSync?: boolean;
}

function defineType(
  name: keyof typeof documentSchemas,
  collection: CollectionName,
  table: RecordTable,
  options?: Pick<RecordType, 'pushCondition' | 'isReplacedOnFirstSync'>,
): RecordType {
  return { name, collection, table, schema: documentSchemas[name], ...options };
}

/** Everything that syncs. Deals and device settings are absent because they never leave the device. */
export const RECORD_TYPES: readonly RecordType[] = [
  defineType('preferences', 'settings', preferencesTable, { isReplacedOnFirstSync: true }),
  defineType('entry', 'pipeline', pipelineEntryTable),
  defineType('event', 'pipeline', interviewEventTable),
  defineType('contact', 'contacts', contactTable),
  defineType('outreach', 'outreach', outreachTable),
  defineType('card', 'progress', cardProgressTable),
  defineType('dailyReview', 'progress', dailyReviewTable),
  defineType('question', 'progress', questionProgressTable),
  defineType('questionView', 'progress', questionViewTable),
  defineType('questionNote', 'progress', questionNoteTable),
  defineType('lesson', 'progress', lessonProgressTable),
  defineType('case', 'progress', caseProgressTable),
  defineType('caseNote', 'progress', caseNoteTable),
  defineType('lboAttempt', 'progress', lboAttemptTable, {
    pushCondition: isNotNull(lboAttemptTable.finishedAt),
  }),
];
