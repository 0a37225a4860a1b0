import { z } from 'zod';

import { createFollowUpSchema } from '@/domain/agenda/followUpTime';
import { mergeNotes } from '@/domain/text/mergeNotes';
import { createNameSchema, noteSchema } from '@/domain/text/textLimits';

import { STAGES } from './stage';

export const pipelineEntrySchema = z.object({
  id: z.string(),
  firmId: z.string().nullable(),
  /** The custom firm's name, or a copy of the directory firm's that outlives its removal. */
  firmName: createNameSchema('Choose a firm or type its name.'),
  stage: z.enum(STAGES),
  position: z.int(),
  headhunterId: z.string().nullable(),
  notes: noteSchema,
  followUpAt: z.int().nullable(),
});
export type PipelineEntry = z.infer<typeof pipelineEntrySchema>;
export type PipelineEntryValues = Omit<PipelineEntry, 'id' | 'position'>;

export const EMPTY_ENTRY_VALUES: PipelineEntryValues = {
  firmId: null,
  firmName: '',
  stage: 'target',
  headhunterId: null,
  notes: '',
  followUpAt: null,
};

/** A directory firm's entry id derives from `firmId`, so two devices cannot create two entries. */
export function getFirmEntryId(firmId: string): string {
  return `firm-${firmId}`;
}

/** Applies what was entered for a duplicate of `entry`. A field left at its default changes nothing. */
export function mergeEntryValues(entry: PipelineEntry, values: PipelineEntryValues): PipelineEntry {
  return {
    ...entry,
    stage: values.stage === 'target' ? entry.stage : values.stage,
    headhunterId: values.headhunterId ?? entry.headhunterId,
    followUpAt: values.followUpAt ?? entry.followUpAt,
    notes: mergeNotes(entry.notes, values.notes),
  };
}

export function createEntryFormSchema(
  initialValues: PipelineEntryValues,
  now: number,
): z.ZodType<PipelineEntryValues, PipelineEntryValues> {
  return pipelineEntrySchema
    .omit({ id: true, position: true })
    .extend({ followUpAt: createFollowUpSchema(initialValues.followUpAt, now) });
}
