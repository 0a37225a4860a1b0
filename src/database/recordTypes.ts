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

function defineRecordType(
  name: keyof typeof documentSchemas,
  collection: CollectionName,
  table: RecordTable,
  options?: Pick<RecordType, 'pushCondition' | 'isReplacedOnFirstSync'>,
): RecordType {
  return { name, collection, table, schema: documentSchemas[name], ...options };
}

/** Everything that syncs. Deals and device settings are absent because they never leave the device. */
export const RECORD_TYPES: readonly RecordType[] = [
  defineRecordType('preferences', 'settings', preferencesTable, { isReplacedOnFirstSync: true }),
  defineRecordType('entry', 'pipeline', pipelineEntryTable),
  defineRecordType('event', 'pipeline', interviewEventTable),
  defineRecordType('contact', 'contacts', contactTable),
  defineRecordType('outreach', 'outreach', outreachTable),
  defineRecordType('card', 'progress', cardProgressTable),
  defineRecordType('dailyReview', 'progress', dailyReviewTable),
  defineRecordType('question', 'progress', questionProgressTable),
  defineRecordType('questionView', 'progress', questionViewTable),
  defineRecordType('questionNote', 'progress', questionNoteTable),
  defineRecordType('lesson', 'progress', lessonProgressTable),
  defineRecordType('case', 'progress', caseProgressTable),
  defineRecordType('caseNote', 'progress', caseNoteTable),
  defineRecordType('lboAttempt', 'progress', lboAttemptTable, {
    pushCondition: isNotNull(lboAttemptTable.finishedAt),
  }),
];
