import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { mergeableRecordColumns } from './recordColumns';

const noteColumns = { ...mergeableRecordColumns, notes: text().notNull() };

export const questionNoteTable = sqliteTable('question_notes', noteColumns);
export const caseNoteTable = sqliteTable('case_notes', noteColumns);
