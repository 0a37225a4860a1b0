// Each schema is a record's own, plus its sync metadata and the size limits of firestore.rules.
import { z } from 'zod';

import { caseProgressSchema } from '@/domain/cases/caseProgress';
import { contactSchema } from '@/domain/contacts/contact';
import { outreachSchema } from '@/domain/contacts/outreach';
import { interviewEventSchema, MAX_EVENT_CONTACT_COUNT } from '@/domain/events/interviewEvent';
import { cardProgressSchema, dailyReviewSchema } from '@/domain/flashcards/cardState';
import { lboAttemptSchema } from '@/domain/lbo/attempts/lboAttempt';
import { lboProblemSchema } from '@/domain/lbo/lboProblem';
import { lessonProgressSchema } from '@/domain/lessons/lesson';
import { contentNoteSchema } from '@/domain/notes/contentNote';
import { pipelineEntrySchema } from '@/domain/pipeline/pipelineEntry';
import { questionProgressSchema, questionViewSchema } from '@/domain/questions/questionProgress';
import { preferencesSchema } from '@/domain/settings/preferences';
import { createJsonCodec } from '@/domain/text/createJsonCodec';

const idSchema = z
  .string()
  .max(200)
  .regex(/^[^/]+$/);
const optionalIdSchema = idSchema.nullable();

const metadata = { id: idSchema, updatedAt: z.int(), deleted: z.boolean() };
const mergeableMetadata = { ...metadata, creationId: idSchema };

const entrySchema = pipelineEntrySchema.extend({
  ...mergeableMetadata,
  firmId: optionalIdSchema,
  headhunterId: optionalIdSchema,
});
const entryTombstoneSchema = entrySchema.extend({
  deleted: z.literal(true),
  firmName: z.literal(''),
});

const namedContactSchema = contactSchema.extend({
  ...metadata,
  pipelineEntryId: optionalIdSchema,
  firmId: optionalIdSchema,
  headhunterId: optionalIdSchema,
});
const contactTombstoneSchema = namedContactSchema.extend({
  deleted: z.literal(true),
  name: z.literal(''),
});

export const documentSchemas = {
  entry: entrySchema.or(entryTombstoneSchema),
  event: interviewEventSchema.extend({
    ...metadata,
    pipelineEntryId: idSchema,
    contactIds: z.array(idSchema).max(MAX_EVENT_CONTACT_COUNT),
  }),
  contact: namedContactSchema.or(contactTombstoneSchema),
  outreach: outreachSchema.extend({
    ...metadata,
    contactId: idSchema,
    pipelineEntryId: optionalIdSchema,
  }),
  card: cardProgressSchema.extend(metadata),
  dailyReview: dailyReviewSchema.extend(metadata),
  question: questionProgressSchema.extend(metadata),
  questionView: questionViewSchema.extend(metadata),
  questionNote: contentNoteSchema.extend(mergeableMetadata),
  lesson: lessonProgressSchema.extend(metadata),
  case: caseProgressSchema.extend({
    ...metadata,
    checkedDeliverableIndexes: z.array(z.int().min(0).max(99)).max(100),
  }),
  caseNote: contentNoteSchema.extend(mergeableMetadata),
  lboAttempt: lboAttemptSchema.extend({
    ...metadata,
    lboId: idSchema,
    finishedAt: z.int(),
    // Rules can bound the length of a string, but not the size of a nested map.
    problem: createJsonCodec(z.string().max(5000), lboProblemSchema),
  }),
  preferences: preferencesSchema.extend({
    ...metadata,
    targetCategories: preferencesSchema.shape.targetCategories.max(20),
  }),
};
